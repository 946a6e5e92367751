import { addMilliseconds, MINUTE_MS } from '@rambla/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getPaymentRef } from './references.js';
import { processDueRecords, runAndLogFailure } from '../core/jobs.js';

const REFUNDS = { collectionName: 'refunds', retryDelayMs: MINUTE_MS / 2 };

/**
 * Records a refund of the `payees`' amounts in the transaction of its cause, which must have read `payment`.
 * Returns the refund, or null for an amount of zero. When the gateway has confirmed it, the document at
 * `refundedPath`, if given, gets the status `refunded`.
 */
export function recordRefund({ db, now }, transaction, { payment, payees, refundedPath = null }) {
  const amountCents = sumBy(payees, (payee) => payee.amountCents);
  if (amountCents === 0) {
    return null;
  }
  const refundedCents = payment.refundedCents + amountCents;
  if (refundedCents > payment.amountCents) {
    throw new Error(
      `Refunds of ${refundedCents} exceed amountCents ${payment.amountCents} of payment ${payment.id}`,
    );
  }

  const refundRef = db.collection(REFUNDS.collectionName).doc();
  const dueAt = addMilliseconds(now, REFUNDS.retryDelayMs);
  const fields = {
    paymentId: payment.id,
    amountCents,
    currency: payment.currency,
    payees,
    refundedPath,
    status: 'pending',
    createdAt: now,
    dueAt,
  };
  transaction.create(refundRef, fields);
  transaction.update(getPaymentRef(db, payment.id), { refundedCents });
  return { id: refundRef.id, ...fields };
}

/** Runs a transaction that can return a recorded refund, and then sends it. A failed send is left to retryRefunds. */
export async function runRefundingTransaction(context, updateFunction) {
  const refund = await context.db.runTransaction(updateFunction);
  if (refund) {
    await runAndLogFailure(`Sending refund ${refund.id}`, () => sendRefund(context, refund));
  }
}

export function retryRefunds(context) {
  return processDueRecords(context, REFUNDS, sendRefund);
}

async function sendRefund(
  { db, paymentGateway },
  { id, paymentId, amountCents, currency, payees, refundedPath },
) {
  await paymentGateway.createRefund({
    idempotencyKey: id,
    chargeKey: paymentId,
    amountCents,
    currency,
    payees,
  });

  const batch = db.batch();
  batch.update(db.collection(REFUNDS.collectionName).doc(id), { status: 'succeeded', dueAt: null });
  if (refundedPath) {
    batch.update(db.doc(refundedPath), { status: 'refunded' });
  }
  await batch.commit();
}
