import { z } from 'zod';
import { listSharedInterests } from './account.js';
import { otherUserSchema } from './moderation.js';

export const CARD_EXCLUSION_DAYS = 30;

export const setGameEnabledSchema = z.object({ gameEnabled: z.boolean(), hasConfirmedAge: z.boolean() });

export const listGameCardsSchema = z.object({
  cursor: z
    .object({ hasSharedInterest: z.boolean(), afterUserId: otherUserSchema.shape.otherUserId.nullable() })
    .nullable(),
});

export const actOnCardSchema = otherUserSchema.extend({ action: z.enum(['like', 'pass']) });

/** Returns shared interests as a rounded percentage of all interests of the two users; 0 if they have none. */
export function computeMatchScore(firstUser, secondUser) {
  const unionCount = new Set([...firstUser.interests, ...secondUser.interests]).size;
  return unionCount === 0
    ? 0
    : Math.round((listSharedInterests(firstUser, secondUser).length / unionCount) * 100);
}
