import { erasePhoto } from './attachments.js';
import { processEachRecord } from '../core/jobs.js';

export function deleteExpiredUploads(context) {
  const { db, now } = context;
  return processEachRecord(context, db.collection('photos').where('expiresAt', '<=', now), erasePhoto);
}
