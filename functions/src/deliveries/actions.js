import { completeDeliverySchema, failDeliverySchema, HOUR_MS, orderIdSchema } from '@rambla/domain';
import {
  acceptDelivery,
  completeDelivery,
  failDelivery,
  pickUpDelivery,
  releaseDelivery,
  reopenDelivery,
} from './deliverySteps.js';

const COURIER_ACTION = { callers: ['member'], role: 'courier', schema: orderIdSchema };

export const actions = {
  acceptDelivery: {
    ...COURIER_ACTION,
    rateLimit: { maxCount: 20, windowMs: HOUR_MS },
    handler: acceptDelivery,
  },
  releaseDelivery: { ...COURIER_ACTION, handler: releaseDelivery },
  pickUpDelivery: { ...COURIER_ACTION, handler: pickUpDelivery },
  completeDelivery: { ...COURIER_ACTION, schema: completeDeliverySchema, handler: completeDelivery },
  failDelivery: { ...COURIER_ACTION, schema: failDeliverySchema, handler: failDelivery },
  reopenDelivery: { callers: ['member'], schema: orderIdSchema, handler: reopenDelivery },
};
