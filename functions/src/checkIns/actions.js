import { createCheckInSchema, emptySchema, HOUR_MS, placeIdSchema } from '@rambla/domain';
import { createCheckIn } from './createCheckIn.js';
import { endCheckIn } from './endCheckIn.js';
import { removeVisits } from './removeVisits.js';

export const actions = {
  createCheckIn: {
    callers: ['member'],
    schema: createCheckInSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: createCheckIn,
  },
  endCheckIn: { callers: ['member'], schema: emptySchema, handler: endCheckIn },
  removeVisits: { callers: ['member'], schema: placeIdSchema, handler: removeVisits },
};
