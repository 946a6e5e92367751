import {
  createOrderSchema,
  HOUR_MS,
  orderIdSchema,
  saveProductSchema,
  setProductActiveSchema,
  setReceivedQtySchema,
} from '@rambla/domain';
import { cancelOrder, refundOrder, setReceivedQty, startPreparing } from './orderChanges.js';
import { createOrder } from './orderPurchase.js';
import { saveProduct, setProductActive } from './products.js';

export const actions = {
  saveProduct: {
    callers: ['member'],
    schema: saveProductSchema,
    rateLimit: { maxCount: 200, windowMs: HOUR_MS },
    handler: saveProduct,
  },
  setProductActive: { callers: ['member'], schema: setProductActiveSchema, handler: setProductActive },
  createOrder: {
    callers: ['member'],
    schema: createOrderSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: createOrder,
  },
  cancelOrder: { callers: ['member'], schema: orderIdSchema, handler: cancelOrder },
  startPreparing: { callers: ['member'], schema: orderIdSchema, handler: startPreparing },
  setReceivedQty: { callers: ['member'], schema: setReceivedQtySchema, handler: setReceivedQty },
  refundOrder: { callers: ['member'], schema: orderIdSchema, handler: refundOrder },
};
