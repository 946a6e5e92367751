import { deletePresence } from './presences.js';
import { getVisitsQuery } from './references.js';
import { getVisitorRef } from './visitors.js';
import { getAccountRef } from '../account/references.js';
import { deleteDocuments, getRequiredDocument } from '../core/documents.js';

/** Deletes the caller's check-ins at `placeId`, with their presence and visitor entry there. */
export async function removeVisits({ db, userId }, { placeId }) {
  const accountRef = getAccountRef(db, userId);

  await db.runTransaction(async (transaction) => {
    const { lastCheckIn } = await getRequiredDocument(transaction, accountRef);
    transaction.delete(getVisitorRef(db, placeId, userId));
    if (lastCheckIn?.placeId === placeId) {
      deletePresence(db, transaction, lastCheckIn);
      transaction.update(accountRef, { lastCheckIn: null });
    }
  });
  // The history goes last: after an interruption, its remaining rows let the user repeat the action.
  await deleteDocuments(getVisitsQuery(db, userId, placeId));
}
