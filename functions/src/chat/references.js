import { getUserRef } from '../account/references.js';

/** A group's conversation has the id of the group. */
export function getConversationRef(db, conversationId) {
  return db.collection('conversations').doc(conversationId);
}

export function getMessageRef(db, messageId) {
  return db.collection('messages').doc(messageId);
}

/** `{ readCounts, mutes }`, both by conversation id. */
export function getChatStateRef(db, userId) {
  return getUserRef(db, userId).collection('private').doc('chatState');
}
