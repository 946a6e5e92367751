import { z } from 'zod';
import { idSchema } from './schemas.js';
import { postIdSchema } from './timeline.js';

export const REPORT_COUNT_TO_HIDE_POST = 3;

export const REPORT_REASON_LABELS = {
  spam: 'Spam or scam',
  harassment: 'Harassment or hate',
  sexual: 'Sexual content',
  illegal: 'Violence or something illegal',
  other: 'Something else',
};

export const otherUserSchema = z.object({ otherUserId: idSchema });

export const setBlockSchema = otherUserSchema.extend({ isBlocked: z.boolean() });

export const setSuspensionSchema = otherUserSchema.extend({ isSuspended: z.boolean() });

export const createReportSchema = z.object({
  targetType: z.enum(['user', 'message', 'post', 'product']),
  targetId: idSchema,
  reason: z.enum(Object.keys(REPORT_REASON_LABELS)),
});

export const resolveReportSchema = z.object({
  reportId: idSchema,
  decision: z.enum(['dismiss', 'remove', 'suspend']),
});

export const reviewPostSchema = postIdSchema.extend({ decision: z.enum(['dismiss', 'remove']) });

/** Returns true if the owner of `account` has blocked `userId` or is blocked by them. */
export function hasBlockBetween(account, userId) {
  return account.blockedUserIds.includes(userId) || account.blockedByUserIds.includes(userId);
}
