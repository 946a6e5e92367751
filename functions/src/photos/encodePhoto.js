import {
  DomainError,
  FULL_PHOTO_SIDE_PIXELS,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '@rambla/domain';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const WEBP_QUALITY = 78;
const DOWNSCALE_FACTOR = 0.8;

const THUMBNAIL_LIMITS = { maxSidePixels: 640, maxByteCount: 40_000 };
// A Firestore document holds at most 1 MiB.
const FULL_LIMITS = { maxSidePixels: FULL_PHOTO_SIDE_PIXELS, maxByteCount: 700_000 };

/** Returns `{ thumbnail, full }`: `imageBytes` re-encoded as upright WebP files without metadata. */
export async function encodePhoto(imageBytes) {
  if (imageBytes.length > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new DomainError('photo_too_large', { maxMegabytes: MAX_PHOTO_MEGABYTES });
  }
  const { default: sharp } = await import('sharp');

  try {
    // metadata() reads only the header, so the pixel limit is checked before anything is decoded.
    const image = sharp(imageBytes, { autoOrient: true, limitInputPixels: false });
    assertSupportedImage(await image.metadata());
    const [thumbnail, full] = await Promise.all([
      encodeWithinLimits(image, THUMBNAIL_LIMITS),
      encodeWithinLimits(image, FULL_LIMITS),
    ]);
    return { thumbnail, full };
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('photo_unreadable');
  }
}

function assertSupportedImage({ format, width, height }) {
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new DomainError('photo_unreadable');
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new DomainError('photo_too_many_pixels', { maxMegapixels: MAX_PHOTO_MEGAPIXELS });
  }
}

async function encodeWithinLimits(image, { maxSidePixels, maxByteCount }) {
  const bytes = await image
    .clone()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY, effort: 2 })
    .toBuffer();
  if (bytes.length <= maxByteCount) {
    return bytes;
  }
  return encodeWithinLimits(image, {
    maxSidePixels: Math.floor(maxSidePixels * DOWNSCALE_FACTOR),
    maxByteCount,
  });
}
