import { DomainError, SECOND_MS } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { computeHmac } from './crypto.js';
import { getDocument } from './documents.js';

/**
 * Counts one request for `key` and throws `rate_limited` past `maxCount` in the fixed window of `windowMs`.
 *
 * The counter is incremented and then read, without a transaction: simultaneous requests do not wait
 * for each other, and can only overestimate the count. A TTL policy on `expiresAt` deletes old counters.
 */
export async function enforceRateLimit({ db, now, hmacSecret }, key, { maxCount, windowMs }) {
  const windowIndex = Math.floor(now / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  const counterRef = db.collection('rateLimits').doc(computeHmac(hmacSecret, `${key}:${windowIndex}`));

  await counterRef.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const { count } = await getDocument(db, counterRef);
  if (count > maxCount) {
    throw new DomainError('rate_limited', { retryAfterSeconds: Math.ceil((expiresAt - now) / SECOND_MS) });
  }
}
