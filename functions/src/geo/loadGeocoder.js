let geocoderPromise;

/** Returns the geocoder of this process. Its data is loaded by the first call, not on import. */
export function loadGeocoder() {
  geocoderPromise ??= import('./geocoder.js').then(({ createGeocoder }) => createGeocoder());
  return geocoderPromise;
}
