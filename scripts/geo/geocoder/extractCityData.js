import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { listStreetPoints } from './streetPoints.js';
import { isVenue } from './venues.js';
import { getCenter } from '../geometry.js';
import { groupItems } from '../groupItems.js';

// Five decimals resolve about one meter.
function roundDegrees(degrees) {
  return Number(degrees.toFixed(5));
}

function buildLocation({ name, suburb, position: [lng, lat] }) {
  return { name, suburb, lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

function buildStreetSection(unsortedPoints) {
  const points = unsortedPoints.toSorted((first, second) => first.houseNumber - second.houseNumber);
  return {
    ...buildLocation(points[Math.floor(points.length / 2)]),
    houseNumbers: points.map(({ houseNumber }) => houseNumber),
    lats: points.map(({ position }) => roundDegrees(position[1])),
    lngs: points.map(({ position }) => roundDegrees(position[0])),
  };
}

function listNamedPoints(features, isIncluded) {
  return features
    .filter((feature) => feature.properties.name && isIncluded(feature))
    .map(({ properties, geometry }) => ({ name: properties.name, position: getCenter(geometry) }));
}

/** Returns the content of the geocoder's data file for `city`. A street has one section for each suburb. */
export function extractCityData(city) {
  const ruler = new CheapRuler(city.bounds.north, 'meters');
  const boundary = { type: 'Polygon', coordinates: [city.boundary] };
  const features = city.features.filter(({ geometry }) =>
    booleanPointInPolygon(getCenter(geometry), boundary),
  );
  const suburbs = listNamedPoints(features, ({ properties }) => properties.place === 'suburb');
  const neighbourhoods = listNamedPoints(features, ({ properties }) => properties.place === 'neighbourhood');

  // The source has a center for each suburb but no outline, so a point belongs to the nearest one.
  function assignSuburb(point) {
    const distances = suburbs.map(({ position }) => ruler.distance(position, point.position));
    return { ...point, suburb: suburbs[distances.indexOf(Math.min(...distances))]?.name };
  }

  function groupByNameAndSuburb(points) {
    return groupItems(points.map(assignSuburb), ({ name, suburb }) => `${name}/${suburb}`);
  }

  return {
    name: city.name,
    regionKey: city.regionKey,
    neighbourhoods: [...suburbs, ...neighbourhoods].map(buildLocation),
    venues: groupByNameAndSuburb(listNamedPoints(features, isVenue)).map(([venue]) => buildLocation(venue)),
    streetSections: groupByNameAndSuburb(listStreetPoints(features, city.bounds)).map(buildStreetSection),
  };
}
