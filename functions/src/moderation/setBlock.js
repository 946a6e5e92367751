import { DomainError } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getAccountRef } from '../account/references.js';
import { getDocument } from '../core/documents.js';

/** Records or lifts a block in both accounts, so that each user's app hides the other. */
export async function setBlock({ db, userId }, { otherUserId, isBlocked }) {
  const otherAccountRef = getAccountRef(db, otherUserId);
  const changeArray = isBlocked ? FieldValue.arrayUnion : FieldValue.arrayRemove;

  await db.runTransaction(async (transaction) => {
    const otherAccount = await getDocument(transaction, otherAccountRef);
    if (isBlocked && (!otherAccount || otherUserId === userId)) {
      throw new DomainError('user_unavailable');
    }
    transaction.update(getAccountRef(db, userId), { blockedUserIds: changeArray(otherUserId) });
    if (otherAccount) {
      transaction.update(otherAccountRef, { blockedByUserIds: changeArray(userId) });
    }
  });
}
