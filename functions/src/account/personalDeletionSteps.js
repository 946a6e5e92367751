import { canCustomerCancel, DELETED_USER } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { cancelBooking } from '../bookings/bookingChanges.js';
import { removeVisits } from '../checkIns/removeVisits.js';
import { deleteDocuments, forEachDocument, updateDocuments, writeInBatches } from '../core/documents.js';
import { leaveGroup } from '../groups/leaveGroup.js';
import { getPlayerRef } from '../matching/references.js';

// What account deletion removes of a user as a member. Each step takes that user's context.

async function deleteVisits(context) {
  const placeIds = new Set();
  await forEachDocument(
    context.db.collection('checkins').where('userId', '==', context.userId),
    ({ placeId }) => placeIds.add(placeId),
  );
  for (const placeId of placeIds) {
    await removeVisits(context, { placeId });
  }
}

async function deleteGameData({ db, userId }) {
  await getPlayerRef(db, userId).delete();
  await deleteDocuments(db.collection('gameActions').where('fromUserId', '==', userId));
  await deleteDocuments(db.collection('gameActions').where('toUserId', '==', userId));
}

async function deletePosts({ db, userId }) {
  await deleteDocuments(db.collection('timelinePosts').where('authorId', '==', userId));
  await updateDocuments(db.collection('timelinePosts').where('likerIds', 'array-contains', userId), {
    likerIds: FieldValue.arrayRemove(userId),
  });
}

async function leaveGroups(context) {
  const { db, userId } = context;
  const membershipsQuery = db.collectionGroup('memberships').where('userId', '==', userId);
  await forEachDocument(db.collection('groups').where('hostId', '==', userId), ({ id }) =>
    leaveGroup(context, { groupId: id }),
  );
  await forEachDocument(membershipsQuery, ({ groupId }) => leaveGroup(context, { groupId }));
  await deleteDocuments(membershipsQuery);
}

async function anonymiseMessages({ db, userId }) {
  const conversationsRef = db.collection('conversations');
  await writeInBatches(db.collection('messages').where('senderId', '==', userId), (batch, snapshot) =>
    batch.update(snapshot.ref, {
      senderId: DELETED_USER.id,
      photoUrl: null,
      isDeleted: snapshot.get('body') === '',
    }),
  );
  await updateDocuments(conversationsRef.where('lastMessage.senderId', '==', userId), {
    'lastMessage.senderId': DELETED_USER.id,
    'lastMessage.photoUrl': null,
  });
  await updateDocuments(conversationsRef.where('participantIds', 'array-contains', userId), {
    state: 'closed',
    request: null,
    isMatch: false,
  });
}

async function deleteGiveawayData({ db, userId }) {
  await deleteDocuments(db.collectionGroup('entries').where('userId', '==', userId));
  await writeInBatches(db.collection('prizes').where('winnerId', '==', userId), (batch, snapshot) => {
    if (snapshot.get('kind') === 'chest') {
      batch.update(db.collection('chests').doc(snapshot.get('giveawayId')), { winner: null });
    }
    batch.delete(snapshot.ref);
  });
}

function cancelOwnBookings(context) {
  const { db, userId, now } = context;
  return forEachDocument(
    db.collection('bookings').where('customerId', '==', userId),
    (booking) => canCustomerCancel(booking, now) && cancelBooking(context, { bookingId: booking.id }),
  );
}

async function anonymisePurchases({ db, userId }) {
  await updateDocuments(db.collection('orders').where('buyerId', '==', userId), { note: '' });
  await updateDocuments(db.collection('tickets').where('holderId', '==', userId), { holderPrefixes: [] });
}

async function deleteCorrespondence({ db, userId }) {
  await deleteDocuments(db.collection('reports').where('authorId', '==', userId));
  await deleteDocuments(db.collection('applications').where('userId', '==', userId));
  await deleteDocuments(db.collection('mailOutbox').where('recipientId', '==', userId));
}

export const PERSONAL_DELETION_STEPS = [
  deleteVisits,
  deleteGameData,
  deletePosts,
  leaveGroups,
  anonymiseMessages,
  deleteGiveawayData,
  cancelOwnBookings,
  anonymisePurchases,
  deleteCorrespondence,
];
