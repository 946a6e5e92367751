import { getSessionStatus, useSessionStore } from '../../store/sessionStore.js';

export function useSessionStatus() {
  return useSessionStore(getSessionStatus);
}

export function useUserId() {
  return useSessionStore((state) => state.userId);
}

export function useEmail() {
  return useSessionStore((state) => state.email);
}

export function useOwnProfile() {
  return useSessionStore((state) => state.profile);
}

/** Returns the private account: `birthYear`, settings and `lastCheckIn`. */
export function useAccount() {
  return useSessionStore((state) => state.account);
}
