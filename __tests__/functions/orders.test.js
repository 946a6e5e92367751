import { listMails } from '../../dev/backend/mailbox.js';
import { sendOutboxMail } from '../../functions/src/mail/outbox.js';
import { createUser } from '../support/factories/account.js';
import { createOrder, createProduct, readStock } from '../support/factories/market.js';
import { getNetChargedCents } from '../support/payments.js';
import { buildContext, countOutcomes, db, readRecord, runAction, server } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

jest.mock('firebase-functions/logger');

let seller;
let buyer;
let product;
let orderId;

beforeEach(async () => {
  await server.clearDatabase();
  [seller, buyer] = await Promise.all([createUser(), createUser()]);
  product = await createProduct({ seller, stock: 10, priceCents: 1000 });
  orderId = await createOrder(buyer, [{ product, qty: 3 }]);
});

const readOrder = () => readRecord(`orders/${orderId}`);
const cancelOrder = () => runAction(buyer, 'cancelOrder', { orderId });
const setReceivedQty = (receivedQty, caller = seller) =>
  runAction(caller, 'setReceivedQty', { orderId, lines: [{ productId: product.id, receivedQty }] });

describe('receipt of units', () => {
  test.each([
    [2, 'partly_received'],
    [3, 'received'],
  ])('%d of 3 make the order %s', async (receivedQty, status) => {
    await setReceivedQty(receivedQty);

    expect(await readOrder()).toMatchObject({ status });
  });

  test('more than qty is refused', async () => {
    await expect(setReceivedQty(4)).rejects.toMatchObject({ code: 'received_qty_invalid' });
  });

  test('only the seller records it', async () => {
    await expect(setReceivedQty(1, buyer)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('cancelling', () => {
  test('twice refunds once and returns the stock once', async () => {
    expect(await countOutcomes([cancelOrder(), cancelOrder()])).toEqual({
      fulfilled: 1,
      order_not_cancellable: 1,
    });

    expect(await readOrder()).toMatchObject({ status: 'refunded' });
    expect(await getNetChargedCents(seller.id)).toBe(0);
    expect(await readStock(product)).toBe(10);
  });

  test('is refused once the order is preparing', async () => {
    await runAction(seller, 'startPreparing', { orderId });

    await expect(cancelOrder()).rejects.toMatchObject({ code: 'order_not_cancellable' });
  });

  test('racing with "start preparing" has one winner', async () => {
    const outcomes = await countOutcomes([cancelOrder(), runAction(seller, 'startPreparing', { orderId })]);

    expect(outcomes.fulfilled).toBe(1);
  });
});

test("the seller's refund covers only the units not received", async () => {
  await setReceivedQty(2);

  await runAction(seller, 'refundOrder', { orderId });

  expect(await readOrder()).toMatchObject({
    status: 'received',
    items: [{ receivedQty: 2, refundedQty: 1 }],
  });
  expect(await getNetChargedCents(seller.id)).toBe(2000);
});

test('an order opens a direct conversation without a request', async () => {
  const { conversationId } = await runAction(buyer, 'openConversation', { otherUserId: seller.id });

  expect(await readRecord(`conversations/${conversationId}`)).toMatchObject({ state: 'open' });
});

describe('the e-mailed receipt', () => {
  test('is sent once by two overlapping runs', async () => {
    await Promise.all([sendOutboxMail(buildContext()), sendOutboxMail(buildContext())]);

    expect(await listMails(buyer.email)).toMatchObject([
      { text: expect.stringContaining('3 × Flat white: UYU 30') },
    ]);
  });

  test('is sent after an SMTP outage', async () => {
    await sendOutboxMail(
      buildContext({ mailer: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) } }),
    );

    await sendOutboxMail(buildContext({ now: getTimeInHours(0.1) }));

    expect(await listMails(buyer.email)).toHaveLength(1);
  });

  test('is not sent to a user who has switched e-mail off', async () => {
    await db.doc(`users/${buyer.id}/private/notificationSettings`).set({ email: false });

    await sendOutboxMail(buildContext());

    expect(await listMails(buyer.email)).toEqual([]);
  });
});
