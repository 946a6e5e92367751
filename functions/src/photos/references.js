export const PHOTO_SIZE_NAMES = ['thumbnail', 'full'];

/** `{ ownerId, createdAt, expiresAt }`. `expiresAt` is null once a record uses the photo. */
export function getPhotoRef(db, photoId) {
  return db.collection('photos').doc(photoId);
}

/** `{ bytes }`: the WebP file of one size. */
export function getPhotoFileRef(db, photoId, sizeName) {
  return getPhotoRef(db, photoId).collection('photoFiles').doc(sizeName);
}
