import { DISPLAY_ID_PREFIX } from '@rambla/domain';
import { createPersistedStore, registerUserStore } from './stores.js';

/**
 * The signed-in user. It is persisted because Firebase Auth waits for the network on a cold start.
 * `profile` and `account` are undefined until loaded, and null before profile setup.
 * A device that runs as a venue display has `display` in their place.
 */
export const useSessionStore = registerUserStore(
  createPersistedStore('session', {
    userId: null,
    email: null,
    profile: undefined,
    account: undefined,
    display: undefined,
  }),
);

export function getSessionStatus({ userId, profile, account }) {
  if (!userId) {
    return 'signedOut';
  }
  if (userId.startsWith(DISPLAY_ID_PREFIX)) {
    return 'display';
  }
  if (profile === undefined || account === undefined) {
    return 'loading';
  }
  if (profile === null || account === null) {
    return 'profileMissing';
  }
  return profile.status === 'active' ? 'member' : 'inactive';
}
