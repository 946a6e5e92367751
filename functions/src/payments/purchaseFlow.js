import { addMilliseconds, DomainError, getPaymentId, SECOND_MS } from '@rambla/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getPaymentRef } from './references.js';
import { getDocuments } from '../core/documents.js';
import { runAndLogFailure } from '../core/jobs.js';

// The one payment flow, described in docs/payments.md. A `purchaseKind` supplies:
//
// - `name` and `getLockKey(input)`.
// - `reserveInventory(context, transaction, { input, paymentId, records })`: takes the inventory, creates the
//   purchase, and returns `{ purchaseId, currency, payees, totalCents?, details? }`. The charge is the sum of the
//   payees' `amountCents`; `totalCents` is the price that the buyer agrees to, if that differs.
// - `confirmPurchase` and `releaseInventory`, both `(context, transaction, { payment, records })`.
// - `listReservationRefs(db, input)` and `listSettlementRefs(db, payment)`: the documents behind those `records`.
//   They are read in one request with the payment, which shortens the queue of a sell-out.

const FIRST_RECONCILIATION_DELAY_MS = 30 * SECOND_MS;

/** Reserves, charges and settles. Returns `{ purchaseId, status }`; `pending` is settled by reconcilePayments. */
export async function runPurchase(context, purchaseKind, input) {
  const lockKey = `${purchaseKind.name}:${purchaseKind.getLockKey(input)}`;
  const { payment, isRepeated } = await context.lock.acquire(lockKey, () =>
    reservePurchase(context, purchaseKind, input),
  );
  const { id: paymentId, purchaseId } = payment;
  if (isRepeated) {
    return { purchaseId, status: payment.status };
  }

  const settledStatus = await runAndLogFailure(`Charging payment ${paymentId}`, async () => {
    const { status } = await createCharge(context, payment, input.paymentToken);
    return status === 'pending' ? status : settlePayment(context, purchaseKind, payment, { status });
  });
  return { purchaseId, status: settledStatus ?? 'pending' };
}

function reservePurchase(context, purchaseKind, input) {
  const { db, userId, now, paymentGateway } = context;
  const paymentRef = getPaymentRef(db, getPaymentId(userId, input.requestId));

  return db.runTransaction(async (transaction) => {
    const [existingPayment, ...records] = await getDocuments(transaction, [
      paymentRef,
      ...purchaseKind.listReservationRefs(db, input),
    ]);
    if (existingPayment) {
      return { payment: existingPayment, isRepeated: true };
    }

    const reservation = await purchaseKind.reserveInventory(context, transaction, {
      input,
      paymentId: paymentRef.id,
      records,
    });
    const amountCents = sumBy(reservation.payees, (payee) => payee.amountCents);
    const { totalCents = amountCents, currency } = reservation;
    if (totalCents !== input.expectedTotalCents) {
      throw new DomainError('price_changed', { totalCents, currency });
    }
    if (amountCents > 0 && (!paymentGateway || !input.paymentToken)) {
      throw new DomainError('payments_unavailable');
    }

    const dueAt = addMilliseconds(now, FIRST_RECONCILIATION_DELAY_MS);
    const fields = {
      ...reservation,
      kind: purchaseKind.name,
      userId,
      amountCents,
      refundedCents: 0,
      status: 'pending',
      createdAt: now,
      dueAt,
    };
    transaction.create(paymentRef, fields);
    return { payment: { id: paymentRef.id, ...fields }, isRepeated: false };
  });
}

function createCharge({ paymentGateway }, { id, amountCents, currency, payees }, paymentToken) {
  if (amountCents === 0) {
    return { status: 'succeeded' };
  }
  return paymentGateway.createCharge({ idempotencyKey: id, amountCents, currency, payees, paymentToken });
}

/** Applies `status`, succeeded or declined, to a payment that is still pending. Returns the payment's status. */
export function settlePayment(context, purchaseKind, pendingPayment, { status, dueAt = null }) {
  const paymentRef = getPaymentRef(context.db, pendingPayment.id);
  const settlementRefs = purchaseKind.listSettlementRefs(context.db, pendingPayment);

  return context.db.runTransaction(async (transaction) => {
    const [payment, ...records] = await getDocuments(transaction, [paymentRef, ...settlementRefs]);
    if (payment.status !== 'pending') {
      return payment.status;
    }
    const applyOutcome =
      status === 'succeeded' ? purchaseKind.confirmPurchase : purchaseKind.releaseInventory;
    await applyOutcome(context, transaction, { payment, records });
    transaction.update(paymentRef, { status, dueAt });
    return status;
  });
}
