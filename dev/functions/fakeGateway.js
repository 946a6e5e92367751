import { sum } from 'es-toolkit/math/sum';
import { TEST_CARDS } from './testCards.js';
import { getDocument, getRequiredDocument } from '../../functions/src/core/documents.js';

/** Creates a payment gateway that keeps its charges in `db`, so that every worker process sees them. */
export function createFakeGateway(db) {
  const getChargeRef = (idempotencyKey) => db.collection('fakeCharges').doc(idempotencyKey);

  async function getCharge({ idempotencyKey }) {
    const charge = await getDocument(db, getChargeRef(idempotencyKey));
    return charge && { status: charge.status };
  }

  async function createCharge({ idempotencyKey, amountCents, currency, payees, paymentToken }) {
    const {
      chargeStatus,
      hasTimeout,
      refundFailureCount = 0,
    } = TEST_CARDS[paymentToken] ?? TEST_CARDS.declined;
    const existingCharge = await getCharge({ idempotencyKey });
    if (existingCharge) {
      return existingCharge;
    }
    if (chargeStatus) {
      await getChargeRef(idempotencyKey).create({
        status: chargeStatus,
        amountCents,
        currency,
        payees,
        refunds: {},
        refundFailureCount,
      });
    }
    if (hasTimeout) {
      throw new Error(`Simulated timeout of charge ${idempotencyKey}`);
    }
    return { status: chargeStatus };
  }

  async function createRefund({ idempotencyKey, chargeKey, amountCents }) {
    const chargeRef = getChargeRef(chargeKey);
    const charge = await getRequiredDocument(db, chargeRef);
    if (charge.refundFailureCount > 0) {
      await chargeRef.update({ refundFailureCount: charge.refundFailureCount - 1 });
      throw new Error(`Simulated failure of refund ${idempotencyKey}`);
    }
    const refundedCents = sum(Object.values({ ...charge.refunds, [idempotencyKey]: amountCents }));
    if (charge.status !== 'succeeded' || refundedCents > charge.amountCents) {
      throw new Error(`Refunds of ${refundedCents} exceed what charge ${chargeKey} collected`);
    }
    await chargeRef.set({ refunds: { [idempotencyKey]: amountCents } }, { merge: true });
  }

  return { createCharge, getCharge, createRefund };
}
