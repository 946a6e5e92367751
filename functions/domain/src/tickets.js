import { z } from 'zod';
import { eventIdSchema, MAX_TICKET_TYPE_COUNT } from './events.js';
import { paymentFields } from './payments.js';
import { createTextSchema, hasUniqueValues, idSchema } from './schemas.js';

export const MAX_TICKETS_PER_PURCHASE = 10;
export const TICKET_CODE_LENGTH = 16;

/** Returns a typed Crockford base32 code in its canonical form: capitals, no separators, and 0 and 1 for O, I and L. */
export function normalizeBase32Code(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const buyTicketsSchema = eventIdSchema.extend({
  ...paymentFields,
  lines: z
    .array(z.object({ ticketTypeId: idSchema, qty: z.int().min(1) }))
    .min(1)
    .max(MAX_TICKET_TYPE_COUNT)
    .refine((lines) => hasUniqueValues(lines, 'ticketTypeId'))
    .refine(
      (lines) => lines.reduce((sum, { qty }) => sum + qty, 0) <= MAX_TICKETS_PER_PURCHASE,
      `Buy at most ${MAX_TICKETS_PER_PURCHASE} tickets at a time.`,
    ),
});

export const ticketIdSchema = z.object({ ticketId: idSchema });

/** `target` is a scanned or typed code, or the id of a ticket found by name. A QR code holds at most 7,089 characters. */
export const scanTicketSchema = eventIdSchema.extend({
  scanId: z.uuid(),
  target: z.union([z.object({ code: z.string().max(7089).overwrite(normalizeBase32Code) }), ticketIdSchema]),
});

export const listAttendeesSchema = eventIdSchema.extend({
  text: createTextSchema({ maxLength: 100 }),
  afterTicketId: idSchema.nullable(),
});
