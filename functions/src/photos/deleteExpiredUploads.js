import { deletePhoto } from './attachments.js';
import { writeInBatches } from '../core/documents.js';

export function deleteExpiredUploads({ db, now }) {
  const expiredUploads = db.collection('photos').where('expiresAt', '<=', now);
  return writeInBatches(expiredUploads, (batch, snapshot) => deletePhoto(db, batch, snapshot.id));
}
