import { getCountryName } from './countries.js';
import { formatCoordinates } from './formatting.js';

// The code that GeoNames uses for "no first-level admin area".
const UNKNOWN_ADMIN_CODE = '00';
const GRID_CELLS_PER_DEGREE = 10;
const GRID_KEY_PATTERN = /^grid\.(-?\d+\.\d)\.(-?\d+\.\d)$/;

export function getAdminRegionKey(countryCode, adminCode) {
  return `${countryCode}.${adminCode || UNKNOWN_ADMIN_CODE}`;
}

/** Builds an area: what the locations inside it share. Its `names` run from specific to general. */
export function buildAdminArea({ countryCode, adminCode = '', adminName = '' }) {
  return {
    countryCode,
    regionKey: getAdminRegionKey(countryCode, adminCode),
    names: [adminName.replace(/ Department$/, ''), getCountryName(countryCode)].filter(Boolean),
    // Alphabetic codes are abbreviations that people type, such as "IL".
    aliases: /^[A-Z]+$/.test(adminCode) ? [adminCode] : [],
  };
}

function formatCellEdge(degrees) {
  return (Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE).toFixed(1);
}

/** Builds the area of the point's 0.1° cell, whose key names the south-west corner. */
export function buildGridArea({ lat, lng }) {
  const wrappedLng = lng === 180 ? -180 : lng;
  return {
    countryCode: null,
    regionKey: `grid.${formatCellEdge(lat)}.${formatCellEdge(wrappedLng)}`,
    names: [],
  };
}

/** Returns the name of a region that has no town: a grid cell's coordinates, or the country's name. */
export function formatRegionKey(regionKey) {
  const gridMatch = GRID_KEY_PATTERN.exec(regionKey);
  if (gridMatch) {
    return formatCoordinates({ lat: Number(gridMatch[1]), lng: Number(gridMatch[2]) }, 1);
  }
  return getCountryName(regionKey.split('.')[0]);
}
