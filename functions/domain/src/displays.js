import { z } from 'zod';
import { photoUrlSchema } from './photos.js';
import { createDigitCodeSchema, createTextSchema, idSchema, PERIOD_CHECK, periodFields } from './schemas.js';

export const PAIR_CODE_LENGTH = 6;
export const DISPLAY_HEARTBEAT_MINUTES = 5;
/** A display's id is also its Auth uid. */
export const DISPLAY_ID_PREFIX = 'display-';

export const displayIdSchema = z.object({ displayId: idSchema });

export const pairDisplaySchema = z.object({
  placeId: idSchema,
  pairCode: createDigitCodeSchema(PAIR_CODE_LENGTH),
  name: createTextSchema({ maxLength: 40, requiredMessage: 'Enter a name for this display.' }),
});

export const adIdSchema = z.object({ adId: idSchema });

export const saveAdSchema = adIdSchema
  .extend({
    ...periodFields,
    displayId: idSchema,
    photoUrl: z.string('Add the picture of the ad.').pipe(photoUrlSchema),
    caption: createTextSchema({ maxLength: 80 }),
  })
  .check(PERIOD_CHECK);

export const setShowOnDisplaySchema = z.object({ showOnDisplay: z.boolean() });
