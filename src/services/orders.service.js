import { OPEN_ORDER_STATUSES } from '@rambla/domain';
import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';
import { defineAction } from './actions.js';
import { awaitRequest, getDocument, watchDocument, watchDocuments } from './documents.js';

export const createOrder = defineAction('market', 'createOrder');
export const cancelOrder = defineAction('market', 'cancelOrder');
export const startPreparing = defineAction('market', 'startPreparing');
export const setReceivedQty = defineAction('market', 'setReceivedQty');
export const refundOrder = defineAction('market', 'refundOrder');

export function watchOrder({ db }, { orderId }, observer) {
  return watchDocument(doc(db, 'orders', orderId), observer);
}

export function watchBuyerOrders({ db }, { userId, rowLimit }, observer) {
  return watchDocuments(
    query(
      collection(db, 'orders'),
      where('buyerId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(rowLimit),
    ),
    observer,
  );
}

export function watchSellerOrders({ db }, { userId, statuses, direction, rowLimit }, observer) {
  const orders = query(
    collection(db, 'orders'),
    where('sellerId', '==', userId),
    where('status', 'in', statuses),
    orderBy('paidAt', direction),
    limit(rowLimit),
  );
  return watchDocuments(orders, observer);
}

/** Returns the number of uncancelled orders paid to `userId` in `currency` from `startTime` on, and their total less refunds. */
export async function getSalesTotal({ db }, { userId, currency, startTime }) {
  const orders = query(
    collection(db, 'orders'),
    where('sellerId', '==', userId),
    where('currency', '==', currency),
    where('status', 'in', [...OPEN_ORDER_STATUSES, 'received']),
    where('paidAt', '>=', new Date(startTime)),
  );
  const snapshot = await awaitRequest(
    getAggregateFromServer(orders, { orderCount: count(), totalCents: sum('sellerCents') }),
  );
  return snapshot.data();
}

export function getDestination({ db }, { orderId }) {
  return getDocument(doc(db, 'orders', orderId, 'private', 'destination'));
}

export function getHandover({ db }, { orderId }) {
  return getDocument(doc(db, 'orders', orderId, 'private', 'handover'));
}
