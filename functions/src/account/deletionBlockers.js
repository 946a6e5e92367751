import { ACTIVE_BOOKING_STATUSES, OPEN_ORDER_STATUSES } from '@rambla/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { listDocuments } from '../core/documents.js';
import { getFutureEventsQuery, getTicketTypesRef } from '../events/references.js';

const BLOCKER_LIMIT = 20;

async function listEventsWithSales(context) {
  const { db } = context;
  const futureEvents = await listDocuments(getFutureEventsQuery(context));
  const activeEvents = futureEvents.filter(({ isCancelled }) => !isCancelled);
  const soldTypes = await Promise.all(
    activeEvents.map(({ id }) => listDocuments(getTicketTypesRef(db, id).where('sold', '>', 0).limit(1))),
  );
  return activeEvents.filter((_event, index) => soldTypes[index].length > 0);
}

/** Returns the `{ kind, id, name }` of each record that the caller must settle before deleting their account. */
export async function listDeletionBlockers(context) {
  const { db, userId } = context;
  const listOwn = (collectionName, userField, statuses) =>
    listDocuments(
      db
        .collection(collectionName)
        .where(userField, '==', userId)
        .where('status', 'in', statuses)
        .limit(BLOCKER_LIMIT),
    );

  const [soldOrders, boughtOrders, deliveries, bookings, chests, sweepstakes, events] = await Promise.all([
    listOwn('orders', 'sellerId', ['pending_payment', ...OPEN_ORDER_STATUSES]),
    listOwn('orders', 'buyerId', ['pending_payment', ...OPEN_ORDER_STATUSES]),
    listOwn('deliveries', 'courierId', ['accepted', 'picked_up']),
    listOwn('bookings', 'providerId', ['pending_payment', ...ACTIVE_BOOKING_STATUSES]),
    listOwn('chests', 'creatorId', ['scheduled', 'open']),
    listOwn('sweepstakes', 'creatorId', ['open', 'closed']),
    listEventsWithSales(context),
  ]);
  const blockers = [
    ...deliveries.map(({ orderId, orderNumber }) => ({
      kind: 'delivery',
      id: orderId,
      name: `Order ${orderNumber}`,
    })),
    ...[...soldOrders, ...boughtOrders].map(({ id, number, sellerId }) => ({
      kind: sellerId === userId ? 'order' : 'purchase',
      id,
      name: `Order ${number}`,
    })),
    ...bookings.map(({ id, title }) => ({ kind: 'booking', id, name: title })),
    ...chests.map(({ id, prize }) => ({ kind: 'chest', id, name: prize })),
    ...sweepstakes.map(({ id, prize }) => ({ kind: 'sweepstake', id, name: prize })),
    ...events.map(({ id, title }) => ({ kind: 'event', id, name: title })),
  ];
  // A user can be the seller, buyer and courier of one order. Its delivery must be settled first.
  return uniqBy(blockers, ({ id }) => id);
}
