import { DomainError, isPresentAt } from '@rambla/domain';
import { getAccountRef } from '../account/references.js';
import { getRequiredDocument } from '../core/documents.js';

/** Returns the caller's check-in at `placeId`, visible or private, or throws `not_present`. */
export async function getRequiredCheckIn({ db, userId, now }, placeId) {
  const { lastCheckIn } = await getRequiredDocument(db, getAccountRef(db, userId));
  if (!isPresentAt(lastCheckIn, placeId, now)) {
    throw new DomainError('not_present');
  }
  return lastCheckIn;
}
