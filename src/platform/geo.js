import { reverseGeocode, searchLocations } from '../services/geo.service.js';

/** Creates the app's geo interface. `loadTileLayers(themeName)` resolves to the `tileLayers` of MapView. */
export function createGeo(backend, loadTileLayers) {
  return {
    search: ({ query, origin }) => searchLocations(backend, { query, origin }),
    reverse: (point) => reverseGeocode(backend, point),
    tiles: loadTileLayers,
  };
}
