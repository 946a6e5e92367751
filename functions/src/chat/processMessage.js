import { addMilliseconds, DAY_MS, MINUTE_MS, sliceGraphemes } from '@rambla/domain';
import { getChatStateRef, getConversationRef, getMessageRef } from './references.js';
import { getAccountRef } from '../account/references.js';
import { getDocuments, getRequiredDocument } from '../core/documents.js';
import { countRequest } from '../core/rateLimits.js';
import { attachPhoto, getPhoto, isPhotoAttachable } from '../photos/attachments.js';

const PREVIEW_LENGTH = 100;
const MESSAGE_RATE_LIMIT = { maxCount: 100, windowMs: 5 * MINUTE_MS };
// Longer than the 24 hours for which a trigger is retried.
const MARKER_TTL_MS = 2 * DAY_MS;

export function buildMessagePreview({ id, senderId, body, photoUrl, sentAt, isDeleted }) {
  return { id, senderId, body: sliceGraphemes(body, PREVIEW_LENGTH), photoUrl, sentAt, isDeleted };
}

/** Handles a message that its sender has written. It can run twice, and out of order. */
export async function processMessage(context, { messageId }) {
  const message = await applyMessage(context, messageId);
  const sendingPausedUntil =
    message && (await countRequest(context, `message:${message.senderId}`, MESSAGE_RATE_LIMIT));
  if (sendingPausedUntil) {
    // The rules cannot count messages, but they deny any before this time.
    await getAccountRef(context.db, message.senderId).update({ sendingPausedUntil });
  }
}

/** Applies a message to its conversation and returns it, or returns null if that was done before. */
function applyMessage({ db, now }, messageId) {
  const messageRef = getMessageRef(db, messageId);
  // A flag on the message itself would cost every open chat another read.
  const markerRef = db.collection('processedMessages').doc(messageId);

  return db.runTransaction(async (transaction) => {
    const [message, marker] = await getDocuments(transaction, [messageRef, markerRef]);
    if (!message || marker) {
      return null;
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
    return message;
  });
}
