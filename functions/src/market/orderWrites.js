import { deriveOrderStatus, getOutstandingQty, OPEN_ORDER_STATUSES } from '@rambla/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { FieldValue } from 'firebase-admin/firestore';
import { getDeliveryRef, getDestinationRef, getOrderRef, getProductRef } from './references.js';
import { writeOrderProgress } from '../displays/orderProgress.js';
import { addNotification } from '../notifications/addNotification.js';
import { recordRefund } from '../payments/refunds.js';

/** Applies `changes` to `order`, with the fields that derive from them. */
export function writeOrder(context, transaction, order, changes) {
  const { db } = context;
  const { items, status } = { ...order, ...changes };
  const sellerCents = sumBy(items, ({ qty, refundedQty, unitCents }) => (qty - refundedQty) * unitCents);
  transaction.update(getOrderRef(db, order.id), { ...changes, sellerCents });
  writeOrderProgress(context, transaction, { ...order, ...changes });

  // The buyer's address is kept only while someone needs it.
  if (order.delivery === 'courier' && !OPEN_ORDER_STATUSES.includes(status)) {
    transaction.delete(getDestinationRef(db, order.id));
  }
}

/** Sets the state of an order's delivery, in the couriers' document and in the order. */
export function writeDeliveryState(
  { db, now },
  transaction,
  orderId,
  { status, courierId, failureReason = null },
) {
  transaction.update(getDeliveryRef(db, orderId), { status, courierId, failureReason, updatedAt: now });
  transaction.update(getOrderRef(db, orderId), { deliveryStatus: status, courierId, failureReason });
}

export function addOrderNotification(context, transaction, { order, recipientId, type }) {
  addNotification(context, transaction, {
    recipientId,
    type,
    values: { orderId: order.id, orderNumber: order.number },
  });
}

export function returnOutstandingStock(db, transaction, order) {
  for (const item of order.items) {
    transaction.update(getProductRef(db, item.productId), {
      stock: FieldValue.increment(getOutstandingQty(item)),
    });
  }
}

/**
 * Replaces the items of `order`, and returns the refund that this causes, or null. An order that finishes
 * without being delivered ends its courier job and refunds the fee.
 */
export function writeOrderItems(context, transaction, { order, payment, items }) {
  const status = deriveOrderStatus(order, items);
  const isFinished = !OPEN_ORDER_STATUSES.includes(status);
  const itemsCents = sumBy(items, ({ refundedQty, unitCents }) => refundedQty * unitCents);
  const feeCents = isFinished ? order.feeCents : 0;

  writeOrder(context, transaction, order, {
    items,
    status,
    refundedCents: itemsCents + feeCents,
    itemsChangedAt: context.now,
  });
  if (isFinished && order.deliveryStatus) {
    writeDeliveryState(context, transaction, order.id, { status: 'failed', courierId: order.courierId });
  }
  if (isFinished && order.deliveryStatus === 'accepted') {
    addOrderNotification(context, transaction, {
      order,
      recipientId: order.courierId,
      type: 'delivery_withdrawn',
    });
  }

  const payees = [
    { role: 'seller', userId: order.sellerId, amountCents: itemsCents },
    { role: 'courier', userId: null, amountCents: feeCents },
  ];
  const refundedPath = status === 'cancelled' ? getOrderRef(context.db, order.id).path : null;
  return recordRefund(context, transaction, {
    payment,
    payees: payees.filter(({ amountCents }) => amountCents > 0),
    refundedPath,
  });
}

/** Finishes `order` by refunding every unit that is not received. Those units go back into stock. */
export function refundOutstandingUnits(context, transaction, { order, payment }) {
  returnOutstandingStock(context.db, transaction, order);
  const items = order.items.map((item) => ({ ...item, refundedQty: item.qty - item.receivedQty }));
  return writeOrderItems(context, transaction, { order, payment, items });
}
