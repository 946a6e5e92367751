import { DomainError } from '@rambla/domain';
import { getOperatedDisplay, getOperatedPlace } from './operators.js';
import { convertPeriod } from '../core/convertPeriod.js';
import { getDocument, getRequiredDocument } from '../core/documents.js';
import { replacePhotos } from '../photos/attachments.js';

function getAdRef(db, adId) {
  return db.collection('ads').doc(adId);
}

export async function saveAd(context, { adId, photoUrl, ...details }) {
  const { db, now } = context;
  const { placeId } = await getOperatedDisplay(context, details.displayId);
  if (details.endsAt <= now) {
    throw new DomainError('time_in_past');
  }

  await db.runTransaction(async (transaction) => {
    const ad = await getDocument(transaction, getAdRef(db, adId));
    if (ad && ad.displayId !== details.displayId) {
      throw new DomainError('forbidden');
    }
    await replacePhotos(context, transaction, { previousUrls: [ad?.imageUrl], nextUrls: [photoUrl] });
    transaction.set(getAdRef(db, adId), { ...convertPeriod(details), placeId, imageUrl: photoUrl });
  });
}

export async function deleteAd(context, { adId }) {
  const { placeId } = await getRequiredDocument(context.db, getAdRef(context.db, adId));
  await getOperatedPlace(context, placeId);
  await eraseAd(context, adId);
}

export function eraseAd(context, adId) {
  const adRef = getAdRef(context.db, adId);

  return context.db.runTransaction(async (transaction) => {
    const ad = await getDocument(transaction, adRef);
    await replacePhotos(context, transaction, { previousUrls: [ad?.imageUrl], nextUrls: [] });
    transaction.delete(adRef);
  });
}
