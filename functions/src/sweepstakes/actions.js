import {
  chestIdSchema,
  createChestSchema,
  HOUR_MS,
  redeemPrizeSchema,
  saveSweepstakeSchema,
  sweepstakeIdSchema,
} from '@rambla/domain';
import { createChest, deleteChest, refreshChest, tapChest } from './chests.js';
import { redeemPrize } from './redeemPrize.js';
import { countSweepstakeEntries, deleteSweepstake, enterSweepstake, saveSweepstake } from './sweepstakes.js';

export const actions = {
  createChest: { callers: ['member'], role: 'operator', schema: createChestSchema, handler: createChest },
  deleteChest: { callers: ['member'], role: 'operator', schema: chestIdSchema, handler: deleteChest },
  tapChest: { callers: ['member'], schema: chestIdSchema, handler: tapChest },
  refreshChest: { callers: ['member', 'display'], schema: chestIdSchema, handler: refreshChest },
  saveSweepstake: { callers: ['member'], schema: saveSweepstakeSchema, handler: saveSweepstake },
  deleteSweepstake: { callers: ['member'], schema: sweepstakeIdSchema, handler: deleteSweepstake },
  enterSweepstake: { callers: ['member'], schema: sweepstakeIdSchema, handler: enterSweepstake },
  countSweepstakeEntries: {
    callers: ['member'],
    schema: sweepstakeIdSchema,
    handler: countSweepstakeEntries,
  },
  redeemPrize: {
    callers: ['member'],
    schema: redeemPrizeSchema,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    handler: redeemPrize,
  },
};
