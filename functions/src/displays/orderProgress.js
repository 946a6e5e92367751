import { addMilliseconds, countOrderUnits, HOUR_MS, MINUTE_MS } from '@rambla/domain';

const OPEN_ORDER_TTL_MS = 12 * HOUR_MS;
const RECEIVED_ORDER_TTL_MS = 5 * MINUTE_MS;

/** Writes what a display shows of `order`: its number and unit counts, and nothing about who or what. */
export function writeOrderProgress(
  { db, now },
  transaction,
  { id, placeId, number, status, items, createdAt },
) {
  const progressRef = db.collection('orderProgress').doc(id);
  if (status === 'cancelled') {
    transaction.delete(progressRef);
    return;
  }
  const { receivedQty, outstandingQty } = countOrderUnits(items);
  const expiresAt = addMilliseconds(now, status === 'received' ? RECEIVED_ORDER_TTL_MS : OPEN_ORDER_TTL_MS);
  transaction.set(progressRef, {
    placeId,
    number,
    receivedQty,
    totalQty: receivedQty + outstandingQty,
    createdAt,
    expiresAt,
  });
}
