import { DomainError, hasBlockBetween, HOUR_MS, OPEN_ORDER_STATUSES } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getAccountRef } from '../account/references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getDocuments, getRequiredDocument, getRequiredDocuments } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimits.js';
import { addOrderNotification, writeDeliveryState, writeOrder } from '../market/orderWrites.js';
import { getDeliveryRef, getHandoverRef, getOrderRef } from '../market/references.js';
import { getPaymentRef } from '../payments/references.js';

const HANDOVER_ATTEMPT_LIMIT = { maxCount: 5, windowMs: HOUR_MS };

/** Runs `applyStep(transaction, order)` if the caller is the order's `callerField` and its job is in `expectedStatus`. */
async function runDeliveryStep({ db, userId }, { orderId, callerField, expectedStatus }, applyStep) {
  await db.runTransaction(async (transaction) => {
    const order = await getRequiredDocument(transaction, getOrderRef(db, orderId));
    assertOwner(userId, order[callerField]);
    if (order.deliveryStatus !== expectedStatus || !OPEN_ORDER_STATUSES.includes(order.status)) {
      throw new DomainError('state_changed');
    }
    await applyStep(transaction, order);
  });
}

/** Accepting reveals the buyer's address, so a block between the two closes the job to the courier. */
export async function acceptDelivery(context, { orderId }) {
  const { db, userId } = context;

  await db.runTransaction(async (transaction) => {
    const [account, order] = await getRequiredDocuments(transaction, [
      getAccountRef(db, userId),
      getOrderRef(db, orderId),
    ]);
    if (order.deliveryStatus !== 'open' || hasBlockBetween(account, order.buyerId)) {
      throw new DomainError('delivery_not_open');
    }
    writeDeliveryState(context, transaction, orderId, { status: 'accepted', courierId: userId });
  });
}

export function releaseDelivery(context, { orderId }) {
  return runDeliveryStep(
    context,
    { orderId, callerField: 'courierId', expectedStatus: 'accepted' },
    (transaction) => {
      writeDeliveryState(context, transaction, orderId, { status: 'open', courierId: null });
    },
  );
}

export function pickUpDelivery(context, { orderId }) {
  return runDeliveryStep(
    context,
    { orderId, callerField: 'courierId', expectedStatus: 'accepted' },
    (transaction, order) => {
      writeDeliveryState(context, transaction, orderId, { status: 'picked_up', courierId: order.courierId });
      addOrderNotification(context, transaction, {
        order,
        recipientId: order.buyerId,
        type: 'order_picked_up',
      });
    },
  );
}

export function failDelivery(context, { orderId, reason }) {
  return runDeliveryStep(
    context,
    { orderId, callerField: 'courierId', expectedStatus: 'picked_up' },
    (transaction, order) => {
      writeDeliveryState(context, transaction, orderId, {
        status: 'failed',
        courierId: order.courierId,
        failureReason: reason,
      });
      for (const recipientId of [order.buyerId, order.sellerId]) {
        addOrderNotification(context, transaction, { order, recipientId, type: 'delivery_failed' });
      }
    },
  );
}

export function reopenDelivery(context, { orderId }) {
  return runDeliveryStep(
    context,
    { orderId, callerField: 'sellerId', expectedStatus: 'failed' },
    async (transaction) => {
      const deliveryRef = getDeliveryRef(context.db, orderId);
      // A copy keeps the failed attempt in its courier's history.
      const { id, ...failedAttempt } = await getRequiredDocument(transaction, deliveryRef);
      transaction.create(deliveryRef.parent.doc(), failedAttempt);
      writeDeliveryState(context, transaction, orderId, { status: 'open', courierId: null });
    },
  );
}

/** Marks every unit received and credits the fee to the courier, if `handoverCode` is the buyer's. */
export async function completeDelivery(context, { orderId, handoverCode }) {
  const { db, userId, now } = context;
  await enforceRateLimit(context, `handover:${orderId}:${userId}`, HANDOVER_ATTEMPT_LIMIT);

  await runDeliveryStep(
    context,
    { orderId, callerField: 'courierId', expectedStatus: 'picked_up' },
    async (transaction, order) => {
      const paymentRef = getPaymentRef(db, order.paymentId);
      const [handover, { payees }] = await getDocuments(transaction, [
        getHandoverRef(db, orderId),
        paymentRef,
      ]);
      if (handover.code !== handoverCode) {
        throw new DomainError('handover_code_incorrect');
      }
      const items = order.items.map((item) => ({ ...item, receivedQty: item.qty }));
      writeOrder(context, transaction, order, { items, status: 'received', itemsChangedAt: now });
      writeDeliveryState(context, transaction, orderId, { status: 'delivered', courierId: userId });
      transaction.update(paymentRef, {
        payees: payees.map((payee) => (payee.role === 'courier' ? { ...payee, userId } : payee)),
      });
      transaction.update(getAccountRef(db, userId), {
        [`earnedFeeCents.${order.currency}`]: FieldValue.increment(order.feeCents),
      });
    },
  );
}
