import { formatMoney } from '@rambla/domain';
import {
  addOrderNotification,
  refundOutstandingUnits,
  returnOutstandingStock,
  writeOrder,
} from './orderWrites.js';
import { getDestinationRef, getHandoverRef, getOrderRef } from './references.js';
import { listReservationRefs, reserveOrder } from './reserveOrder.js';
import { addMail } from '../mail/outbox.js';
import { runPurchase } from '../payments/purchaseFlow.js';

function buildReceipt({ buyerId, number, items, feeCents, totalCents, currency }) {
  const lines = items.map(
    ({ qty, title, unitCents }) => `${qty} × ${title}: ${formatMoney(qty * unitCents, currency)}`,
  );
  const feeLines = feeCents > 0 ? [`Courier fee: ${formatMoney(feeCents, currency)}`] : [];
  return {
    recipientId: buyerId,
    subject: `Your receipt for order ${number}`,
    paragraphs: [
      [...lines, ...feeLines].join('\n'),
      `Total: ${formatMoney(totalCents, currency)}`,
      'Follow it in Rambla, under Wallet.',
    ],
  };
}

export const orderPurchase = {
  name: 'order',
  getLockKey: ({ placeId }) => placeId,
  listReservationRefs,
  reserveInventory: reserveOrder,
  listSettlementRefs: (db, { purchaseId }) => [getOrderRef(db, purchaseId)],

  confirmPurchase(context, transaction, { payment, records: [order] }) {
    // The buyer cancelled while the outcome was unknown.
    if (order.status === 'cancelled') {
      refundOutstandingUnits(context, transaction, { order, payment });
      return;
    }
    writeOrder(context, transaction, order, { status: 'paid', paidAt: context.now });
    addOrderNotification(context, transaction, { order, recipientId: order.sellerId, type: 'order_placed' });
    addMail(context, transaction, buildReceipt(order));
  },

  releaseInventory({ db }, transaction, { records: [order] }) {
    returnOutstandingStock(db, transaction, order);
    [getOrderRef, getDestinationRef, getHandoverRef].forEach((getRef) =>
      transaction.delete(getRef(db, order.id)),
    );
  },
};

export function createOrder(context, input) {
  return runPurchase(context, orderPurchase, input);
}
