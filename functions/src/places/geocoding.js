export async function reverseGeocode({ loadGeocoder }, point) {
  const geocoder = await loadGeocoder();
  return geocoder.reverseGeocode(point);
}

export async function searchLocations({ loadGeocoder }, { query, origin }) {
  const geocoder = await loadGeocoder();
  return geocoder.searchLocations({ query, origin });
}
