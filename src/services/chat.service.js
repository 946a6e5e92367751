import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { awaitRequest, getDocument, watchDocument, watchDocuments } from './documents.js';

export const openConversation = defineAction('social', 'openConversation');
export const answerChatRequest = defineAction('social', 'answerChatRequest');
export const deleteMessage = defineAction('social', 'deleteMessage');

function buildConversationsQuery(db, { userId, rowLimit }) {
  return query(
    collection(db, 'conversations'),
    where('memberIds', 'array-contains', userId),
    orderBy('activeAt', 'desc'),
    limit(rowLimit),
  );
}

export function watchConversations({ db }, params, observer) {
  return watchDocuments(buildConversationsQuery(db, params), observer);
}

export function watchChatRequests({ db }, params, observer) {
  return watchDocuments(
    query(buildConversationsQuery(db, params), where('request.recipientId', '==', params.userId)),
    observer,
  );
}

export function watchConversation({ db }, { conversationId }, observer) {
  return watchDocument(doc(db, 'conversations', conversationId), observer);
}

/** Watches the latest messages, newest first. One that the server has not acknowledged has a null `sentAt`. */
export function watchMessages({ db }, { conversationId, rowLimit }, observer) {
  const messages = query(
    collection(db, 'messages'),
    where('conversationId', '==', conversationId),
    orderBy('sentAt', 'desc'),
    limit(rowLimit),
  );
  return watchDocuments(messages, observer);
}

export function getMessage({ db }, { messageId }) {
  return getDocument(doc(db, 'messages', messageId));
}

/** Resolves once the server has the message. Sending it again makes no second one. */
export async function sendMessage(backend, { id, conversationId, senderId, body, photoUrl, replyToId }) {
  const fields = {
    conversationId,
    senderId,
    body,
    photoUrl,
    replyToId,
    isDeleted: false,
    sentAt: serverTimestamp(),
  };
  try {
    await setDoc(doc(backend.db, 'messages', id), fields);
  } catch {
    // The rules also deny overwriting a delivered message. Reading it succeeds only in that case.
    await getMessage(backend, { messageId: id });
  }
}

function getChatStateRef(db, userId) {
  return doc(db, 'users', userId, 'private', 'chatState');
}

export function watchChatState({ db }, { userId }, observer) {
  return watchDocument(getChatStateRef(db, userId), observer);
}

export function setReadCount({ db }, { userId, conversationId, readCount }) {
  return awaitRequest(
    setDoc(getChatStateRef(db, userId), { readCounts: { [conversationId]: readCount } }, { merge: true }),
  );
}

export function setMuted({ db }, { userId, conversationId, isMuted }) {
  return awaitRequest(
    setDoc(getChatStateRef(db, userId), { mutes: { [conversationId]: isMuted } }, { merge: true }),
  );
}
