import { z } from 'zod';
import { ADULT_AGE_YEARS, getAgeThisYear, listSharedInterests } from './account.js';
import { otherUserSchema } from './moderation.js';

export const CARD_EXCLUSION_DAYS = 30;

export const setGameEnabledSchema = z.object({ gameEnabled: z.boolean(), hasConfirmedAge: z.boolean() });

export const listGameCardsSchema = z.object({
  cursor: z
    .object({ hasSharedInterest: z.boolean(), afterUserId: otherUserSchema.shape.otherUserId.nullable() })
    .nullable(),
});

export const actOnCardSchema = otherUserSchema.extend({ action: z.enum(['like', 'pass']) });

/** Returns `eligible`, `underage`, or `needsConfirmation` in the year in which the user turns 18. */
export function getGameEligibility(birthYear, now) {
  const age = getAgeThisYear(birthYear, now);
  if (age === ADULT_AGE_YEARS) {
    return 'needsConfirmation';
  }
  return age > ADULT_AGE_YEARS ? 'eligible' : 'underage';
}

/** Returns shared interests as a rounded percentage of all interests of the two users; 0 if they have none. */
export function computeMatchScore(firstUser, secondUser) {
  const unionCount = new Set([...firstUser.interests, ...secondUser.interests]).size;
  return unionCount === 0
    ? 0
    : Math.round((listSharedInterests(firstUser, secondUser).length / unionCount) * 100);
}
