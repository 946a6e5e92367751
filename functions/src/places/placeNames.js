import {
  filterWithinRadius,
  listCoveringCellIds,
  listSearchPrefixes,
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
  const cellIds = listCoveringCellIds(point, PLACE_RADIUS_METERS);
  // A cell's diagonal is shorter than the radius, so it holds at most one place of a name.
  const query = db
    .collection('places')
    .where('normalizedName', '==', normalizeSearchText(name))
    .where('gridCellIds', 'array-contains-any', cellIds)
    .limit(cellIds.length);
  return filterWithinRadius(await listDocuments(query, transaction), point, PLACE_RADIUS_METERS);
}
