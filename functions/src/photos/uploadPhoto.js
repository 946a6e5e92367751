import { addMilliseconds, DAY_MS, formatPhotoUrl } from '@rambla/domain';
import { randomBytes } from 'node:crypto';
import { encodePhoto } from './encodePhoto.js';
import { getPhotoFileRef, getPhotoRef, PHOTO_SIZE_NAMES } from './references.js';

const UNATTACHED_UPLOAD_TTL_MS = DAY_MS;

/** Stores a photo under an unguessable id. It expires unless an action attaches it to a record. */
export async function uploadPhoto({ db, userId, now }, { base64 }) {
  const bytesBySize = await encodePhoto(Buffer.from(base64, 'base64'));
  const photoId = randomBytes(16).toString('hex');

  const batch = db.batch();
  batch.create(getPhotoRef(db, photoId), {
    ownerId: userId,
    createdAt: now,
    expiresAt: addMilliseconds(now, UNATTACHED_UPLOAD_TTL_MS),
  });
  for (const sizeName of PHOTO_SIZE_NAMES) {
    batch.create(getPhotoFileRef(db, photoId, sizeName), { bytes: bytesBySize[sizeName] });
  }
  await batch.commit();

  return { photoUrl: formatPhotoUrl(photoId) };
}
