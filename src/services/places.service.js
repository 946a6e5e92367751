import {
  filterWithinRadius,
  getSearchPrefix,
  listCoveringCellIds,
  LOCAL_SEARCH_RADIUS_METERS,
  PLACE_QUERY_RADII_METERS,
  PLACE_RADIUS_METERS,
  sortByDistance,
} from '@rambla/domain';
import { collection, doc, limit, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { getDocument, listDocuments, watchDocument } from './documents.js';

const PICKER_PLACE_LIMIT = 100;
const MAP_PLACE_LIMIT = 15;
const SEARCH_RESULT_LIMIT = 8;

export const createPlace = defineAction('places', 'createPlace');
export const updatePlace = defineAction('places', 'updatePlace');

export function getPlace({ db }, { placeId }) {
  return getDocument(doc(db, 'places', placeId));
}

export function watchPlace({ db }, { placeId }, observer) {
  return watchDocument(doc(db, 'places', placeId), observer);
}

function listPlaces(db, ...constraints) {
  return listDocuments(query(collection(db, 'places'), ...constraints));
}

function createAreaFilter(center, radiusMeters) {
  return where('gridCellIds', 'array-contains-any', listCoveringCellIds(center, radiusMeters));
}

function mergeByDistance(placeLists, origin) {
  const placesById = new Map(placeLists.flat().map((place) => [place.id, place]));
  return sortByDistance([...placesById.values()], origin);
}

/** Returns the places that are offered for a picked `point`, nearest first. */
export async function listPlacesAtPoint({ db }, { point }) {
  const places = await listPlaces(
    db,
    createAreaFilter(point, PLACE_RADIUS_METERS),
    limit(PICKER_PLACE_LIMIT),
  );
  return filterWithinRadius(places, point, PLACE_RADIUS_METERS);
}

/**
 * Returns places for a map of `radiusMeters`, one of PLACE_QUERY_RADII_METERS, nearest first.
 * The next smaller radius is read too, so that the limit cannot leave the centre empty.
 */
export async function listMapPlaces({ db }, { center, radiusMeters }) {
  const radii = PLACE_QUERY_RADII_METERS.filter((radius) => radius <= radiusMeters).slice(-2);
  const placeLists = await Promise.all(
    radii.map((radius) => listPlaces(db, createAreaFilter(center, radius), limit(MAP_PLACE_LIMIT))),
  );
  return mergeByDistance(placeLists, center);
}

/**
 * Returns places with a word that starts with `text`, nearest to `origin` first. The area around `origin`
 * has its own query, so that a common name finds the local places and not only those of other cities.
 */
export async function searchPlaces({ db }, { text, origin }) {
  const nameFilter = where('searchPrefixes', 'array-contains', getSearchPrefix(text));
  const localFilter = where('searchCellId', 'in', listCoveringCellIds(origin, LOCAL_SEARCH_RADIUS_METERS));
  const placeLists = await Promise.all([
    listPlaces(db, nameFilter, localFilter, limit(SEARCH_RESULT_LIMIT)),
    listPlaces(db, nameFilter, limit(SEARCH_RESULT_LIMIT)),
  ]);
  return mergeByDistance(placeLists, origin).slice(0, SEARCH_RESULT_LIMIT);
}
