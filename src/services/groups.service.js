import {
  collection,
  collectionGroup,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

const OWN_MEMBERSHIP_LIMIT = 500;

export const createGroup = defineAction('social', 'createGroup');
export const updateGroup = defineAction('social', 'updateGroup');
export const joinGroup = defineAction('social', 'joinGroup');
export const leaveGroup = defineAction('social', 'leaveGroup');
export const approveMember = defineAction('social', 'approveMember');
export const declineMember = defineAction('social', 'declineMember');
export const removeMember = defineAction('social', 'removeMember');
export const liftRemoval = defineAction('social', 'liftRemoval');
export const handOverGroup = defineAction('social', 'handOverGroup');

export function watchGroup({ db }, { groupId }, observer) {
  return watchDocument(doc(db, 'groups', groupId), observer);
}

export function watchGroupsById({ db }, { groupIds }, observer) {
  return watchDocuments(query(collection(db, 'groups'), where(documentId(), 'in', groupIds)), observer);
}

/** Watches a place's groups, each followed by its subgroups. */
export function watchGroupTree({ db }, { placeId, rowLimit }, observer) {
  return watchDocuments(
    query(collection(db, 'groups'), where('placeId', '==', placeId), orderBy('treePath'), limit(rowLimit)),
    observer,
  );
}

export function watchOwnMemberships({ db }, { placeId, userId }, observer) {
  const memberships = query(
    collectionGroup(db, 'memberships'),
    where('userId', '==', userId),
    where('placeId', '==', placeId),
    limit(OWN_MEMBERSHIP_LIMIT),
  );
  return watchDocuments(memberships, observer);
}

export function watchMembership({ db }, { groupId, userId }, observer) {
  return watchDocument(doc(db, 'groups', groupId, 'memberships', userId), observer);
}

export function watchMemberships({ db }, { groupId, state, rowLimit }, observer) {
  const memberships = query(
    collection(db, 'groups', groupId, 'memberships'),
    where('state', '==', state),
    orderBy('stateChangedAt'),
    limit(rowLimit),
  );
  return watchDocuments(memberships, observer);
}
