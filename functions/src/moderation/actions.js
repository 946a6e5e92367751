import {
  createReportSchema,
  HOUR_MS,
  placeIdSchema,
  resolveReportSchema,
  reviewPostSchema,
  setBlockSchema,
  setSuspensionSchema,
} from '@rambla/domain';
import { createReport } from './createReport.js';
import { listPostsToReview, reviewPost } from './postReview.js';
import { resolveReport } from './resolveReport.js';
import { setBlock } from './setBlock.js';
import { setSuspension } from './setSuspension.js';

export const actions = {
  setBlock: {
    callers: ['member'],
    schema: setBlockSchema,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    handler: setBlock,
  },
  createReport: {
    callers: ['member'],
    schema: createReportSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: createReport,
  },
  listPostsToReview: { callers: ['member'], schema: placeIdSchema, handler: listPostsToReview },
  reviewPost: { callers: ['member'], schema: reviewPostSchema, handler: reviewPost },
  resolveReport: { callers: ['member'], role: 'admin', schema: resolveReportSchema, handler: resolveReport },
  setSuspension: { callers: ['member'], role: 'admin', schema: setSuspensionSchema, handler: setSuspension },
};
