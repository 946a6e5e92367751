import { listCoveringCellIds, NEARBY_RADIUS_METERS } from '@rambla/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { countDocuments, listDocuments, watchDocuments } from './documents.js';

// The listeners have no time filter, which keeps their query constant: the hooks drop expired
// presences on a timer, and the minute job deletes them.

function buildPresenceQuery(db, placeId, ...constraints) {
  return query(
    collection(db, 'presences'),
    where('placeId', '==', placeId),
    orderBy('expiresAt', 'desc'),
    ...constraints,
  );
}

function createUnexpiredFilter() {
  return where('expiresAt', '>', new Date());
}

export function watchPresences({ db }, { placeId, rowLimit }, observer) {
  return watchDocuments(buildPresenceQuery(db, placeId, limit(rowLimit)), observer);
}

export function listLatestPresences({ db }, { placeId, rowLimit }) {
  return listDocuments(buildPresenceQuery(db, placeId, createUnexpiredFilter(), limit(rowLimit)));
}

export function countPresences({ db }, { placeId }) {
  return countDocuments(buildPresenceQuery(db, placeId, createUnexpiredFilter()));
}

/** Watches presences at other places in the grid cells around a place. Some lie outside the radius. */
export function watchNearbyPresences({ db }, { placeId, center, rowLimit }, observer) {
  const presences = query(
    collection(db, 'presences'),
    where('gridCellId', 'in', listCoveringCellIds(center, NEARBY_RADIUS_METERS)),
    where('placeId', '!=', placeId),
    limit(rowLimit),
  );
  return watchDocuments(presences, observer);
}

export function watchVisitors({ db }, { placeId, rowLimit }, observer) {
  const visitors = query(collection(db, 'places', placeId, 'visitors'), orderBy('sortName'), limit(rowLimit));
  return watchDocuments(visitors, observer);
}

export function countVisitors({ db }, { placeId }) {
  return countDocuments(collection(db, 'places', placeId, 'visitors'));
}
