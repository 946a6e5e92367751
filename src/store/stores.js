import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// The format version of what is stored on the phone. A change needs a `migrate` option below.
const STORAGE_VERSION = 1;

const persistedStores = [];
const userStores = [];

/** Creates a store that survives a restart. It holds `initialState` until hydrateStores resolves. */
export function createPersistedStore(storeName, initialState) {
  const store = create(
    persist(() => initialState, {
      name: `rambla.${storeName}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  persistedStores.push(store);
  return store;
}

/** Marks `store` as belonging to the signed-in user, so that resetUserStores clears it. */
export function registerUserStore(store) {
  userStores.push(store);
  return store;
}

export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

export function resetUserStores() {
  userStores.forEach((store) => store.setState(store.getInitialState(), true));
}
