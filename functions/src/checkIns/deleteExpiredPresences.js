import { deleteDocuments } from '../core/documents.js';

export async function deleteExpiredPresences({ db, now }) {
  for (const collectionName of ['presences', 'displayGuests']) {
    await deleteDocuments(db.collection(collectionName).where('expiresAt', '<=', now));
  }
}
