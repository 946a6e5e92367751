import { normalizeSearchText } from '@rambla/domain';
import { listDataFiles, readDataFile } from './dataFiles.js';

// Search ranks by population, so each kind of location counts as a town of this size.
const NEIGHBOURHOOD_POPULATION = 20_000;
const STREET_POPULATION = 700;
const VENUE_POPULATION = 600;

function readCityFile(fileName) {
  const json = readDataFile(fileName).toString();
  const { name: cityName, regionKey, neighbourhoods, venues, streetSections } = JSON.parse(json);
  const [countryCode] = regionKey.split('.');
  const areasBySuburb = new Map();

  function buildLocation({ name, suburb, lat, lng }, population) {
    if (!areasBySuburb.has(suburb)) {
      areasBySuburb.set(suburb, {
        countryCode,
        regionKey,
        names: [suburb, cityName].filter(Boolean),
        aliases: [],
      });
    }
    return { name, alternateNames: '', area: areasBySuburb.get(suburb), population, lat, lng };
  }

  return [
    ...neighbourhoods.map((neighbourhood) => buildLocation(neighbourhood, NEIGHBOURHOOD_POPULATION)),
    ...venues.map((venue) => buildLocation(venue, VENUE_POPULATION)),
    ...streetSections.map(({ houseNumbers, lats, lngs, ...section }) => ({
      ...buildLocation(section, STREET_POPULATION + houseNumbers.length),
      houseNumbers,
      lats,
      lngs,
      streetId: `${fileName}/${normalizeSearchText(section.name)}`,
    })),
  ];
}

/** Returns the neighbourhoods, venues and street sections of every city file. Only sections have a `streetId`. */
export function readCityDetails() {
  return listDataFiles('.json.gz').flatMap(readCityFile);
}
