import { createPersistedStore, registerUserStore } from './stores.js';

/**
 * The signed-in user. It is persisted because Firebase Auth waits for the network on a cold start.
 * `profile` and `account` are undefined until loaded, and null before profile setup.
 */
export const useSessionStore = registerUserStore(
  createPersistedStore('session', { userId: null, email: null, profile: undefined, account: undefined }),
);

export function getSessionStatus({ userId, profile, account }) {
  if (!userId) {
    return 'signedOut';
  }
  if (profile === undefined || account === undefined) {
    return 'loading';
  }
  if (profile === null || account === null) {
    return 'profileMissing';
  }
  return profile.status === 'active' ? 'member' : 'inactive';
}
