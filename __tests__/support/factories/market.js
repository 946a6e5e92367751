import { computeOrderTotals } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { buildPaymentFields } from '../../../dev/seed/support/buildPaymentFields.js';
import { readRecord, runAction } from '../server.js';
import { createUser } from './account.js';
import { createPlace, movePointNorth } from './places.js';

export function buildProductInput(place, overrides) {
  return {
    productId: randomUUID(),
    editId: randomUUID(),
    placeId: place.id,
    eventId: null,
    title: 'Flat white',
    priceCents: 16_000,
    stock: 10,
    previousStock: 0,
    photoUrls: [],
    deliveryOptions: ['pickup', 'courier'],
    courierFeeCents: 9000,
    ...overrides,
  };
}

export async function createProduct({ seller, place, ...inputOverrides } = {}) {
  const input = buildProductInput(place ?? (await createPlace()), inputOverrides);
  await runAction(seller ?? (await createUser()), 'saveProduct', input);
  return readRecord(`products/${input.productId}`);
}

export function buildCourierFulfilment(place, distanceMeters = 1250) {
  return {
    delivery: 'courier',
    note: '',
    destination: {
      point: movePointNorth(place, distanceMeters),
      address: 'Maldonado 1140',
      phone: '099 000 142',
    },
  };
}

/** `lines` are `{ product, qty }`. */
export function buildOrderInput(
  lines,
  { fulfilment = { delivery: 'pickup', note: '' }, ...paymentOverrides } = {},
) {
  return {
    ...buildPaymentFields(computeOrderTotals(lines, fulfilment.delivery).totalCents, paymentOverrides),
    placeId: lines[0].product.placeId,
    lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
    fulfilment,
  };
}

/** Checks out as `buyer` and returns the order's id. */
export async function createOrder(buyer, lines, options) {
  const { purchaseId } = await runAction(buyer, 'createOrder', buildOrderInput(lines, options));
  return purchaseId;
}

export async function readStock(product) {
  return (await readRecord(`products/${product.id}`)).stock;
}
