import { readDataFile } from './dataFiles.js';
import { buildAdminArea, getAdminRegionKey } from './regions.js';

// GeoNames gives 0 for an unknown population.
const MIN_POPULATION = 500;
const LINE_FEED = 0x0a;

// Decoding the file at once would store all of it at two bytes a character; most rows need one.
function* readRows(bytes) {
  const headerEnd = bytes.indexOf(LINE_FEED);
  let start = headerEnd + 1;
  let end = bytes.indexOf(LINE_FEED, start);
  while (end !== -1) {
    yield bytes.toString('utf8', start, end);
    start = end + 1;
    end = bytes.indexOf(LINE_FEED, start);
  }
}

/** Returns the world's `towns` by descending population, and their `areasByRegionKey`. */
export function readTowns() {
  const areasByRegionKey = new Map();
  const rows = readRows(readDataFile('cities.tsv.gz'));

  const towns = Array.from(rows, (row) => {
    const [name, countryCode, adminCode, adminName, population, lat, lng, alternateNames] = row.split('\t');
    const regionKey = getAdminRegionKey(countryCode, adminCode);
    if (!areasByRegionKey.has(regionKey)) {
      areasByRegionKey.set(regionKey, buildAdminArea({ countryCode, adminCode, adminName }));
    }
    return {
      name,
      alternateNames,
      area: areasByRegionKey.get(regionKey),
      population: Math.max(Number(population), MIN_POPULATION),
      lat: Number(lat),
      lng: Number(lng),
    };
  });
  return { towns, areasByRegionKey };
}
