import { z } from 'zod';
import { paymentFields } from './payments.js';
import { createTextSchema, idSchema, pointSchema } from './schemas.js';
import { normalizeDigits } from './text.js';

export const MAX_ORDER_LINE_COUNT = 20;
export const MAX_LINE_QTY = 99;

const PHONE_MESSAGE = 'Enter a phone number that the courier can call.';

const destinationSchema = z.object({
  point: z.object(pointSchema.shape, 'Tap the map where the courier should go.'),
  address: createTextSchema({ maxLength: 200, requiredMessage: 'Enter the street, number and door.' }),
  phone: z
    .string()
    .max(40, PHONE_MESSAGE)
    .overwrite((text) => normalizeDigits(text).replace(/[\s()./\p{Pd}\p{Cf}]/gu, ''))
    .regex(/^\+?\d{6,15}$/, PHONE_MESSAGE),
});

const noteSchema = createTextSchema({ maxLength: 200, isMultiline: true });

export const fulfilmentSchema = z.discriminatedUnion('delivery', [
  z.object({ delivery: z.literal('pickup'), note: noteSchema }),
  z.object({ delivery: z.literal('courier'), note: noteSchema, destination: destinationSchema }),
]);

export const createOrderSchema = z.object({
  ...paymentFields,
  placeId: idSchema,
  lines: z
    .array(z.object({ productId: idSchema, qty: z.int().min(1).max(MAX_LINE_QTY) }))
    .min(1)
    .max(MAX_ORDER_LINE_COUNT),
  fulfilment: fulfilmentSchema,
});

export const orderIdSchema = z.object({ orderId: idSchema });

export const setReceivedQtySchema = orderIdSchema.extend({
  lines: z
    .array(z.object({ productId: idSchema, receivedQty: z.int().min(0) }))
    .min(1)
    .max(MAX_ORDER_LINE_COUNT),
});

function sumItems(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Prices `lines`, each `{ product, qty }`. The courier's fee is the highest among the products. */
export function computeOrderTotals(lines, delivery) {
  const itemsCents = sumItems(lines, ({ product, qty }) => product.priceCents * qty);
  const feeCents =
    delivery === 'courier' ? Math.max(...lines.map(({ product }) => product.courierFeeCents)) : 0;
  return { itemsCents, feeCents, totalCents: itemsCents + feeCents };
}

/** Returns the units of an order item that are neither received nor refunded. */
export function getOutstandingQty({ qty, receivedQty, refundedQty }) {
  return qty - receivedQty - refundedQty;
}

export function countOrderUnits(items) {
  return {
    totalQty: sumItems(items, ({ qty }) => qty),
    receivedQty: sumItems(items, ({ receivedQty }) => receivedQty),
    outstandingQty: sumItems(items, getOutstandingQty),
  };
}

/** Returns the status of a paid `order` whose items have become `items`. */
export function deriveOrderStatus(order, items) {
  const { receivedQty, outstandingQty } = countOrderUnits(items);
  if (outstandingQty === 0) {
    return receivedQty > 0 ? 'received' : 'cancelled';
  }
  if (receivedQty > 0) {
    return 'partly_received';
  }
  return order.preparingAt ? 'preparing' : 'paid';
}

export const OPEN_ORDER_STATUSES = ['paid', 'preparing', 'partly_received'];

export function canBuyerCancel(order) {
  return order.status === 'pending_payment' || order.status === 'paid';
}

/** The seller can record receipts and refund while the order is open and no courier carries it. */
export function canSellerChange(order) {
  return OPEN_ORDER_STATUSES.includes(order.status) && order.deliveryStatus !== 'picked_up';
}
