import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const applyForRole = defineAction('account', 'applyForRole');
export const decideApplication = defineAction('account', 'decideApplication');

/** Watches the user's application to operate `placeId`, or to be a courier if that is null, as a list of at most one. */
export function watchOwnApplication({ db }, { userId, placeId }, observer) {
  return watchDocuments(
    query(
      collection(db, 'applications'),
      where('userId', '==', userId),
      where('placeId', '==', placeId),
      limit(1),
    ),
    observer,
  );
}

export function watchPendingApplications({ db }, { rowLimit }, observer) {
  return watchDocuments(
    query(
      collection(db, 'applications'),
      where('status', '==', 'pending'),
      orderBy('createdAt'),
      limit(rowLimit),
    ),
    observer,
  );
}
