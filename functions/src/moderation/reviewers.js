import { uniq } from 'es-toolkit/array/uniq';
import { getRequiredDocument, listDocuments } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

// A hidden post is reviewed by an admin, an operator of its place, or the host of a group there that is
// older than the post; never by its author. The age rule stops anyone from creating a group to get the right.

const MAX_NOTIFIED_HOST_COUNT = 10;

function getGroupsByAgeQuery(db, placeId) {
  return db.collection('groups').where('placeId', '==', placeId).orderBy('createdAt');
}

/** Returns the time after which posts at `placeId` must be created for the caller to review them, or null. */
export async function getReviewStartTime({ db, userId, user }, placeId) {
  const place = await getRequiredDocument(db, getPlaceRef(db, placeId));
  if (user.roles.includes('admin') || place.operatorIds.includes(userId)) {
    return new Date(0);
  }
  const [oldestGroup] = await listDocuments(
    getGroupsByAgeQuery(db, placeId).where('hostId', '==', userId).limit(1),
  );
  return oldestGroup?.createdAt ?? null;
}

/** Returns the operators and hosts to notify about a hidden `post`. Admins have their own queue. */
export async function listReviewerIds(db, transaction, post) {
  const olderGroupsQuery = getGroupsByAgeQuery(db, post.placeId).where('createdAt', '<', post.createdAt);
  const [place, olderGroups] = await Promise.all([
    getRequiredDocument(transaction, getPlaceRef(db, post.placeId)),
    listDocuments(olderGroupsQuery.limit(MAX_NOTIFIED_HOST_COUNT), transaction),
  ]);
  const userIds = uniq([...place.operatorIds, ...olderGroups.map(({ hostId }) => hostId)]);
  return userIds.filter((userId) => userId !== null && userId !== post.authorId);
}
