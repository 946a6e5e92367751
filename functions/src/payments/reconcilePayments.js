import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rambla/domain';
import { keyBy } from 'es-toolkit/array/keyBy';
import { settlePayment } from './purchaseFlow.js';
import { getPaymentRef } from './references.js';
import { recordRefund, runRefundingTransaction } from './refunds.js';
import { bookingPurchase } from '../bookings/bookingPurchase.js';
import { getRequiredDocument } from '../core/documents.js';
import { processDueRecords } from '../core/jobs.js';
import { ticketPurchase } from '../events/ticketPurchase.js';
import { orderPurchase } from '../market/orderPurchase.js';
import { addNotification } from '../notifications/addNotification.js';

const PURCHASE_KINDS = keyBy([orderPurchase, bookingPurchase, ticketPurchase], (kind) => kind.name);

const CHARGE_TIMEOUT_MS = 10 * MINUTE_MS;
const LATE_CHARGE_WINDOW_MS = DAY_MS;
const LATE_CHARGE_INTERVAL_MS = 10 * MINUTE_MS;

/** Settles the payments whose outcome the request did not learn. */
export function reconcilePayments(context) {
  return processDueRecords(
    context,
    { collectionName: 'payments', retryDelayMs: MINUTE_MS / 2 },
    reconcilePayment,
  );
}

async function getChargeStatus({ paymentGateway }, payment) {
  if (payment.amountCents === 0) {
    return 'succeeded';
  }
  const charge = await paymentGateway.getCharge({ idempotencyKey: payment.id });
  return charge?.status ?? 'pending';
}

async function reconcilePayment(context, payment) {
  const { db, now } = context;
  const status = await getChargeStatus(context, payment);
  const ageMs = now - payment.createdAt;
  const nextCheckAt = addMilliseconds(now, LATE_CHARGE_INTERVAL_MS);

  if (payment.status === 'pending') {
    if (status !== 'pending') {
      await settleAndNotify(context, payment, { status });
    } else if (ageMs >= CHARGE_TIMEOUT_MS) {
      await settleAndNotify(context, payment, { status: 'declined', dueAt: nextCheckAt });
    }
    return;
  }

  // The payment has timed out and its inventory is released, so a charge that arrives now is refunded.
  if (status === 'succeeded') {
    await refundLateCharge(context, payment.id);
  }
  const isStillUnknown = status === 'pending' && ageMs < LATE_CHARGE_WINDOW_MS;
  await getPaymentRef(db, payment.id).update({ dueAt: isStillUnknown ? nextCheckAt : null });
}

/** The buyer may have left the checkout by now, and a declined purchase leaves no record that they would see. */
async function settleAndNotify(context, payment, outcome) {
  const { kind, userId, amountCents, currency } = payment;
  if ((await settlePayment(context, PURCHASE_KINDS[kind], payment, outcome)) === 'declined') {
    const batch = context.db.batch();
    addNotification(context, batch, {
      recipientId: userId,
      type: 'payment_declined',
      values: { amountCents, currency },
    });
    await batch.commit();
  }
}

function refundLateCharge(context, paymentId) {
  return runRefundingTransaction(context, async (transaction) => {
    const payment = await getRequiredDocument(transaction, getPaymentRef(context.db, paymentId));
    return payment.refundedCents === 0
      ? recordRefund(context, transaction, { payment, payees: payment.payees })
      : null;
  });
}
