import { DELETED_USER } from '@rambla/domain';
import { doc } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { getDocument, watchDocument } from './documents.js';

export const createProfile = defineAction('account', 'createProfile');
export const updateProfile = defineAction('account', 'updateProfile');
export const listDeletionBlockers = defineAction('account', 'listDeletionBlockers');
export const deleteAccount = defineAction('account', 'deleteAccount');

export async function getUser({ db }, { userId }) {
  return userId === DELETED_USER.id ? DELETED_USER : getDocument(doc(db, 'users', userId));
}

export function watchUser({ db }, { userId }, observer) {
  return watchDocument(doc(db, 'users', userId), observer);
}

export function watchAccount({ db }, { userId }, observer) {
  return watchDocument(doc(db, 'users', userId, 'private', 'account'), observer);
}
