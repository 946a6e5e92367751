import { DomainError } from '@rambla/domain';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

export function getDisplayRef(db, displayId) {
  return db.collection('displays').doc(displayId);
}

/** Returns the place if the caller is one of its operators. */
export async function getOperatedPlace({ db, userId }, placeId) {
  const place = await getRequiredDocument(db, getPlaceRef(db, placeId));
  assertOwner(userId, ...place.operatorIds);
  return place;
}

/** Returns the display if it is paired to a place that the caller operates. */
export async function getOperatedDisplay(context, displayId) {
  const display = await getRequiredDocument(context.db, getDisplayRef(context.db, displayId));
  if (!display.paired) {
    throw new DomainError('forbidden');
  }
  await getOperatedPlace(context, display.placeId);
  return display;
}
