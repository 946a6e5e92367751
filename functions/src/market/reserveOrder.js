import {
  computeOrderTotals,
  DELIVERY_RADIUS_METERS,
  DomainError,
  getDistanceMeters,
  HANDOVER_CODE_LENGTH,
  isEventOnSale,
} from '@rambla/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getDestinationRef, getHandoverRef, getProductRef } from './references.js';
import { generateDigitCode } from '../core/crypto.js';
import { getDocuments, getRequiredDocument } from '../core/documents.js';
import { getEventRef } from '../events/references.js';
import { assertPayeeActive } from '../payments/assertPayeeActive.js';
import { getPlaceRef } from '../places/references.js';

const MAX_ORDER_NUMBER = 999;

function mergeLines(lines) {
  const linesByProductId = groupBy(lines, ({ productId }) => productId);
  return Object.entries(linesByProductId).map(([productId, productLines]) => ({
    productId,
    qty: sumBy(productLines, ({ qty }) => qty),
  }));
}

function assertPurchasable({ product, qty }, { placeId, sellerId, delivery }) {
  if (product?.placeId !== placeId || product.sellerId !== sellerId) {
    throw new DomainError('cart_invalid');
  }
  const { title, stock } = product;
  if (!product.active) {
    throw new DomainError('product_unavailable', { title });
  }
  if (!product.deliveryOptions.includes(delivery)) {
    throw new DomainError('delivery_not_offered', { title, delivery });
  }
  if (stock < qty) {
    throw new DomainError('insufficient_stock', { title, stock });
  }
}

async function assertEventsOnSale({ db, now }, transaction, eventProducts) {
  const events = await getDocuments(
    transaction,
    eventProducts.map(({ eventId }) => getEventRef(db, eventId)),
  );
  const closedProduct = eventProducts.find((_product, index) => !isEventOnSale(events[index], now));
  if (closedProduct) {
    throw new DomainError('product_unavailable', { title: closedProduct.title });
  }
}

async function createCourierDocuments(db, transaction, { orderId, placeId, destination }) {
  const place = await getRequiredDocument(db, getPlaceRef(db, placeId));
  if (getDistanceMeters(place, destination.point) > DELIVERY_RADIUS_METERS) {
    throw new DomainError('destination_too_far', { maxDistanceMeters: DELIVERY_RADIUS_METERS });
  }
  transaction.create(getDestinationRef(db, orderId), destination);
  transaction.create(getHandoverRef(db, orderId), { code: generateDigitCode(HANDOVER_CODE_LENGTH) });
}

function getOrderCounterRef(db, placeId) {
  return db.collection('orderCounters').doc(placeId);
}

export function listReservationRefs(db, { placeId, lines }) {
  return [
    getOrderCounterRef(db, placeId),
    ...mergeLines(lines).map(({ productId }) => getProductRef(db, productId)),
  ];
}

/** Takes the stock and creates the order as `pending_payment`, with titles and prices as sold. */
export async function reserveOrder({ db, userId, now }, transaction, { input, paymentId, records }) {
  const { placeId, fulfilment } = input;
  const { delivery, note, destination } = fulfilment;
  const [counter, ...products] = records;

  const lines = mergeLines(input.lines).map(({ qty }, index) => ({ product: products[index], qty }));
  const { sellerId, currency } = products[0] ?? {};
  lines.forEach((line) => assertPurchasable(line, { placeId, sellerId, delivery }));
  const eventProducts = products.filter(({ eventId }) => eventId);
  await Promise.all([
    assertPayeeActive(db, sellerId),
    assertEventsOnSale({ db, now }, transaction, eventProducts),
  ]);

  const orderRef = db.collection('orders').doc();
  const number = ((counter?.number ?? 0) % MAX_ORDER_NUMBER) + 1;
  const { itemsCents, feeCents, totalCents } = computeOrderTotals(lines, delivery);
  if (destination) {
    await createCourierDocuments(db, transaction, { orderId: orderRef.id, placeId, destination });
  }
  transaction.set(getOrderCounterRef(db, placeId), { number });
  lines.forEach(({ product, qty }) =>
    transaction.update(getProductRef(db, product.id), { stock: product.stock - qty }),
  );
  transaction.create(orderRef, {
    buyerId: userId,
    sellerId,
    placeId,
    eventIds: eventProducts.map(({ eventId }) => eventId),
    number,
    status: 'pending_payment',
    items: lines.map(({ product, qty }) => ({
      productId: product.id,
      title: product.title,
      unitCents: product.priceCents,
      qty,
      receivedQty: 0,
      refundedQty: 0,
    })),
    totalCents,
    feeCents,
    refundedCents: 0,
    currency,
    paymentId,
    delivery,
    deliveryStatus: null,
    courierId: null,
    note,
    createdAt: now,
  });

  // The courier is not known yet; completing the delivery fills in their id.
  const payees = [
    { role: 'seller', userId: sellerId, amountCents: itemsCents },
    { role: 'courier', userId: null, amountCents: feeCents },
  ];
  return { purchaseId: orderRef.id, currency, payees: payees.filter(({ amountCents }) => amountCents > 0) };
}
