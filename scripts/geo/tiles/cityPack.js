import { CITY_LAYER_STYLES } from './cityLayerStyles.js';
import { projectPosition } from './projection.js';
import { listStreetLabels } from './streetLabels.js';

const MIN_ZOOM = 12;
const MAX_ZOOM = 16;
const CITY_STYLE = { color: 'label', fontFamily: 'GeistSemiBold', sizePx: 36, marginPx: 6 };
const SUBURB_STYLE = {
  color: 'areaLabel',
  fontFamily: 'GeistSemiBold',
  sizePx: 22,
  letterSpacingPx: 2,
  marginPx: 14,
};

function buildPointLabel({ geometry }, text, style, zoom) {
  return { text, style, ...projectPosition(geometry.coordinates, zoom) };
}

function selectFeatures(features, geometryType, tags) {
  return features.filter(
    ({ geometry, properties }) =>
      geometry.type === geometryType &&
      Object.entries(tags).some(([key, pattern]) => pattern.test(properties[key] ?? '')),
  );
}

/** Returns the definition of the tile pack of `city`: its extent, layers and label candidates. */
export function defineCityPack({ id, bounds, land, features }) {
  const cities = selectFeatures(features, 'Point', { place: /^city$/ });
  const suburbs = selectFeatures(features, 'Point', { place: /^suburb$/ });
  const layers = CITY_LAYER_STYLES.map((style) => ({
    ...style,
    features: selectFeatures(features, style.widthsPx ? 'LineString' : 'Polygon', style.tags),
  }));

  function listLabelCandidates(zoom) {
    const cityLabels = cities.map((city) => buildPointLabel(city, city.properties.name, CITY_STYLE, zoom));
    const suburbLabels = suburbs.map((suburb) =>
      buildPointLabel(suburb, suburb.properties.name.toUpperCase(), SUBURB_STYLE, zoom),
    );
    const labelledLayers = layers.filter(({ minLabelZoom }) => minLabelZoom <= zoom).reverse();
    const streetLabels = labelledLayers.flatMap((layer) => listStreetLabels(layer.features, zoom));
    return [...(zoom === MIN_ZOOM ? cityLabels : []), ...suburbLabels, ...streetLabels];
  }

  return {
    name: id,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    bounds,
    layers: [{ color: 'land', features: [land] }, ...layers],
    listLabelCandidates,
  };
}
