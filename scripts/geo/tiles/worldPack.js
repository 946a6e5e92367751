import { readNaturalEarth } from './naturalEarth.js';
import { MAX_LATITUDE } from './projection.js';
import { listCityLabels, listCountryLabels } from './worldLabels.js';
import { readTowns } from '../../../functions/src/geo/readTowns.js';

/** Returns the definition of the world's tile pack: its extent, layers and label candidates. */
export function defineWorldPack() {
  const { land, countries, lakes, rivers, borders } = readNaturalEarth();
  const { towns } = readTowns();

  return {
    name: 'world',
    minZoom: 0,
    maxZoom: 4,
    bounds: { west: -180, south: -MAX_LATITUDE, east: 180, north: MAX_LATITUDE },
    layers: [
      { color: 'land', features: land },
      { color: 'water', features: lakes },
      { color: 'water', features: rivers, widthsPx: [0, 0, 0, 1.2, 1.6] },
      { color: 'border', features: borders, widthsPx: [0.8, 1, 1.3, 1.6, 2] },
    ],
    listLabelCandidates: (zoom) => [...listCountryLabels(countries, zoom), ...listCityLabels(towns, zoom)],
  };
}
