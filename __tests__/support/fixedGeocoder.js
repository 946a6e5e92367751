const DEFAULT_LOCATION = {
  address: 'Sarandí 612, Ciudad Vieja, Montevideo',
  countryCode: 'UY',
  // Not the seed's region, whose lists the browser tests look at.
  regionKey: 'XX.01',
  regionName: 'Montevideo',
  timeZone: 'America/Montevideo',
  currency: 'UYU',
};

/** Creates a `loadGeocoder` that gives one location for every point, without loading the world's data. */
export function createFixedGeocoderLoader(locationOverrides) {
  const { regionName, ...location } = { ...DEFAULT_LOCATION, ...locationOverrides };
  return async () => ({
    reverseGeocode: () => location,
    getRegionName: () => regionName,
    searchLocations: () => [],
  });
}
