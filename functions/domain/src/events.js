import { z } from 'zod';
import { amountCentsSchema } from './money.js';
import { photoUrlSchema } from './photos.js';
import {
  createIntegerSchema,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  PERIOD_CHECK,
  periodFields,
} from './schemas.js';

export const MAX_TICKET_TYPE_COUNT = 10;
export const MAX_ATTRACTION_COUNT = 30;
export const MAX_DOOR_STAFF_COUNT = 20;

const nameSchema = createTextSchema({ maxLength: 60, requiredMessage: 'Enter a name.' });

export const eventIdSchema = z.object({ eventId: idSchema });

/** `priceSchema` lets a form accept typed amounts. */
export function createEventSchema(priceSchema = amountCentsSchema) {
  const ticketTypeSchema = z.object({
    ticketTypeId: idSchema,
    name: nameSchema,
    priceCents: priceSchema,
    quantity: createIntegerSchema(1, 100_000),
  });

  return eventIdSchema
    .extend({
      ...periodFields,
      placeId: idSchema,
      title: createTextSchema({ maxLength: 80, requiredMessage: 'Enter a title.' }),
      description: createTextSchema({ maxLength: 2000, isMultiline: true }),
      photoUrl: photoUrlSchema.nullable(),
      ticketTypes: z
        .array(ticketTypeSchema)
        .max(MAX_TICKET_TYPE_COUNT)
        .refine((ticketTypes) => hasUniqueValues(ticketTypes, 'ticketTypeId')),
      attractions: z
        .array(z.object({ name: nameSchema, ...periodFields }).check(PERIOD_CHECK))
        .max(MAX_ATTRACTION_COUNT),
    })
    .check(PERIOD_CHECK)
    .superRefine(({ attractions, startsAt, endsAt }, context) => {
      const index = attractions.findIndex(
        (attraction) => attraction.startsAt < startsAt || attraction.endsAt > endsAt,
      );
      if (index >= 0) {
        context.addIssue({
          code: 'custom',
          path: ['attractions', index, 'startsAt'],
          message: 'An attraction must take place during the event.',
        });
      }
    });
}

export const setDoorStaffSchema = eventIdSchema.extend({
  staffIds: z.array(idSchema).max(MAX_DOOR_STAFF_COUNT),
});

export function isEventOnSale(event, now) {
  return event.published && !event.isCancelled && !event.isSalePaused && event.endsAt > now;
}
