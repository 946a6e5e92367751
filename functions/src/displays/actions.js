import {
  adIdSchema,
  displayIdSchema,
  emptySchema,
  HOUR_MS,
  pairDisplaySchema,
  saveAdSchema,
  setShowOnDisplaySchema,
} from '@rambla/domain';
import { deleteAd, saveAd } from './ads.js';
import { setShowOnDisplay } from './guests.js';
import { pairDisplay, recordHeartbeat, registerDisplay, renewPairCode, unpairDisplay } from './pairing.js';

export const actions = {
  registerDisplay: {
    callers: ['public'],
    schema: emptySchema,
    rateLimit: { maxCount: 20, windowMs: HOUR_MS },
    handler: registerDisplay,
  },
  renewPairCode: {
    callers: ['display'],
    schema: emptySchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: renewPairCode,
  },
  recordHeartbeat: { callers: ['display'], schema: emptySchema, handler: recordHeartbeat },
  pairDisplay: {
    callers: ['member'],
    role: 'operator',
    schema: pairDisplaySchema,
    rateLimit: { maxCount: 10, windowMs: HOUR_MS },
    handler: pairDisplay,
  },
  unpairDisplay: { callers: ['member'], role: 'operator', schema: displayIdSchema, handler: unpairDisplay },
  saveAd: { callers: ['member'], role: 'operator', schema: saveAdSchema, handler: saveAd },
  deleteAd: { callers: ['member'], role: 'operator', schema: adIdSchema, handler: deleteAd },
  setShowOnDisplay: { callers: ['member'], schema: setShowOnDisplaySchema, handler: setShowOnDisplay },
};
