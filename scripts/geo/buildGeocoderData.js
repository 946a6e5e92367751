import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { extractCityData } from './geocoder/extractCityData.js';
import { readCities } from './readCities.js';

const OUTPUT_DIRECTORY = new URL('../../functions/src/geo/data/', import.meta.url);

for (const city of readCities()) {
  const fileName = `${city.id}.json.gz`;
  const bytes = gzipSync(JSON.stringify(extractCityData(city)), { level: 9 });
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), bytes);
  console.log(`${fileName}: ${bytes.length} bytes`);
}
