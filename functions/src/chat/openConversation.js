import { DomainError, getDirectConversationId, hasBlockBetween } from '@rambla/domain';
import { union } from 'es-toolkit/array/union';
import { randomUUID } from 'node:crypto';
import { buildConversation } from './buildConversation.js';
import { getConversationRef } from './references.js';
import { getPermittedState } from './relationships.js';
import { getAccountRef, getUserRef } from '../account/references.js';
import { getDocument, getRequiredDocuments } from '../core/documents.js';

/** Returns the caller's direct conversation with `otherUserId`, which it starts if their relationship allows. */
export async function openConversation(context, { otherUserId }) {
  const { db, userId } = context;
  const conversationRef = getConversationRef(db, getDirectConversationId(userId, otherUserId));
  const [account, otherUser, existingConversation] = await getRequiredDocuments(
    db,
    [getAccountRef(db, userId), getUserRef(db, otherUserId)],
    [conversationRef],
  );
  if (otherUserId === userId || otherUser.status !== 'active' || hasBlockBetween(account, otherUserId)) {
    throw new DomainError('user_unavailable');
  }
  if (existingConversation?.state === 'open') {
    return { conversationId: conversationRef.id };
  }
  const permittedState = await getPermittedState(context, account, otherUserId);
  const participantIds = [userId, otherUserId];

  await db.runTransaction(async (transaction) => {
    const conversation = await getDocument(transaction, conversationRef);
    // The caller's own request keeps its message id, or reopening it would allow a second message.
    const { state, request: existingRequest } = conversation ?? {};
    const isStarted =
      state === 'open' || existingRequest?.isSent || existingRequest?.recipientId === otherUserId;
    if (isStarted && permittedState !== 'open') {
      // The recipient of a declined request gets it back.
      transaction.update(conversationRef, { memberIds: union(conversation.memberIds, [userId]) });
      return;
    }
    if (!permittedState) {
      throw new DomainError('chat_not_allowed');
    }
    if (!conversation) {
      transaction.create(conversationRef, buildConversation({ kind: 'direct', participantIds }));
    }
    const request =
      permittedState === 'requested'
        ? { recipientId: otherUserId, messageId: randomUUID(), isSent: false }
        : null;
    transaction.update(conversationRef, { memberIds: participantIds, state: permittedState, request });
  });
  return { conversationId: conversationRef.id };
}
