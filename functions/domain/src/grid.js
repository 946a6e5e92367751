import { convertToRadians, METERS_PER_DEGREE } from './geometry.js';

// Spatial index for radius queries. Each radius has its own grid of near-square cells: rows have a
// fixed height, and the column count of a row shrinks with latitude. Cell ids are stored in documents,
// so a change to the geometry needs a data migration.

// At this ratio a circle intersects fewer than 30 cells, Firestore's limit for one `in` filter.
const CELL_SIDE_PER_RADIUS = 0.6;

function getRowHeightDegrees(radiusMeters) {
  return (radiusMeters * CELL_SIDE_PER_RADIUS) / METERS_PER_DEGREE;
}

function getRowIndex(lat, radiusMeters) {
  return Math.floor((clampValue(lat, -90, 90) + 90) / getRowHeightDegrees(radiusMeters));
}

function getRow(rowIndex, radiusMeters) {
  const heightDegrees = getRowHeightDegrees(radiusMeters);
  const south = rowIndex * heightDegrees - 90;
  const north = Math.min(90, south + heightDegrees);
  const circumferenceDegrees = 360 * Math.cos(convertToRadians((south + north) / 2));
  const columnCount = Math.max(1, Math.floor(circumferenceDegrees / heightDegrees));
  return { idPrefix: `${radiusMeters}:${rowIndex}`, south, north, columnCount };
}

/** The result is not wrapped: it is outside [0, columnCount) for `lng` outside [-180, 180). */
function getColumnIndex(row, lng) {
  return Math.floor(((lng + 180) / 360) * row.columnCount);
}

function formatCellId(row, columnIndex) {
  return `${row.idPrefix}:${(columnIndex + row.columnCount) % row.columnCount}`;
}

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Returns the largest difference in longitude, in degrees, between `center` and the circle within `row`. */
function getLngExtent(row, center, radiusMeters) {
  const centerLat = convertToRadians(center.lat);
  const radius = convertToRadians(radiusMeters / METERS_PER_DEGREE);
  // A circle that contains a pole is widest at that pole.
  const widestLat = Math.asin(clampValue(Math.sin(centerLat) / Math.cos(radius), -1, 1));
  const lat = clampValue(widestLat, convertToRadians(row.south), convertToRadians(row.north));
  // The haversine formula, solved for the difference in longitude.
  const haversine =
    (Math.sin(radius / 2) ** 2 - Math.sin((lat - centerLat) / 2) ** 2) /
    (Math.cos(centerLat) * Math.cos(lat));
  return (360 / Math.PI) * Math.asin(Math.sqrt(clampValue(haversine, 0, 1)));
}

/** Returns the id of the cell that contains `point` in the grid for `radiusMeters`. */
export function getGridCellId(point, radiusMeters) {
  const row = getRow(getRowIndex(point.lat, radiusMeters), radiusMeters);
  return formatCellId(row, getColumnIndex(row, point.lng));
}

/** Returns the ids of all cells that intersect the circle of `radiusMeters` around `center`. */
export function listCoveringCellIds(center, radiusMeters) {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  const firstRowIndex = getRowIndex(center.lat - radiusDegrees, radiusMeters);
  const lastRowIndex = getRowIndex(center.lat + radiusDegrees, radiusMeters);
  const cellIds = new Set();

  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex += 1) {
    const row = getRow(rowIndex, radiusMeters);
    const lngExtent = getLngExtent(row, center, radiusMeters);
    const firstColumnIndex = getColumnIndex(row, center.lng - lngExtent);
    const lastColumnIndex = getColumnIndex(row, center.lng + lngExtent);
    for (let columnIndex = firstColumnIndex; columnIndex <= lastColumnIndex; columnIndex += 1) {
      cellIds.add(formatCellId(row, columnIndex));
    }
  }
  return [...cellIds];
}
