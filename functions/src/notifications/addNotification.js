import { addMilliseconds, DAY_MS, NOTIFICATION_CATEGORIES } from '@rambla/domain';
import { getUserRef } from '../account/references.js';

const NOTIFICATION_TTL_MS = 60 * DAY_MS;

/**
 * Adds a notification for `recipientId` to `writer`, a Transaction or WriteBatch, so that it commits with its
 * cause. The app builds the sentence from `type`, `values` and the current name of `actorId`, and lists only
 * the categories that the recipient has switched on.
 */
export function addNotification({ db, now }, writer, { recipientId, type, actorId = null, values }) {
  writer.create(getUserRef(db, recipientId).collection('notifications').doc(), {
    type,
    category: NOTIFICATION_CATEGORIES[type],
    actorId,
    values,
    createdAt: now,
    expiresAt: addMilliseconds(now, NOTIFICATION_TTL_MS),
  });
}
