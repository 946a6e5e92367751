import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const setBlock = defineAction('account', 'setBlock');
export const createReport = defineAction('account', 'createReport');
export const listPostsToReview = defineAction('account', 'listPostsToReview');
export const reviewPost = defineAction('account', 'reviewPost');
export const resolveReport = defineAction('account', 'resolveReport');
export const setSuspension = defineAction('account', 'setSuspension');

export function watchSuspendedUsers({ db }, { rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'users'), where('status', '==', 'suspended'), limit(rowLimit)),
    observer,
  );
}

export function watchOpenReports({ db }, { rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'reports'), where('status', '==', 'open'), orderBy('reportedAt'), limit(rowLimit)),
    observer,
  );
}
