import { addMilliseconds, DAY_MS, sliceGraphemes } from '@rambla/domain';
import { getChatStateRef, getConversationRef, getMessageRef } from './references.js';
import { getDocuments, getRequiredDocument } from '../core/documents.js';
import { attachPhoto, getPhoto, isPhotoAttachable } from '../photos/attachments.js';

const PREVIEW_LENGTH = 100;
// Longer than the 24 hours for which a trigger is retried.
const MARKER_TTL_MS = 2 * DAY_MS;

export function buildMessagePreview({ id, senderId, body, photoUrl, sentAt, isDeleted }) {
  return { id, senderId, body: sliceGraphemes(body, PREVIEW_LENGTH), photoUrl, sentAt, isDeleted };
}

/** Applies a message that its sender has written to its conversation. It can run twice, and out of order. */
export function processMessage({ db, now }, { messageId }) {
  const messageRef = getMessageRef(db, messageId);
  // A flag on the message itself would cost every open chat another read.
  const markerRef = db.collection('processedMessages').doc(messageId);

  return db.runTransaction(async (transaction) => {
    const [message, marker] = await getDocuments(transaction, [messageRef, markerRef]);
    if (!message || marker) {
      return;
    }
    const { conversationId, senderId, photoUrl, sentAt } = message;
    const conversationRef = getConversationRef(db, conversationId);
    const conversation = await getRequiredDocument(transaction, conversationRef);
    const hasOwnPhoto =
      photoUrl !== null && isPhotoAttachable(await getPhoto(db, transaction, photoUrl), senderId, now);

    if (hasOwnPhoto) {
      attachPhoto(db, transaction, photoUrl);
    } else if (photoUrl) {
      transaction.update(messageRef, { photoUrl: null });
    }

    const messageCount = conversation.messageCount + 1;
    const isLatest = !conversation.lastMessage || conversation.lastMessage.sentAt <= sentAt;
    const lastMessage = buildMessagePreview({ ...message, photoUrl: hasOwnPhoto ? photoUrl : null });
    transaction.update(conversationRef, {
      messageCount,
      ...(isLatest && { lastMessage, activeAt: sentAt }),
      ...(conversation.request && { 'request.isSent': true }),
    });
    transaction.set(
      getChatStateRef(db, senderId),
      { readCounts: { [conversationId]: messageCount } },
      { merge: true },
    );
    transaction.create(markerRef, { expiresAt: addMilliseconds(now, MARKER_TTL_MS) });
  });
}
