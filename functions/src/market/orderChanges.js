import { canBuyerCancel, canSellerChange, DomainError } from '@rambla/domain';
import { addOrderNotification, refundOutstandingUnits, writeOrder, writeOrderItems } from './orderWrites.js';
import { getOrderRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument } from '../core/documents.js';
import { openDeliveryJob } from '../deliveries/openDeliveryJob.js';
import { getPaymentRef } from '../payments/references.js';
import { runRefundingTransaction } from '../payments/refunds.js';

/** Runs `applyChange(transaction, { order, payment })`, and sends the refund that it returns, if any. */
function changeOrder(context, orderId, applyChange) {
  return runRefundingTransaction(context, async (transaction) => {
    const order = await getRequiredDocument(transaction, getOrderRef(context.db, orderId));
    const payment = await getRequiredDocument(transaction, getPaymentRef(context.db, order.paymentId));
    return applyChange(transaction, { order, payment });
  });
}

function assertSellerCanChange(userId, order) {
  assertOwner(userId, order.sellerId);
  if (!canSellerChange(order)) {
    throw new DomainError('state_changed');
  }
}

export function cancelOrder(context, { orderId }) {
  return changeOrder(context, orderId, (transaction, { order, payment }) => {
    assertOwner(context.userId, order.buyerId);
    if (!canBuyerCancel(order)) {
      throw new DomainError('order_not_cancellable');
    }
    if (order.status === 'pending_payment') {
      // Settling the payment returns the stock, and refunds a charge that succeeds.
      writeOrder(context, transaction, order, { status: 'cancelled' });
      return null;
    }
    addOrderNotification(context, transaction, {
      order,
      recipientId: order.sellerId,
      type: 'order_cancelled',
    });
    return refundOutstandingUnits(context, transaction, { order, payment });
  });
}

export function startPreparing(context, { orderId }) {
  return context.db.runTransaction(async (transaction) => {
    const order = await getRequiredDocument(transaction, getOrderRef(context.db, orderId));
    assertSellerCanChange(context.userId, order);
    if (order.preparingAt) {
      return;
    }
    if (order.delivery === 'courier') {
      await openDeliveryJob(context, transaction, order);
    }
    writeOrder(context, transaction, order, {
      status: order.status === 'paid' ? 'preparing' : order.status,
      preparingAt: context.now,
    });
    addOrderNotification(context, transaction, {
      order,
      recipientId: order.buyerId,
      type: 'order_preparing',
    });
  });
}

/** Sets, not adds, the received units of the given items, so a repeated request changes nothing. */
export function setReceivedQty(context, { orderId, lines }) {
  return changeOrder(context, orderId, (transaction, { order, payment }) => {
    assertSellerCanChange(context.userId, order);
    const isValidLine = ({ productId, receivedQty }) =>
      order.items.some((item) => item.productId === productId && receivedQty <= item.qty);
    if (!lines.every(isValidLine)) {
      throw new DomainError('received_qty_invalid');
    }
    const items = order.items.map((item) => ({
      ...item,
      ...lines.find(({ productId }) => productId === item.productId),
    }));
    return writeOrderItems(context, transaction, { order, payment, items });
  });
}

export function refundOrder(context, { orderId }) {
  return changeOrder(context, orderId, (transaction, { order, payment }) => {
    assertSellerCanChange(context.userId, order);
    addOrderNotification(context, transaction, { order, recipientId: order.buyerId, type: 'order_refunded' });
    return refundOutstandingUnits(context, transaction, { order, payment });
  });
}
