import { deletePresence } from './presences.js';
import { getAccountRef } from '../account/references.js';
import { getRequiredDocument } from '../core/documents.js';

/** Ends the caller's presence. The check-in stays in their history. */
export async function endCheckIn({ db, userId }) {
  const accountRef = getAccountRef(db, userId);

  await db.runTransaction(async (transaction) => {
    const { lastCheckIn } = await getRequiredDocument(transaction, accountRef);
    if (lastCheckIn) {
      deletePresence(db, transaction, lastCheckIn);
      // Null, not `now`: a phone whose clock is slow would still count the user as present.
      transaction.update(accountRef, { 'lastCheckIn.expiresAt': null });
    }
  });
}
