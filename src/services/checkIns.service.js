import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const createCheckIn = defineAction('checkIns', 'createCheckIn');
export const endCheckIn = defineAction('checkIns', 'endCheckIn');
export const removeVisits = defineAction('checkIns', 'removeVisits');

export function watchCheckInHistory({ db }, { userId, rowLimit }, observer) {
  const checkIns = query(
    collection(db, 'checkins'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(rowLimit),
  );
  return watchDocuments(checkIns, observer);
}
