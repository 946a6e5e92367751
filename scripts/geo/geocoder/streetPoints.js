import CheapRuler from 'cheap-ruler';
import { getCenter } from '../geometry.js';
import { groupItems } from '../groupItems.js';

const SAMPLE_SPACING_METERS = 50;
const UNBUILT_HIGHWAY_TYPES = ['proposed', 'construction'];

function listHousePoints({ properties, geometry }) {
  // A tag such as "612,614 BIS" lists the doors of one building; the first number locates them all.
  const houseNumber = Number.parseInt(properties['addr:housenumber'], 10);
  const name = properties['addr:street'];
  return name && houseNumber > 0 ? [{ name, houseNumber, position: getCenter(geometry) }] : [];
}

function listRoadSamples({ properties: { name, highway }, geometry }, ruler) {
  if (!name || !highway || UNBUILT_HIGHWAY_TYPES.includes(highway) || geometry.type !== 'LineString') {
    return [];
  }
  const lengthMeters = ruler.lineDistance(geometry.coordinates);
  const sampleCount = Math.ceil(lengthMeters / SAMPLE_SPACING_METERS);
  return Array.from({ length: sampleCount }, (_, index) => ({
    name,
    houseNumber: null,
    position: ruler.along(geometry.coordinates, ((index + 0.5) * lengthMeters) / sampleCount),
  }));
}

/** Returns `{ name, houseNumber, position }` for each house, and along each road where it has no houses. */
export function listStreetPoints(features, bounds) {
  const ruler = new CheapRuler(bounds.north, 'meters');
  const points = features.flatMap((feature) => [
    ...listHousePoints(feature),
    ...listRoadSamples(feature, ruler),
  ]);

  return groupItems(points, ({ name }) => name).flatMap((streetPoints) => {
    const houses = streetPoints.filter(({ houseNumber }) => houseNumber);
    const isNearHouse = ({ position }) =>
      houses.some((house) => ruler.distance(house.position, position) < SAMPLE_SPACING_METERS);
    return streetPoints.filter((point) => point.houseNumber || !isNearHouse(point));
  });
}
