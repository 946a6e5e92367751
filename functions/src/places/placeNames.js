import {
  filterWithinRadius,
  listSearchPrefixes,
  METERS_PER_DEGREE,
  normalizeSearchText,
  PLACE_RADIUS_METERS,
} from '@rambla/domain';
import { listDocuments } from '../core/documents.js';

/** Returns `name` with the index fields that derive from it. */
export function buildNameFields(name) {
  return { name, normalizedName: normalizeSearchText(name), searchPrefixes: listSearchPrefixes(name) };
}

/** Returns the places called `name`, ignoring case and accents, within PLACE_RADIUS_METERS of `point`. */
export async function listSameNamePlaces(db, transaction, { name, point }) {
  // Few places of one name share a band of latitude this narrow, and one range costs less than a list of cells.
  const radiusDegrees = PLACE_RADIUS_METERS / METERS_PER_DEGREE;
  const query = db
    .collection('places')
    .where('normalizedName', '==', normalizeSearchText(name))
    .where('lat', '>=', point.lat - radiusDegrees)
    .where('lat', '<=', point.lat + radiusDegrees);
  return filterWithinRadius(await listDocuments(query, transaction), point, PLACE_RADIUS_METERS);
}
