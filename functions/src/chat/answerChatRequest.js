import { getOtherParticipantId } from '@rambla/domain';
import { getConversationRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getDocument } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';

/** Accepts or declines a message request. Its sender is not told of a decline, and cannot write again. */
export async function answerChatRequest(context, { conversationId, isAccepted }) {
  const { db, userId } = context;
  const conversationRef = getConversationRef(db, conversationId);

  await db.runTransaction(async (transaction) => {
    // A missing conversation is `forbidden` too, so that the reply does not reveal who talks to whom.
    const conversation = await getDocument(transaction, conversationRef);
    assertOwner(userId, conversation?.request?.recipientId);
    const senderId = getOtherParticipantId(conversation, userId);

    if (isAccepted) {
      transaction.update(conversationRef, {
        state: 'open',
        request: null,
        memberIds: conversation.participantIds,
      });
      addNotification(context, transaction, {
        recipientId: senderId,
        type: 'chat_request_accepted',
        actorId: userId,
        values: { conversationId },
      });
    } else {
      transaction.update(conversationRef, { memberIds: [senderId] });
    }
  });
}
