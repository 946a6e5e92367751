import { DomainError, parsePhotoId } from '@rambla/domain';
import { getPhotoFileRef, getPhotoRef, PHOTO_SIZE_NAMES } from './references.js';
import { getDocument } from '../core/documents.js';

/**
 * Changes a record's photos from `previousUrls` to `nextUrls`; null entries are ignored. Each added photo
 * must be an unattached upload of the caller, so a photo belongs to one record. Removed photos are deleted.
 *
 * It reads and then writes: call it after the transaction's last read and before its first write.
 */
export async function replacePhotos({ db, userId, now }, transaction, { previousUrls, nextUrls }) {
  const addedRefs = listPhotoIdsNotIn(nextUrls, previousUrls).map((photoId) => getPhotoRef(db, photoId));
  const addedPhotos = await Promise.all(addedRefs.map((photoRef) => getDocument(transaction, photoRef)));
  const isAttachable = (photo) =>
    photo?.ownerId === userId && photo.expiresAt !== null && photo.expiresAt > now;
  if (!addedPhotos.every(isAttachable)) {
    throw new DomainError('photo_unavailable');
  }

  addedRefs.forEach((photoRef) => transaction.update(photoRef, { expiresAt: null }));
  listPhotoIdsNotIn(previousUrls, nextUrls).forEach((photoId) => deletePhoto(db, transaction, photoId));
}

/** Adds the deletion of a photo and its files to `writer`, a Transaction or WriteBatch. */
export function deletePhoto(db, writer, photoId) {
  writer.delete(getPhotoRef(db, photoId));
  PHOTO_SIZE_NAMES.forEach((sizeName) => writer.delete(getPhotoFileRef(db, photoId, sizeName)));
}

function listPhotoIdsNotIn(photoUrls, excludedUrls) {
  return photoUrls.filter((photoUrl) => photoUrl && !excludedUrls.includes(photoUrl)).map(parsePhotoId);
}
