import { DomainError, SECOND_MS } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { computeHmac } from './crypto.js';
import { getDocument } from './documents.js';

/**
 * Counts one request for `key` in a fixed window of `windowMs`. Returns the window's end past `maxCount`, else null.
 *
 * The counter is incremented and then read, without a transaction: simultaneous requests do not wait
 * for each other, and can only overestimate the count. A TTL policy on `expiresAt` deletes old counters.
 */
export async function countRequest({ db, now, hmacSecret }, key, { maxCount, windowMs }) {
  const windowIndex = Math.floor(now / windowMs);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  const counterRef = db.collection('rateLimits').doc(computeHmac(hmacSecret, `${key}:${windowIndex}`));

  await counterRef.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const { count } = await getDocument(db, counterRef);
  return count > maxCount ? expiresAt : null;
}

/** Counts one request for `key`, and throws `rate_limited` if it exceeds `rateLimit`. */
export async function enforceRateLimit(context, key, rateLimit) {
  const retryAt = await countRequest(context, key, rateLimit);
  if (retryAt) {
    throw new DomainError('rate_limited', {
      retryAfterSeconds: Math.ceil((retryAt - context.now) / SECOND_MS),
    });
  }
}
