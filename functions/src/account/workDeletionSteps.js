import { formatPhotoUrl } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteDocuments, forEachDocument, updateDocuments } from '../core/documents.js';
import { eraseDisplay } from '../displays/pairing.js';
import { getFutureEventsQuery } from '../events/references.js';
import { updateSummaryPlace } from '../heat/regionSummaries.js';
import { eraseProduct } from '../market/products.js';
import { erasePhoto } from '../photos/attachments.js';

// What account deletion withdraws of what a user offered to others. Each step takes that user's context.

function withdrawProducts(context) {
  return forEachDocument(
    context.db.collection('products').where('sellerId', '==', context.userId),
    ({ id }) => eraseProduct(context, id),
  );
}

function withdrawCalendars({ db, userId }) {
  return updateDocuments(db.collection('calendars').where('ownerId', '==', userId), {
    active: false,
    title: 'Removed calendar',
  });
}

export function withdrawEvents(context) {
  return updateDocuments(getFutureEventsQuery(context), {
    isCancelled: true,
    revision: FieldValue.increment(1),
    dueAt: context.now,
  });
}

function leaveDoorStaff({ db, userId }) {
  return updateDocuments(db.collection('events').where('staffIds', 'array-contains', userId), {
    staffIds: FieldValue.arrayRemove(userId),
  });
}

async function withdrawDisplays(context) {
  const { db, userId } = context;
  await forEachDocument(db.collection('displays').where('operatorId', '==', userId), ({ id }) =>
    eraseDisplay(context, id),
  );
  await updateDocuments(db.collection('places').where('operatorIds', 'array-contains', userId), {
    operatorIds: FieldValue.arrayRemove(userId),
  });
}

/** Takes `photoUrl` off the records that outlive their uploader. */
async function detachPhoto(db, photoUrl) {
  const queryByPhoto = (collectionName, field = 'photoUrl') =>
    db.collection(collectionName).where(field, '==', photoUrl);
  await forEachDocument(queryByPhoto('places'), (place) =>
    updateSummaryPlace(db, { ...place, photoUrl: null }),
  );
  await Promise.all([
    ...['places', 'events', 'sweepstakes'].map((collectionName) =>
      updateDocuments(queryByPhoto(collectionName), { photoUrl: null }),
    ),
    updateDocuments(queryByPhoto('tickets', 'event.photoUrl'), { 'event.photoUrl': null }),
    deleteDocuments(queryByPhoto('ads', 'imageUrl')),
  ]);
}

function deletePhotos({ db, userId }) {
  return forEachDocument(db.collection('photos').where('ownerId', '==', userId), async ({ id }) => {
    await detachPhoto(db, formatPhotoUrl(id));
    await erasePhoto({ db }, { id });
  });
}

export const WORK_DELETION_STEPS = [
  withdrawProducts,
  withdrawCalendars,
  withdrawEvents,
  leaveDoorStaff,
  withdrawDisplays,
  deletePhotos,
];
