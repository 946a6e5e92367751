import { getDistanceMeters } from '@rambla/domain';
import { findCountryCode, getCurrency } from './countries.js';
import { formatAddress, formatCoordinates } from './formatting.js';
import { buildAdminArea, buildGridArea } from './regions.js';
import { createStreetIndex, createTownIndex } from './spatialIndexes.js';
import { getTimeZone, isNauticalTimeZone } from './timeZones.js';

const HOUSE_RADIUS_METERS = 100;
const NEAR_STREET_RADIUS_METERS = 600;
const NEAR_TOWN_RADIUS_METERS = 150_000;
const REGION_RADIUS_METERS = 1_000_000;

// About 3 km for a village, and 13 km for a city of a million.
function estimateTownRadiusMeters({ population }) {
  return 3000 + 10 * Math.sqrt(population);
}

function describeByLocation(point, location, radiusMeters) {
  const prefix = getDistanceMeters(point, location) > radiusMeters ? 'Near ' : '';
  return { address: `${prefix}${formatAddress(location)}`, area: location.area };
}

function describeByCoordinates(point, area) {
  return { address: formatAddress({ name: formatCoordinates(point), area }), area };
}

/** Returns the function that maps a point to its address, country, region, time zone and currency. */
export function createReverseLookup({ towns, streetSections }) {
  const townIndex = createTownIndex(towns);
  const streetIndex = createStreetIndex(streetSections);

  function describePoint(point, timeZone) {
    // Country polygons are coarse and include open sea; time zones end with the territorial waters.
    if (isNauticalTimeZone(timeZone)) {
      return describeByCoordinates(point, buildGridArea(point));
    }
    const house = streetIndex.findNearest(point, NEAR_STREET_RADIUS_METERS);
    if (house) {
      return describeByLocation(point, house, HOUSE_RADIUS_METERS);
    }
    const countryCode = findCountryCode(point, timeZone);
    const town = townIndex.findNearest(point, NEAR_TOWN_RADIUS_METERS, countryCode);
    if (town) {
      return describeByLocation(point, town, estimateTownRadiusMeters(town));
    }
    if (!countryCode) {
      return describeByCoordinates(point, buildGridArea(point));
    }
    const distantTown = townIndex.findNearest(point, REGION_RADIUS_METERS, countryCode);
    return describeByCoordinates(point, distantTown?.area ?? buildAdminArea({ countryCode }));
  }

  return function reverseGeocode(point) {
    const timeZone = getTimeZone(point);
    const { address, area } = describePoint(point, timeZone);
    const { countryCode, regionKey } = area;
    return { address, countryCode, regionKey, timeZone, currency: getCurrency(countryCode) };
  };
}
