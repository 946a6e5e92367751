import { deleteDocuments } from '../core/documents.js';

export function deleteExpiredPresences({ db, now }) {
  return deleteDocuments(db.collection('presences').where('expiresAt', '<=', now));
}
