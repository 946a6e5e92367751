import { ACTIVE_BOOKING_STATUSES, canEditPlace, DomainError } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { buildNameFields, listSameNamePlaces } from './placeNames.js';
import { getPlaceRef } from './references.js';
import { getRequiredDocument, updateDocuments } from '../core/documents.js';
import { updateSummaryPlace } from '../heat/regionSummaries.js';
import { replacePhotos } from '../photos/attachments.js';

export async function updatePlace(context, { placeId, name, category, photoUrl }) {
  const { db, userId } = context;
  const placeRef = getPlaceRef(db, placeId);

  const previousPlace = await db.runTransaction(async (transaction) => {
    const place = await getRequiredDocument(transaction, placeRef);
    if (!canEditPlace(place, userId)) {
      throw new DomainError('forbidden');
    }
    const sameNamePlaces = await listSameNamePlaces(db, transaction, { name, point: place });
    if (sameNamePlaces.some(({ id }) => id !== placeId)) {
      throw new DomainError('place_name_taken', { placeName: name });
    }
    await replacePhotos(context, transaction, { previousUrls: [place.photoUrl], nextUrls: [photoUrl] });
    transaction.update(placeRef, { ...buildNameFields(name), category, photoUrl });
    return place;
  });
  await Promise.all([
    updateSummaryPlace(db, { ...previousPlace, name, category, photoUrl }),
    name !== previousPlace.name && copyPlaceName(context, placeId, name),
  ]);
}

/** Renames the place in the current records that store its name. syncEventTickets passes it on to the tickets. */
function copyPlaceName({ db, now }, placeId, placeName) {
  const queryByPlace = (collectionName) => db.collection(collectionName).where('placeId', '==', placeId);

  return Promise.all([
    updateDocuments(queryByPlace('displays'), { placeName }),
    updateDocuments(queryByPlace('bookings').where('status', 'in', ACTIVE_BOOKING_STATUSES), { placeName }),
    updateDocuments(queryByPlace('events').where('endsAt', '>', now), {
      placeName,
      revision: FieldValue.increment(1),
      dueAt: now,
    }),
  ]);
}
