import { z } from 'zod';
import { photoUrlSchema } from './photos.js';
import { createIntegerSchema, createTextSchema, idSchema, timeSchema } from './schemas.js';
import { normalizeBase32Code } from './tickets.js';

// A giveaway is a treasure chest or a sweepstake.

export const CLAIM_CODE_LENGTH = 6;
export const GLOBAL_REGION_KEY = 'global';

const prizeSchema = createTextSchema({ maxLength: 60, requiredMessage: 'Say what can be won.' });

export const chestIdSchema = z.object({ chestId: idSchema });

/** A null `opensAt` opens the chest at once. */
export const createChestSchema = chestIdSchema.extend({
  displayId: idSchema,
  prize: prizeSchema,
  opensAt: timeSchema.nullable(),
  durationMinutes: createIntegerSchema(1, 60),
  isInPersonOnly: z.boolean(),
});

export const sweepstakeIdSchema = z.object({ sweepstakeId: idSchema });

/** A null `placeId` makes it global. */
export const saveSweepstakeSchema = sweepstakeIdSchema
  .extend({
    placeId: idSchema.nullable(),
    prize: prizeSchema,
    sponsor: createTextSchema({ maxLength: 60, requiredMessage: 'Name who gives the prize.' }),
    rules: createTextSchema({
      maxLength: 2000,
      isMultiline: true,
      requiredMessage: 'Say who can take part and how to claim the prize.',
    }),
    photoUrl: photoUrlSchema.nullable(),
    entryDeadline: timeSchema,
    drawAt: timeSchema,
  })
  .refine(({ entryDeadline, drawAt }) => entryDeadline <= drawAt, {
    path: ['drawAt'],
    error: 'The draw cannot be before the entry deadline.',
  });

export const redeemPrizeSchema = z.object({
  placeId: idSchema.nullable(),
  claimCode: z
    .string()
    .max(40)
    .overwrite(normalizeBase32Code)
    .length(CLAIM_CODE_LENGTH, `A claim code has ${CLAIM_CODE_LENGTH} letters and digits.`),
});

/** Returns scheduled, open, drawing or awarded. The stored status can lag behind the clock by a minute. */
export function getChestPhase({ status, opensAt, closesAt }, now) {
  if (status === 'awarded') {
    return status;
  }
  if (now < opensAt) {
    return 'scheduled';
  }
  return now < closesAt ? 'open' : 'drawing';
}

/** `kindName` is chest or sweepstake. */
export function getPrizeId(kindName, giveawayId) {
  return `${kindName}_${giveawayId}`;
}
