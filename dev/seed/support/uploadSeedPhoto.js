import { readFile } from 'node:fs/promises';

/** Uploads photos/`photoName`.jpg as `user` and returns its URL, or null without a `photoName`. */
export async function uploadSeedPhoto(server, user, photoName) {
  if (!photoName) {
    return null;
  }
  const base64 = await readFile(new URL(`../photos/${photoName}.jpg`, import.meta.url), 'base64');
  const { photoUrl } = await server.runAction(user, 'uploadPhoto', { base64 });
  return photoUrl;
}
