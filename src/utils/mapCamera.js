import { convertToRadians, getDistanceMeters, METERS_PER_DEGREE } from '@rambla/domain';

// A camera is `{ lat, lng, zoom }`: the centre of a map and its Web Mercator zoom level.

const TILE_SIDE_POINTS = 256;

/** Central Montevideo, which the bundled city tiles cover. */
export const DEFAULT_CAMERA = { lat: -34.9, lng: -56.2, zoom: 14 };

export function getLngDegreesPerPoint(zoom) {
  return 360 / (TILE_SIDE_POINTS * 2 ** zoom);
}

export function getMetersPerPoint({ lat, zoom }) {
  return getLngDegreesPerPoint(zoom) * METERS_PER_DEGREE * Math.cos(convertToRadians(lat));
}

/** Returns the camera that shows a neighbourhood around `point`. */
export function createCameraAt({ lat, lng }) {
  return { lat, lng, zoom: DEFAULT_CAMERA.zoom };
}

/** Returns a camera in which the centre of `camera` appears `offsetPoints` above the middle of the map. */
export function offsetCamera(camera, offsetPoints) {
  return { ...camera, lat: camera.lat - (offsetPoints * getMetersPerPoint(camera)) / METERS_PER_DEGREE };
}

/** Returns `points` without those that would be drawn within `spacingPoints` of an earlier one. */
export function removeOverlappingPoints(points, camera, spacingPoints) {
  const spacingMeters = spacingPoints * getMetersPerPoint(camera);
  const visiblePoints = [];
  for (const point of points) {
    if (visiblePoints.every((visiblePoint) => getDistanceMeters(visiblePoint, point) >= spacingMeters)) {
      visiblePoints.push(point);
    }
  }
  return visiblePoints;
}
