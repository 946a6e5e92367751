import {
  getDistanceMeters,
  getGridCellId,
  listCoveringCellIds,
  METERS_PER_DEGREE,
  PLACE_QUERY_RADII_METERS,
} from '@rambla/domain';
import fc from 'fast-check';

const generateNumber = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const centers = fc.record({ lat: generateNumber(-90, 90), lng: generateNumber(-180, 180) });
const radii = fc.constantFrom(2000, ...PLACE_QUERY_RADII_METERS);
const offsets = fc.record({ north: generateNumber(-1, 1), east: generateNumber(-1, 1) });

function movePoint(center, { north, east }, radiusMeters) {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  const lngDegrees = Math.min(180, radiusDegrees / Math.cos((center.lat * Math.PI) / 180));
  return {
    lat: Math.max(-90, Math.min(90, center.lat + north * radiusDegrees)),
    lng: ((center.lng + east * lngDegrees + 540) % 360) - 180,
  };
}

test('the covering cells contain every point within the radius', () => {
  const property = fc.property(centers, radii, offsets, (center, radiusMeters, offset) => {
    const point = movePoint(center, offset, radiusMeters);
    fc.pre(getDistanceMeters(center, point) <= radiusMeters);

    expect(listCoveringCellIds(center, radiusMeters)).toContain(getGridCellId(point, radiusMeters));
  });

  fc.assert(property, { seed: 1, numRuns: 10_000 });
});

test('a circle never needs more cells than one `in` filter takes', () => {
  const property = fc.property(centers, radii, (center, radiusMeters) => {
    expect(listCoveringCellIds(center, radiusMeters).length).toBeLessThanOrEqual(30);
  });

  fc.assert(property, { seed: 1, numRuns: 10_000 });
});

describe('two points across the 180th meridian', () => {
  const westPoint = { lat: -17, lng: 179.9995 };
  const eastPoint = { lat: -17, lng: -179.9995 };

  test('are 106 m apart', () => {
    expect(Math.round(getDistanceMeters(westPoint, eastPoint))).toBe(106);
  });

  test('find each other', () => {
    expect(listCoveringCellIds(westPoint, 150)).toContain(getGridCellId(eastPoint, 150));
    expect(listCoveringCellIds(eastPoint, 150)).toContain(getGridCellId(westPoint, 150));
  });
});
