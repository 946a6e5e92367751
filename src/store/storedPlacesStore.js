import { createPersistedStore, registerUserStore } from './stores.js';

const MAX_STORED_PLACE_COUNT = 100;

/** The offline copy of the places that the user has opened, most recent first. */
export const useStoredPlacesStore = registerUserStore(createPersistedStore('places', { places: [] }));

export function storePlace({ searchPrefixes, gridCellIds, ...place }) {
  useStoredPlacesStore.setState(({ places }) => ({
    places: [place, ...places.filter(({ id }) => id !== place.id)].slice(0, MAX_STORED_PLACE_COUNT),
  }));
}

export function getStoredPlace(placeId) {
  return useStoredPlacesStore.getState().places.find(({ id }) => id === placeId);
}
