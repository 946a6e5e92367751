import { collection, doc, limit, orderBy, query, setDoc, where } from 'firebase/firestore';
import { awaitRequest, watchDocument, watchDocuments } from './documents.js';

function getSettingsRef(db, userId) {
  return doc(db, 'users', userId, 'private', 'notificationSettings');
}

/** Watches the notifications created after `afterTime`, newest first. */
export function watchNotifications({ db }, { userId, afterTime, rowLimit }, observer) {
  return watchDocuments(
    query(
      collection(db, 'users', userId, 'notifications'),
      where('createdAt', '>', new Date(afterTime)),
      orderBy('createdAt', 'desc'),
      limit(rowLimit),
    ),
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
