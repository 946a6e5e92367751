import { getDistanceMeters, isPresenceActive, NEARBY_RADIUS_METERS } from '@rambla/domain';
import { Filter } from 'firebase-admin/firestore';
import { getAccountRef } from '../account/references.js';
import { getVisitorRef } from '../checkIns/visitors.js';
import { getRequiredDocuments, listDocuments } from '../core/documents.js';

const MAX_CHECKED_GROUP_COUNT = 200;

/** Returns true if `otherUserId` is present, nearby or a past visitor at the caller's current check-in. */
async function isInCallerPeople({ db, now }, { lastCheckIn }, otherUserId) {
  if (!isPresenceActive(lastCheckIn, now)) {
    return false;
  }
  const [{ lastCheckIn: otherCheckIn }, visitor] = await getRequiredDocuments(
    db,
    [getAccountRef(db, otherUserId)],
    [getVisitorRef(db, lastCheckIn.placeId, otherUserId)],
  );
  const isOtherVisible = isPresenceActive(otherCheckIn, now) && !otherCheckIn.isPrivate;
  return (
    visitor !== null ||
    (isOtherVisible && getDistanceMeters(lastCheckIn, otherCheckIn) <= NEARBY_RADIUS_METERS)
  );
}

async function hasSharedGroup({ db, userId }, otherUserId) {
  const groupConversations = await listDocuments(
    db
      .collection('conversations')
      .where('memberIds', 'array-contains', userId)
      .where('kind', '==', 'group')
      .limit(MAX_CHECKED_GROUP_COUNT),
  );
  return groupConversations.some(({ memberIds }) => memberIds.includes(otherUserId));
}

async function hasPurchaseBetween({ db, userId }, otherUserId) {
  const buildPairFilter = (firstField, secondField) =>
    Filter.or(
      Filter.and(Filter.where(firstField, '==', userId), Filter.where(secondField, '==', otherUserId)),
      Filter.and(Filter.where(firstField, '==', otherUserId), Filter.where(secondField, '==', userId)),
    );
  const purchases = await Promise.all([
    listDocuments(db.collection('orders').where(buildPairFilter('buyerId', 'sellerId')).limit(1)),
    listDocuments(db.collection('bookings').where(buildPairFilter('customerId', 'providerId')).limit(1)),
  ]);
  return purchases.flat().length > 0;
}

/** Returns the state in which the caller, who owns `account`, may start a conversation, or null if they may not. */
export async function getPermittedState(context, account, otherUserId) {
  if (await hasPurchaseBetween(context, otherUserId)) {
    return 'open';
  }
  const canRequest =
    (await isInCallerPeople(context, account, otherUserId)) || (await hasSharedGroup(context, otherUserId));
  return canRequest ? 'requested' : null;
}
