import { flattenEach } from '@turf/meta';
import polylabel from 'polylabel';

const CENTER_PRECISION_DEGREES = 0.00005;

/** Splits multi-part `features`, so that each geometry is a Point, a LineString or a Polygon. */
export function flattenFeatures(features) {
  const parts = [];
  flattenEach({ type: 'FeatureCollection', features }, (part) => parts.push(part));
  return parts.filter(({ geometry }) => geometry);
}

/** Returns a `[lng, lat]` position that lies on the single-part geometry, even if it is concave. */
export function getCenter({ type, coordinates }) {
  if (type === 'Polygon') {
    return polylabel(coordinates, CENTER_PRECISION_DEGREES);
  }
  return type === 'LineString' ? coordinates[Math.floor(coordinates.length / 2)] : coordinates;
}
