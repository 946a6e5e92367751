import { z } from 'zod';

export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 25;
/** The longest side of a stored photo. The phone scales down to it before uploading. */
export const FULL_PHOTO_SIDE_PIXELS = 1440;

const PHOTO_URL_PREFIX = '/servePhoto/';

/** A photo URL is relative to the functions origin; `/thumbnail` or `/full` is appended to fetch it. */
export const photoUrlSchema = z.string().regex(new RegExp(`^${PHOTO_URL_PREFIX}[0-9a-f]{32}$`));

export function createPhotoUrlsSchema(maxCount) {
  return z
    .array(photoUrlSchema)
    .max(maxCount, `Add at most ${maxCount} photos.`)
    .overwrite((photoUrls) => [...new Set(photoUrls)]);
}

export const uploadPhotoSchema = z.object({ base64: z.string().min(1) });

export function formatPhotoUrl(photoId) {
  return PHOTO_URL_PREFIX + photoId;
}

export function parsePhotoId(photoUrl) {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}
