import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

const DISPLAY_ROW_LIMIT = 100;

export const renewPairCode = defineAction('venues', 'renewPairCode');
export const recordHeartbeat = defineAction('venues', 'recordHeartbeat');
export const pairDisplay = defineAction('venues', 'pairDisplay');
export const unpairDisplay = defineAction('venues', 'unpairDisplay');
export const saveAd = defineAction('venues', 'saveAd');
export const deleteAd = defineAction('venues', 'deleteAd');
export const setShowOnDisplay = defineAction('venues', 'setShowOnDisplay');

function buildPlaceQuery(db, collectionName, placeId, ...constraints) {
  return query(
    collection(db, collectionName),
    where('placeId', '==', placeId),
    ...constraints,
    limit(DISPLAY_ROW_LIMIT),
  );
}

function listUnexpiredConstraints() {
  return [where('expiresAt', '>', new Date()), orderBy('expiresAt', 'desc')];
}

export function watchDisplay({ db }, { userId: displayId }, observer) {
  return watchDocument(doc(db, 'displays', displayId), observer);
}

export function watchPlaceDisplays({ db }, { placeId }, observer) {
  return watchDocuments(buildPlaceQuery(db, 'displays', placeId), observer);
}

export function watchHeartbeat({ db }, { displayId }, observer) {
  return watchDocument(doc(db, 'displayHeartbeats', displayId), observer);
}

/** Watches a display's running and scheduled ads. */
export function watchAds({ db }, { placeId, displayId }, observer) {
  return watchDocuments(
    buildPlaceQuery(
      db,
      'ads',
      placeId,
      where('displayId', '==', displayId),
      where('endsAt', '>', new Date()),
    ),
    observer,
  );
}

export function watchDisplayGuests({ db }, { placeId }, observer) {
  return watchDocuments(
    buildPlaceQuery(db, 'displayGuests', placeId, ...listUnexpiredConstraints()),
    observer,
  );
}

export function watchOrderProgress({ db }, { placeId }, observer) {
  return watchDocuments(
    buildPlaceQuery(db, 'orderProgress', placeId, ...listUnexpiredConstraints()),
    observer,
  );
}

export function watchOperatedPlaces({ db }, { userId, rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'places'), where('operatorIds', 'array-contains', userId), limit(rowLimit)),
    observer,
  );
}
