import { collection, doc, limit, orderBy, query, setDoc } from 'firebase/firestore';
import { awaitRequest, watchDocument, watchDocuments } from './documents.js';

function getSettingsRef(db, userId) {
  return doc(db, 'users', userId, 'private', 'notificationSettings');
}

export function watchNotifications({ db }, { userId, rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'users', userId, 'notifications'), orderBy('createdAt', 'desc'), limit(rowLimit)),
    observer,
  );
}

export function watchNotificationSettings({ db }, { userId }, observer) {
  return watchDocument(getSettingsRef(db, userId), observer);
}

/** `changes` holds switches, or `lastReadAt` in epoch milliseconds. */
export function updateNotificationSettings({ db }, { userId, changes }) {
  return awaitRequest(setDoc(getSettingsRef(db, userId), changes, { merge: true }));
}
