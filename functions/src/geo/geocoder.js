import { createLocationSearch } from './locationSearch.js';
import { readCityDetails } from './readCityDetails.js';
import { readTowns } from './readTowns.js';
import { formatRegionKey } from './regions.js';
import { createReverseLookup } from './reverseLookup.js';

/** Loads the files of data/ and returns a geocoder whose methods are synchronous. See docs/geo.md. */
export function createGeocoder() {
  const { towns, areasByRegionKey } = readTowns();
  const cityLocations = readCityDetails();
  const streetSections = cityLocations.filter(({ streetId }) => streetId);
  let locationSearch;

  return {
    reverseGeocode: createReverseLookup({ towns, streetSections }),

    getRegionName(regionKey) {
      return areasByRegionKey.get(regionKey)?.names[0] ?? formatRegionKey(regionKey);
    },

    searchLocations({ query, origin }) {
      // The first search builds the name index, so that a cold reverse lookup does not wait for it.
      locationSearch ??= createLocationSearch({ locations: towns.concat(cityLocations), streetSections });
      return locationSearch({ query, origin });
    },
  };
}
