import { createPersistedStore, registerUserStore } from './stores.js';

/** The offline copy of the user's current bookings and tickets, soonest end first. Each is undefined until first loaded. */
export const useWalletStore = registerUserStore(
  createPersistedStore('wallet', { bookings: undefined, tickets: undefined }),
);
