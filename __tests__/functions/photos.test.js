import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { deleteExpiredUploads } from '../../functions/src/photos/deleteExpiredUploads.js';
import { buildProfileInput, createUser } from '../support/factories/account.js';
import { createImage, readPhotoBytes, uploadPhoto } from '../support/factories/photos.js';
import { createPlace } from '../support/factories/places.js';
import { buildContext, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let user;

beforeEach(async () => {
  user = await createUser();
});

function setProfilePhoto(photoUrl) {
  return runAction(user, 'updateProfile', buildProfileInput({ photoUrl }));
}

describe('a 64 x 48 photo with GPS tags and a rotation tag', () => {
  async function readStoredMetadata(sizeName) {
    const imageBytes = await createImage({ width: 64, height: 48 })
      .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    return sharp(await readPhotoBytes(await uploadPhoto(user, imageBytes), sizeName)).metadata();
  }

  test.each(['thumbnail', 'full'])('is stored upright as %s', async (sizeName) => {
    expect(await readStoredMetadata(sizeName)).toMatchObject({ width: 48, height: 64 });
  });

  test.each(['thumbnail', 'full'])('is stored without EXIF as %s', async (sizeName) => {
    expect(await readStoredMetadata(sizeName)).not.toHaveProperty('exif');
  });
});

describe('limits', () => {
  test.each([
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('a %s file is refused', async (_format, content) => {
    await expect(uploadPhoto(user, Buffer.from(content))).rejects.toMatchObject({ code: 'photo_unreadable' });
  });

  test('a file over 5 MB is refused', async () => {
    await expect(uploadPhoto(user, Buffer.alloc(5_000_001))).rejects.toMatchObject({
      code: 'photo_too_large',
    });
  });

  test('an image over 25 megapixels is refused', async () => {
    const imageBytes = await createImage({ width: 5001, height: 5000 }).jpeg().toBuffer();

    await expect(uploadPhoto(user, imageBytes)).rejects.toMatchObject({ code: 'photo_too_many_pixels' });
  });

  test('the thumbnail of incompressible noise stays within 40 KB', async () => {
    const raw = { width: 400, height: 400, channels: 3 };
    const photoUrl = await uploadPhoto(
      user,
      await sharp(randomBytes(400 * 400 * 3), { raw })
        .png()
        .toBuffer(),
    );

    expect((await readPhotoBytes(photoUrl, 'thumbnail')).length).toBeLessThanOrEqual(40_000);
  });
});

describe('attaching', () => {
  test("another user's upload is refused", async () => {
    const photoUrl = await uploadPhoto(await createUser());

    await expect(setProfilePhoto(photoUrl)).rejects.toMatchObject({ code: 'photo_unavailable' });
  });

  test('a photo that another record uses is refused', async () => {
    const photoUrl = await uploadPhoto(user);
    await createPlace({ creator: user, photoUrl });

    await expect(setProfilePhoto(photoUrl)).rejects.toMatchObject({ code: 'photo_unavailable' });
  });

  test('a replaced photo is deleted', async () => {
    const firstUrl = await uploadPhoto(user);
    await setProfilePhoto(firstUrl);

    await setProfilePhoto(await uploadPhoto(user));

    expect(await readPhotoBytes(firstUrl)).toBeNull();
  });

  test('an unattached upload is deleted after a day', async () => {
    const photoUrl = await uploadPhoto(user);

    await deleteExpiredUploads(buildContext({ now: getTimeInHours(24) }));

    expect(await readPhotoBytes(photoUrl)).toBeNull();
  });

  test('an attached photo does not expire', async () => {
    const photoUrl = await uploadPhoto(user);
    await setProfilePhoto(photoUrl);

    await deleteExpiredUploads(buildContext({ now: getTimeInHours(24) }));

    expect(await readPhotoBytes(photoUrl)).not.toBeNull();
  });
});
