import { z } from 'zod';
import { orderIdSchema } from './orders.js';
import { createDigitCodeSchema } from './schemas.js';

/** The longest trip, and the distance within which a courier sees open jobs. */
export const DELIVERY_RADIUS_METERS = 10_000;
export const HANDOVER_CODE_LENGTH = 4;

export const DELIVERY_FAILURE_LABELS = {
  nobody_home: 'Nobody was there',
  wrong_address: 'The address is wrong',
  refused: 'The buyer refused the order',
  damaged: 'The order was damaged',
  other: 'Something else went wrong',
};

export const completeDeliverySchema = orderIdSchema.extend({
  handoverCode: createDigitCodeSchema(HANDOVER_CODE_LENGTH),
});

export const failDeliverySchema = orderIdSchema.extend({
  reason: z.enum(Object.keys(DELIVERY_FAILURE_LABELS)),
});
