import { parsePhotoId } from '@rambla/domain';
import sharp from 'sharp';
import { readRecord, runAction } from '../server.js';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

/** Uploads `imageBytes`, or a small JPEG, as `user` and returns its photo URL. */
export async function uploadPhoto(user, imageBytes) {
  const bytes = imageBytes ?? (await createImage().jpeg().toBuffer());
  const { photoUrl } = await runAction(user, 'uploadPhoto', { base64: bytes.toString('base64') });
  return photoUrl;
}

/** Returns the stored bytes of one size of a photo, or null. */
export async function readPhotoBytes(photoUrl, sizeName = 'full') {
  const file = await readRecord(`photos/${parsePhotoId(photoUrl)}/photoFiles/${sizeName}`);
  return file?.bytes ?? null;
}
