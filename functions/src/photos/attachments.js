import { DomainError, parsePhotoId } from '@rambla/domain';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { getPhotoFileRef, getPhotoRef, PHOTO_SIZE_NAMES } from './references.js';
import { getDocument } from '../core/documents.js';

export function getPhoto(db, reader, photoUrl) {
  return getDocument(reader, getPhotoRef(db, parsePhotoId(photoUrl)));
}

/** Only an unattached upload of `userId` can be attached, so a photo belongs to one record. */
export function isPhotoAttachable(photo, userId, now) {
  return photo?.ownerId === userId && photo.expiresAt !== null && photo.expiresAt > now;
}

export function attachPhoto(db, transaction, photoUrl) {
  transaction.update(getPhotoRef(db, parsePhotoId(photoUrl)), { expiresAt: null });
}

/** Adds the deletion of a photo and its files to `writer`, a Transaction or WriteBatch. */
export function deletePhoto(db, writer, photoId) {
  writer.delete(getPhotoRef(db, photoId));
  PHOTO_SIZE_NAMES.forEach((sizeName) => writer.delete(getPhotoFileRef(db, photoId, sizeName)));
}

/**
 * Changes a record's photos from `previousUrls` to `nextUrls`; null entries are ignored. Added photos must be
 * attachable by the caller, and removed photos are deleted.
 *
 * It reads and then writes: call it after the transaction's last read and before its first write.
 */
export async function replacePhotos({ db, userId, now }, transaction, { previousUrls, nextUrls }) {
  const addedUrls = compact(difference(nextUrls, previousUrls));
  const removedUrls = compact(difference(previousUrls, nextUrls));
  const addedPhotos = await Promise.all(addedUrls.map((photoUrl) => getPhoto(db, transaction, photoUrl)));
  if (!addedPhotos.every((photo) => isPhotoAttachable(photo, userId, now))) {
    throw new DomainError('photo_unavailable');
  }

  addedUrls.forEach((photoUrl) => attachPhoto(db, transaction, photoUrl));
  removedUrls.forEach((photoUrl) => deletePhoto(db, transaction, parsePhotoId(photoUrl)));
}

/** One commit for each photo: deleted documents count towards a commit's limit of 10 MiB. */
export function erasePhoto({ db }, { id }) {
  const batch = db.batch();
  deletePhoto(db, batch, id);
  return batch.commit();
}
