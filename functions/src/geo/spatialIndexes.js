import { around } from 'geokdbush';
import KDBush from 'kdbush';

function findNearestId(tree, { lat, lng }, radiusMeters, isEligible) {
  return around(tree, lng, lat, 1, radiusMeters / 1000, isEligible)[0];
}

export function createTownIndex(towns) {
  const tree = new KDBush(towns.length);
  towns.forEach(({ lat, lng }) => tree.add(lng, lat));
  tree.finish();

  return {
    /** Returns the nearest town within `radiusMeters`; of any country if `countryCode` is undefined. */
    findNearest(point, radiusMeters, countryCode) {
      const isEligible = (id) => !countryCode || towns[id].area.countryCode === countryCode;
      return towns[findNearestId(tree, point, radiusMeters, isEligible)];
    },
  };
}

export function createStreetIndex(sections) {
  const pointCount = sections.reduce((count, { lats }) => count + lats.length, 0);
  const tree = new KDBush(pointCount);
  // Typed arrays by point id take a fraction of the memory of one object for each house.
  const sectionIndexes = new Uint32Array(pointCount);
  const houseIndexes = new Uint32Array(pointCount);
  sections.forEach(({ lats, lngs }, sectionIndex) => {
    lats.forEach((lat, houseIndex) => {
      const id = tree.add(lngs[houseIndex], lat);
      sectionIndexes[id] = sectionIndex;
      houseIndexes[id] = houseIndex;
    });
  });
  tree.finish();

  return {
    /** Returns the nearest house, or point of a street without houses, within `radiusMeters`. */
    findNearest(point, radiusMeters) {
      const id = findNearestId(tree, point, radiusMeters);
      if (id === undefined) {
        return undefined;
      }
      const { name, area, houseNumbers, lats, lngs } = sections[sectionIndexes[id]];
      const index = houseIndexes[id];
      const houseNumber = houseNumbers[index];
      return {
        name: houseNumber ? `${name} ${houseNumber}` : name,
        area,
        lat: lats[index],
        lng: lngs[index],
      };
    },
  };
}
