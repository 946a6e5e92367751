import { normalizeSearchText } from '@rambla/domain';
import { writeInBatches } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

// A visitor document says that a user has checked in visibly at a place. It holds no date.

export function getVisitorRef(db, placeId, userId) {
  return getPlaceRef(db, placeId).collection('visitors').doc(userId);
}

export function buildVisitor(user) {
  return { userId: user.id, sortName: normalizeSearchText(user.displayName) };
}

/** Rewrites the sort key of `user` in the visitor list of every place. */
export function renameVisitor(db, user) {
  const visitorsQuery = db.collectionGroup('visitors').where('userId', '==', user.id);
  return writeInBatches(visitorsQuery, (batch, snapshot) => batch.update(snapshot.ref, buildVisitor(user)));
}
