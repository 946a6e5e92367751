import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

const DATA_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), 'data');

/** Returns the decompressed bytes of the gzipped file `fileName` in data/. */
export function readDataFile(fileName) {
  return gunzipSync(readFileSync(path.join(DATA_DIRECTORY, fileName)));
}

export function listDataFiles(extension) {
  return readdirSync(DATA_DIRECTORY).filter((fileName) => fileName.endsWith(extension));
}
