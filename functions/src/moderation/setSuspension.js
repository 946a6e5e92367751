import { DomainError } from '@rambla/domain';
import { getSuspensionRef } from './settleSuspensions.js';
import { getUserRef } from '../account/references.js';
import { endCheckIn } from '../checkIns/endCheckIn.js';
import { getRequiredDocument, updateDocuments } from '../core/documents.js';
import { getFutureEventsQuery } from '../events/references.js';
import { syncPlayer } from '../matching/players.js';
import { getPlayerRef } from '../matching/references.js';

/** Suspends or reinstates an account. The rules and every action but those of account deletion refuse a suspended one. */
export async function setSuspension(context, { otherUserId, isSuspended }) {
  const userRef = getUserRef(context.db, otherUserId);

  await context.db.runTransaction(async (transaction) => {
    const { roles, status } = await getRequiredDocument(transaction, userRef);
    if (roles.includes('admin') || status === 'deleted') {
      throw new DomainError('forbidden');
    }
    transaction.update(userRef, { status: isSuspended ? 'suspended' : 'active' });
    const suspensionRef = getSuspensionRef(context.db, otherUserId);
    if (isSuspended) {
      transaction.set(suspensionRef, { dueAt: context.now });
      transaction.delete(getPlayerRef(context.db, otherUserId));
    } else {
      transaction.delete(suspensionRef);
    }
  });

  const otherUserContext = { ...context, userId: otherUserId };
  await Promise.all([
    isSuspended ? endCheckIn(otherUserContext) : syncPlayer(otherUserContext),
    // A ticket reservation reads the event but not its organiser.
    updateDocuments(getFutureEventsQuery(otherUserContext), { isSalePaused: isSuspended }),
  ]);
}
