import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import createRandom from 'seedrandom';
import { orderPurchase } from '../../functions/src/market/orderPurchase.js';
import { createUser } from '../support/factories/account.js';
import { createOrder, createProduct, readStock } from '../support/factories/market.js';
import { getNetChargedCents, runPaymentJobs } from '../support/payments.js';
import { buildContext, listRecords, readRecord, runAction } from '../support/server.js';

jest.mock('firebase-functions/logger');

const INITIAL_STOCK = 100;

let buyer;
let product;
let delayedCharges;

beforeEach(async () => {
  buyer = await createUser();
  product = await createProduct({ stock: INITIAL_STOCK, priceCents: 1000 });
  delayedCharges = [];
});

const buyUnit = (paymentToken) => createOrder(buyer, [{ product, qty: 1 }], { paymentToken });
const cancelOrder = (orderId, contextOverrides) =>
  runAction(buyer, 'cancelOrder', { orderId }, contextOverrides);
const injectMethodFailure = (methodName) =>
  jest.spyOn(orderPurchase, methodName).mockRejectedValueOnce(new Error('Injected failure'));

// Each fault, with the number of units that end up sold.
const FAULTS = [
  ['no reply before the charge', 0, () => buyUnit('timeoutBeforeCharge')],
  ['no reply after the charge', 1, () => buyUnit('timeoutAfterCharge')],
  ['a crash while confirming', 1, () => injectMethodFailure('confirmPurchase') && buyUnit('approved')],
  ['a crash while releasing', 0, () => injectMethodFailure('releaseInventory') && buyUnit('declined')],
  [
    'a cancellation while the charge is unconfirmed',
    0,
    async () => cancelOrder(await buyUnit('timeoutAfterCharge')),
  ],
  [
    'a cancellation of what is never charged',
    0,
    async () => cancelOrder(await buyUnit('timeoutBeforeCharge')),
  ],
  ['a failed refund', 0, async () => cancelOrder(await buyUnit('refundFailure'))],
  [
    'no reply after the refund',
    0,
    async () => {
      const createRefund = (refund) =>
        buildContext()
          .paymentGateway.createRefund(refund)
          .then(() => Promise.reject(new Error('Timeout')));
      await cancelOrder(await buyUnit('approved'), { paymentGateway: { createRefund } });
    },
  ],
  [
    'a charge that succeeds after its timeout',
    0,
    async () => {
      const { paymentId } = await readRecord(`orders/${await buyUnit('timeoutBeforeCharge')}`);
      delayedCharges.push({
        ...(await readRecord(`payments/${paymentId}`)),
        idempotencyKey: paymentId,
        paymentToken: 'approved',
      });
    },
  ],
];

async function getReconciledSummary() {
  await runPaymentJobs(11);
  await Promise.all(delayedCharges.map(buildContext().paymentGateway.createCharge));
  await runPaymentJobs(30);

  const orders = await listRecords('orders', { sellerId: product.sellerId });
  return {
    paidOrderCount: orders.filter(({ status }) => status === 'paid').length,
    unsettledOrders: orders.filter(({ status }) => !['paid', 'refunded'].includes(status)),
    netChargedCents: await getNetChargedCents(product.sellerId),
    stock: await readStock(product),
  };
}

function buildExpectedSummary(soldCount) {
  return {
    paidOrderCount: soldCount,
    unsettledOrders: [],
    netChargedCents: soldCount * 1000,
    stock: INITIAL_STOCK - soldCount,
  };
}

test.each(FAULTS)(
  'after %s, reconciliation leaves %d units sold and paid',
  async (_name, soldCount, injectFault) => {
    await injectFault();

    expect(await getReconciledSummary()).toEqual(buildExpectedSummary(soldCount));
  },
);

test('after a seeded sequence of faults and job runs, money and stock are conserved', async () => {
  const random = createRandom('payments');
  const faults = range(25).map(() => FAULTS[Math.floor(random() * FAULTS.length)]);

  for (const [, , injectFault] of faults) {
    await injectFault();
    if (random() < 0.3) {
      await runPaymentJobs(random() * 8);
    }
  }

  expect(await getReconciledSummary()).toEqual(
    buildExpectedSummary(sumBy(faults, ([, soldCount]) => soldCount)),
  );
});

test('stock stays held while a charge can still arrive', async () => {
  await buyUnit('timeoutBeforeCharge');

  await runPaymentJobs(9);

  expect(await readStock(product)).toBe(99);
});

test('the buyer is told of a payment that the job declines', async () => {
  await buyUnit('timeoutBeforeCharge');

  await runPaymentJobs(11);

  expect(await listRecords(`users/${buyer.id}/notifications`)).toMatchObject([{ type: 'payment_declined' }]);
});
