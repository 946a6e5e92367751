import AsyncLock from 'async-lock';
import { range } from 'es-toolkit/math/range';
import { createUser } from '../support/factories/account.js';
import {
  buildCourierFulfilment,
  buildOrderInput,
  buildProductInput,
  createOrder,
  createProduct,
  readStock,
} from '../support/factories/market.js';
import { createPlace } from '../support/factories/places.js';
import { listCharges } from '../support/payments.js';
import { countOutcomes, listRecords, readRecord, runAction } from '../support/server.js';

let seller;
let buyer;
let place;
let product;

beforeEach(async () => {
  [seller, buyer] = await Promise.all([createUser(), createUser()]);
  place = await createPlace({ creator: seller });
  product = await createProduct({ seller, place, stock: 2 });
});

const buyUnits = (qty, options) => createOrder(buyer, [{ product, qty }], options);
const listOrders = () => listRecords('orders', { sellerId: seller.id });
const buildEdit = (changes) =>
  buildProductInput(place, { productId: product.id, stock: 2, previousStock: 2, ...changes });

describe('stock', () => {
  test('two lines of 2 and 1 against a stock of 2 are refused without a charge', async () => {
    const checkout = createOrder(buyer, [
      { product, qty: 2 },
      { product, qty: 1 },
    ]);

    await expect(checkout).rejects.toMatchObject({
      code: 'insufficient_stock',
      values: { title: 'Flat white', stock: 2 },
    });
    expect(await listCharges(seller.id)).toEqual([]);
  });

  test('50 simultaneous buyers of 30 units make 30 orders and 20 refusals', async () => {
    product = await createProduct({ seller, place, stock: 30 });
    const buyers = await Promise.all(range(50).map(() => createUser()));

    const outcomes = await countOutcomes(buyers.map((user) => createOrder(user, [{ product, qty: 1 }])));

    expect(outcomes).toEqual({ fulfilled: 30, insufficient_stock: 20 });
    expect(await listRecords('orders', { sellerId: seller.id, status: 'paid' })).toHaveLength(30);
    expect(await listCharges(seller.id)).toHaveLength(30);
    expect(await readStock(product)).toBe(0);
  });

  test('of two server instances that sell the last units, one wins', async () => {
    const buyOnNewInstance = () =>
      runAction(buyer, 'createOrder', buildOrderInput([{ product, qty: 2 }]), { lock: new AsyncLock() });

    expect(await countOutcomes([buyOnNewInstance(), buyOnNewInstance()])).toEqual({
      fulfilled: 1,
      insufficient_stock: 1,
    });
  });

  test('an edit keeps a sale made while its form was open', async () => {
    await buyUnits(1);

    await runAction(seller, 'saveProduct', buildEdit({ stock: 5 }));

    expect(await readStock(product)).toBe(4);
  });

  test('a repeated edit adds its stock once', async () => {
    const edit = buildEdit({ stock: 5 });

    await runAction(seller, 'saveProduct', edit);
    await runAction(seller, 'saveProduct', edit);

    expect(await readStock(product)).toBe(5);
  });
});

describe('refusals', () => {
  test.each([0, -1, 1.5])('a quantity of %d is invalid', async (qty) => {
    await expect(buyUnits(qty, { expectedTotalCents: 0 })).rejects.toMatchObject({
      values: { field: 'lines.0.qty' },
    });
  });

  test('a changed price is reported before any charge', async () => {
    await runAction(seller, 'saveProduct', buildEdit({ priceCents: 18_000 }));

    await expect(buyUnits(1)).rejects.toMatchObject({
      code: 'price_changed',
      values: { totalCents: 18_000 },
    });
    expect(await listCharges(seller.id)).toEqual([]);
  });

  test('a paused product cannot be bought', async () => {
    await runAction(seller, 'setProductActive', { productId: product.id, active: false });

    await expect(buyUnits(1)).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test("a cart cannot hold two sellers' products", async () => {
    const lines = [
      { product, qty: 1 },
      { product: await createProduct({ place }), qty: 1 },
    ];

    await expect(createOrder(buyer, lines)).rejects.toMatchObject({ code: 'cart_invalid' });
  });

  test('a destination beyond 10 km is too far', async () => {
    await expect(buyUnits(1, { fulfilment: buildCourierFulfilment(place, 10_010) })).rejects.toMatchObject({
      code: 'destination_too_far',
    });
  });

  test('a decline leaves nothing held', async () => {
    await buyUnits(2, { paymentToken: 'declined' });

    expect(await listOrders()).toEqual([]);
    expect(await readStock(product)).toBe(2);
  });
});

test('a double tap charges once', async () => {
  const input = buildOrderInput([{ product, qty: 1 }]);

  await Promise.all([runAction(buyer, 'createOrder', input), runAction(buyer, 'createOrder', input)]);

  expect(await listOrders()).toHaveLength(1);
  expect(await listCharges(seller.id)).toHaveLength(1);
});

test('the highest courier fee of the items is part of the total', async () => {
  const lines = [
    { product, qty: 2 },
    { product: await createProduct({ seller, place, priceCents: 500, courierFeeCents: 12_000 }), qty: 1 },
  ];

  const orderId = await createOrder(buyer, lines, { fulfilment: buildCourierFulfilment(place) });

  expect(await readRecord(`orders/${orderId}`)).toMatchObject({ feeCents: 12_000, totalCents: 44_500 });
});

describe('without a gateway', () => {
  const checkOut = (soldProduct) =>
    runAction(buyer, 'createOrder', buildOrderInput([{ product: soldProduct, qty: 1 }]), {
      paymentGateway: null,
    });

  test('a paid order is refused', async () => {
    await expect(checkOut(product)).rejects.toMatchObject({ code: 'payments_unavailable' });
  });

  test('a total of zero succeeds', async () => {
    expect(await checkOut(await createProduct({ priceCents: 0 }))).toMatchObject({ status: 'succeeded' });
  });
});
