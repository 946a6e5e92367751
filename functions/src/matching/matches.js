import {
  addMilliseconds,
  CARD_EXCLUSION_DAYS,
  DAY_MS,
  DomainError,
  getDirectConversationId,
  hasBlockBetween,
} from '@rambla/domain';
import { getGameActionRef, getPlayerRef, isGameActionCurrent } from './references.js';
import { getAccountRef } from '../account/references.js';
import { buildConversation } from '../chat/buildConversation.js';
import { getConversationRef } from '../chat/references.js';
import { getDocument, getDocuments } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';

function writeGameAction({ db, now }, transaction, { fromUserId, toUserId, action, isMatch }) {
  const expiresAt = isMatch ? null : addMilliseconds(now, CARD_EXCLUSION_DAYS * DAY_MS);
  transaction.set(getGameActionRef(db, fromUserId, toUserId), {
    fromUserId,
    toUserId,
    action,
    createdAt: now,
    expiresAt,
  });
}

/** Records a like or pass. `conversationId` in the result is set if the two users are now matched. */
export function actOnCard(context, { otherUserId, action }) {
  const { db, userId, now } = context;
  const conversationRef = getConversationRef(db, getDirectConversationId(userId, otherUserId));

  return db.runTransaction(async (transaction) => {
    const [player, otherPlayer, account, otherAction, conversation] = await getDocuments(transaction, [
      getPlayerRef(db, userId),
      getPlayerRef(db, otherUserId),
      getAccountRef(db, userId),
      getGameActionRef(db, otherUserId, userId),
      conversationRef,
    ]);
    if (!player || otherUserId === userId) {
      throw new DomainError('forbidden');
    }
    if (conversation?.isMatch) {
      return { conversationId: conversation.id };
    }

    const isLikedBack =
      otherPlayer !== null && isGameActionCurrent(otherAction, now) && otherAction.action === 'like';
    const isMatch = action === 'like' && isLikedBack && !hasBlockBetween(account, otherUserId);
    writeGameAction(context, transaction, { fromUserId: userId, toUserId: otherUserId, action, isMatch });
    if (!isMatch) {
      return { conversationId: null };
    }

    const participantIds = [userId, otherUserId];
    const values = { conversationId: conversationRef.id };
    writeGameAction(context, transaction, { fromUserId: otherUserId, toUserId: userId, action, isMatch });
    if (!conversation) {
      transaction.create(conversationRef, buildConversation({ kind: 'direct', participantIds }));
    }
    transaction.update(conversationRef, {
      isMatch: true,
      state: 'open',
      request: null,
      memberIds: participantIds,
      activeAt: now,
    });
    addNotification(context, transaction, {
      recipientId: otherUserId,
      type: 'match_made',
      actorId: userId,
      values,
    });
    return values;
  });
}

/** Ends a match. The conversation stays readable but closed, and each counts as having passed on the other. */
export async function undoMatch(context, { otherUserId }) {
  const { db, userId } = context;
  const conversationRef = getConversationRef(db, getDirectConversationId(userId, otherUserId));

  await db.runTransaction(async (transaction) => {
    const conversation = await getDocument(transaction, conversationRef);
    if (!conversation?.isMatch) {
      throw new DomainError('state_changed');
    }
    transaction.update(conversationRef, { isMatch: false, state: 'closed' });
    writeGameAction(context, transaction, { fromUserId: userId, toUserId: otherUserId, action: 'pass' });
    writeGameAction(context, transaction, { fromUserId: otherUserId, toUserId: userId, action: 'pass' });
  });
}
