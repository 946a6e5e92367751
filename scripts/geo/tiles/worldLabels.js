import polylabel from 'polylabel';
import { projectPosition } from './projection.js';
import { measureTextWidth } from './text.js';
import { groupItems } from '../groupItems.js';

const COUNTRY_STYLE = {
  color: 'areaLabel',
  fontFamily: 'GeistSemiBold',
  sizePx: 22,
  letterSpacingPx: 1.5,
  marginPx: 3,
};
const CITY_STYLE = { color: 'label', fontFamily: 'GeistMedium', sizePx: 22, marginPx: 12 };
const DOT_RADIUS_PX = 4;
const DOT_GAP_PX = 9;
const MIN_CITY_POPULATIONS_BY_ZOOM = [Infinity, Infinity, 7_000_000, 1_200_000, 400_000];
// A country is labelled once its name is at most this many times as wide as its inscribed circle.
const MAX_WIDTH_RATIO = 3;
const SHORT_COUNTRY_NAMES = {
  'United States of America': 'United States',
  'United Kingdom': 'UK',
  'United Arab Emirates': 'UAE',
};

function buildCountryLabel({ properties: { name }, geometry }, zoom) {
  const rings = geometry.coordinates.map((ring) =>
    ring.map((position) => projectPosition(position, zoom)).map(({ x, y }) => [x, y]),
  );
  const center = polylabel(rings);
  const text = (SHORT_COUNTRY_NAMES[name] ?? name).toUpperCase();
  return { text, style: COUNTRY_STYLE, x: center[0], y: center[1], diameterPx: 2 * center.distance };
}

/** Returns a label candidate in the widest polygon of each country that has room for one, largest first. */
export function listCountryLabels(countryPolygons, zoom) {
  const labels = countryPolygons
    // The pole has no Mercator position.
    .filter(({ properties }) => properties.name !== 'Antarctica')
    .map((polygon) => buildCountryLabel(polygon, zoom))
    .sort((first, second) => second.diameterPx - first.diameterPx);
  return groupItems(labels, ({ text }) => text)
    .map(([label]) => label)
    .filter(({ text, style, diameterPx }) => measureTextWidth(text, style) <= MAX_WIDTH_RATIO * diameterPx);
}

/** Returns label candidates on the four sides of each major city. Each country's largest city takes priority. */
export function listCityLabels(towns, zoom) {
  const cities = towns.filter(({ population }) => population >= MIN_CITY_POPULATIONS_BY_ZOOM[zoom]);
  const largestCities = groupItems(cities, ({ area }) => area.countryCode).map(([city]) => city);

  return [...new Set([...largestCities, ...cities])].flatMap(({ name, lat, lng }) => {
    const dot = { ...projectPosition([lng, lat], zoom), radiusPx: DOT_RADIUS_PX };
    const offsetX = measureTextWidth(name, CITY_STYLE) / 2 + DOT_GAP_PX;
    const offsetY = CITY_STYLE.sizePx / 2 + DOT_GAP_PX;
    const centers = [
      { x: dot.x, y: dot.y - offsetY },
      { x: dot.x - offsetX, y: dot.y },
      { x: dot.x + offsetX, y: dot.y },
      { x: dot.x, y: dot.y + offsetY },
    ];
    return centers.map((center) => ({ text: name, style: CITY_STYLE, ...center, dot }));
  });
}
