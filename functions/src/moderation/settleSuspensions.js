import { ACTIVE_BOOKING_STATUSES, MINUTE_MS, OPEN_ORDER_STATUSES } from '@rambla/domain';
import { withdrawEvents } from '../account/workDeletionSteps.js';
import { cancelBooking } from '../bookings/bookingChanges.js';
import { countDocuments, updateDocuments } from '../core/documents.js';
import { processDueRecords, processEachRecord } from '../core/jobs.js';
import { refundOrder } from '../market/orderChanges.js';

const SUSPENSIONS = { collectionName: 'suspensions', retryDelayMs: 10 * MINUTE_MS };

export function getSuspensionRef(db, userId) {
  return db.collection(SUSPENSIONS.collectionName).doc(userId);
}

/** A suspended user can no longer serve or refund anyone, so this takes their offers down and refunds their customers. */
export function settleSuspensions(context) {
  return processDueRecords(context, SUSPENSIONS, settleSuspension);
}

const refundOpenOrder = (context, { id }) => refundOrder(context, { orderId: id });
const cancelActiveBooking = (context, { id }) => cancelBooking(context, { bookingId: id });

async function settleSuspension(jobContext, { id: userId }) {
  const context = { ...jobContext, userId };
  const { db } = context;
  const queryOwn = (collectionName, userField) =>
    db.collection(collectionName).where(userField, '==', userId);
  const ordersQuery = queryOwn('orders', 'sellerId').where('status', 'in', [
    'pending_payment',
    ...OPEN_ORDER_STATUSES,
  ]);
  const bookingsQuery = queryOwn('bookings', 'providerId').where('status', 'in', [
    'pending_payment',
    ...ACTIVE_BOOKING_STATUSES,
  ]);

  await updateDocuments(queryOwn('products', 'sellerId'), { active: false });
  await updateDocuments(queryOwn('calendars', 'ownerId'), { active: false });
  await withdrawEvents(context);
  await processEachRecord(context, ordersQuery, refundOpenOrder);
  await processEachRecord(context, bookingsQuery, cancelActiveBooking);

  // A purchase that is being paid for or delivered cannot be refunded yet, and is left to the next attempt.
  if ((await countDocuments(ordersQuery)) + (await countDocuments(bookingsQuery)) === 0) {
    await getSuspensionRef(db, userId).delete();
  }
}
