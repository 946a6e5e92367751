import { getDistanceMeters } from '@rambla/domain';
import { formatAddress } from './formatting.js';
import { findHouseMatches } from './houseSearch.js';
import { createNameIndex } from './nameIndex.js';
import { buildSearchTerm } from './searchTerms.js';

const MAX_RESULT_COUNT = 10;
// The cap keeps a far metropolis level with the nearby street that is named after it.
const MAX_PROXIMITY_SCORE = 2.5;
const HALF_PROXIMITY_METERS = 50_000;

function getProximityScore(location, origin) {
  return origin ? MAX_PROXIMITY_SCORE / (1 + getDistanceMeters(origin, location) / HALF_PROXIMITY_METERS) : 0;
}

function isFirstOccurrence({ name, location: { streetId } }, index, results) {
  const isDuplicate = (other) => other.name === name || (streetId && other.location.streetId === streetId);
  return results.findIndex(isDuplicate) === index;
}

/** Returns the best of the iterable `matches`, with one for each name and one for each street. */
function selectTopResults(matches, origin) {
  let results = [];
  for (const { location, textScore } of matches) {
    const score = textScore + Math.log10(location.population) + getProximityScore(location, origin);
    if (results.length < MAX_RESULT_COUNT || score > results.at(-1).score) {
      results = [...results, { name: formatAddress(location), location, score }]
        .sort((first, second) => second.score - first.score)
        .filter(isFirstOccurrence)
        .slice(0, MAX_RESULT_COUNT);
    }
  }
  return results.map(({ name, location: { area, lat, lng } }) => ({
    name,
    countryCode: area.countryCode,
    lat,
    lng,
  }));
}

/** Returns the function that searches `locations` by name, and `streetSections` by house number. */
export function createLocationSearch({ locations, streetSections }) {
  const nameIndex = createNameIndex(locations);
  const streetNameIndex = createNameIndex(streetSections);

  // A one-letter query has tens of thousands of matches, so they are streamed and never collected.
  function* findMatches(words) {
    yield* nameIndex.findMatches(words);
    yield* findHouseMatches(streetNameIndex, words);
  }

  return function searchLocations({ query, origin }) {
    const term = buildSearchTerm(query);
    const hasLetterOrDigit = /[\p{L}\p{N}]/u.test(term);
    return hasLetterOrDigit ? selectTopResults(findMatches(term.split(' ')), origin) : [];
  };
}
