import { canEditPlace, DomainError } from '@rambla/domain';
import { copyPlaceName } from './copyPlaceName.js';
import { buildNameFields, listSameNamePlaces } from './placeNames.js';
import { getPlaceRef } from './references.js';
import { getRequiredDocument } from '../core/documents.js';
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
    copyPlaceName(context, placeId, name),
  ]);
}
