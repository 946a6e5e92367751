import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { buildContext, listRecords } from './server.js';
import { getTimeInHours } from './time.js';
import { reconcilePayments } from '../../functions/src/payments/reconcilePayments.js';
import { retryRefunds } from '../../functions/src/payments/refunds.js';

/** Returns the fake gateway's successful charges that pay `payeeId`. */
export async function listCharges(payeeId) {
  const charges = await listRecords('fakeCharges', { status: 'succeeded' });
  return charges.filter(({ payees }) => payees.some(({ userId }) => userId === payeeId));
}

/** Returns what the gateway has collected in the charges that pay `payeeId`, less their refunds. */
export async function getNetChargedCents(payeeId) {
  return sumBy(
    await listCharges(payeeId),
    ({ amountCents, refunds }) => amountCents - sum(Object.values(refunds)),
  );
}

/** Runs the payment jobs `minuteCount` minutes from now, and the refund job again a minute later. */
export async function runPaymentJobs(minuteCount) {
  await reconcilePayments(buildContext({ now: getTimeInHours(minuteCount / 60) }));
  await retryRefunds(buildContext({ now: getTimeInHours((minuteCount + 1) / 60) }));
}
