import { buildMessagePreview } from './processMessage.js';
import { getConversationRef, getMessageRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { deleteDocuments, forEachDocument, getDocument, getRequiredDocument } from '../core/documents.js';
import { getGroupRef } from '../groups/references.js';
import { deletePhoto, getPhoto } from '../photos/attachments.js';

const ERASED_CONTENT = { body: '', photoUrl: null, replyToId: null, isDeleted: true };

/** Deletes a message as its sender or as the host of its group. */
export async function deleteMessage(context, { messageId }) {
  const { db, userId } = context;
  const message = await getRequiredDocument(db, getMessageRef(db, messageId));
  if (message.senderId !== userId) {
    const group = await getDocument(db, getGroupRef(db, message.conversationId));
    assertOwner(userId, group?.hostId);
  }
  await eraseMessage(context, messageId);
}

/**
 * Removes the text and photo of a message, if it exists. The document stays, so that a late retry of the
 * send cannot bring it back. The caller checks the permission.
 */
export function eraseMessage({ db }, messageId) {
  const messageRef = getMessageRef(db, messageId);

  return db.runTransaction(async (transaction) => {
    const message = await getDocument(transaction, messageRef);
    if (!message) {
      return;
    }
    const conversationRef = getConversationRef(db, message.conversationId);
    const { lastMessage } = await getRequiredDocument(transaction, conversationRef);
    const photo = message.photoUrl && (await getPhoto(db, transaction, message.photoUrl));

    // Until processMessage has run, `photoUrl` is client input and can name another user's photo.
    if (photo?.ownerId === message.senderId) {
      deletePhoto(db, transaction, photo.id);
    }
    transaction.update(messageRef, ERASED_CONTENT);
    if (lastMessage?.id === messageId) {
      transaction.update(conversationRef, {
        lastMessage: buildMessagePreview({ ...message, ...ERASED_CONTENT }),
      });
    }
  });
}

export async function deleteMessageHistory(context, conversationId) {
  const messagesQuery = context.db.collection('messages').where('conversationId', '==', conversationId);
  await forEachDocument(messagesQuery, ({ id, photoUrl }) => photoUrl && eraseMessage(context, id));
  await deleteDocuments(messagesQuery);
}
