import { getPhotoFileRef, PHOTO_SIZE_NAMES } from './references.js';
import { getDocument } from '../core/documents.js';

const PHOTO_PATH = new RegExp(`/(?<photoId>[0-9a-f]{32})/(?<sizeName>${PHOTO_SIZE_NAMES.join('|')})$`);

/** Serves `GET /{photoId}/{sizeName}`. The 128-bit id is the access control, and a file never changes. */
export async function sendPhotoResponse(db, request, response) {
  const match = PHOTO_PATH.exec(request.path);
  const file =
    match && (await getDocument(db, getPhotoFileRef(db, match.groups.photoId, match.groups.sizeName)));
  if (!file) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': 'image/webp',
      'Cache-Control': 'private, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
    })
    .send(file.bytes);
}
