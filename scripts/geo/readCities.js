import { VectorTile } from '@mapbox/vector-tile';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PbfReader } from 'pbf';
import { flattenFeatures } from './geometry.js';

const CITY_DIRECTORY = path.join(import.meta.dirname, 'cities');

function readJson(fileName) {
  return JSON.parse(readFileSync(path.resolve(CITY_DIRECTORY, fileName), 'utf8'));
}

function readSourceTile(filePath) {
  const [zoom, x, y] = path.basename(filePath, '.mvt').split('-').map(Number);
  const layer = new VectorTile(new PbfReader(readFileSync(filePath))).layers.osm;
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom));
}

function readCity(fileName) {
  const { sourceTileDirectory, landPolygonFile, nameCorrections, ...definition } = readJson(fileName);
  const directory = path.resolve(CITY_DIRECTORY, sourceTileDirectory);
  const features = readdirSync(directory)
    .filter((tileName) => tileName.endsWith('.mvt'))
    .flatMap((tileName) => readSourceTile(path.join(directory, tileName)));

  for (const { properties } of features) {
    if (Object.hasOwn(nameCorrections, properties.name)) {
      properties.name = nameCorrections[properties.name];
    }
  }
  return {
    ...definition,
    id: path.basename(fileName, '.json'),
    land: readJson(landPolygonFile),
    features: flattenFeatures(features),
  };
}

/** Returns each definition in cities/, with its `land` polygon and its OpenStreetMap `features`. */
export function readCities() {
  return readdirSync(CITY_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map(readCity);
}
