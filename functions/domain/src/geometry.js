const EARTH_RADIUS_METERS = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ lat, lng }` points (haversine formula). */
export function getDistanceMeters(from, to) {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns copies of `points` with `distanceMeters` from `origin`, nearest first. */
export function sortByDistance(points, origin) {
  return points
    .map((point) => ({ ...point, distanceMeters: getDistanceMeters(origin, point) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns the `points` within `radiusMeters` of `center`, with `distanceMeters`, nearest first. */
export function filterWithinRadius(points, center, radiusMeters) {
  return sortByDistance(points, center).filter((point) => point.distanceMeters <= radiusMeters);
}
