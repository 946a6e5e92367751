import { z } from 'zod';
import { amountCentsSchema } from './money.js';
import { createIntegerSchema, createTextSchema, idSchema, localDateSchema, timeSchema } from './schemas.js';

export const MAX_NIGHT_COUNT = 60;

const MINUTES_PER_DAY = 24 * 60;
const MAX_OPEN_INTERVAL_COUNT = 28;

const clockTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

function convertToMinutes(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns an entry of `openHours` in minutes of the day. An `end` of 00:00 is the end of the day. */
export function getOpenMinutes({ start, end }) {
  return { start: convertToMinutes(start), end: convertToMinutes(end) || MINUTES_PER_DAY };
}

/** Intervals are `{ start, end }` with an exclusive end. */
export function hasOverlap(firstInterval, secondInterval) {
  return firstInterval.start < secondInterval.end && secondInterval.start < firstInterval.end;
}

function hasOverlappingHours(openHours) {
  return openHours.some((entry, index) =>
    openHours
      .slice(index + 1)
      .some(
        (other) =>
          other.weekday === entry.weekday && hasOverlap(getOpenMinutes(entry), getOpenMinutes(other)),
      ),
  );
}

const openHoursSchema = z
  .array(z.object({ weekday: z.int().min(0).max(6), start: clockTimeSchema, end: clockTimeSchema }))
  .min(1, 'Open on at least one day.')
  .max(MAX_OPEN_INTERVAL_COUNT, {
    error: `Use at most ${MAX_OPEN_INTERVAL_COUNT} periods a week.`,
    abort: true,
  })
  .refine(
    (openHours) => openHours.map(getOpenMinutes).every(({ start, end }) => start < end),
    'Each period must end after it starts, on the same day.',
  )
  .refine((openHours) => !hasOverlappingHours(openHours), 'The periods of one day cannot overlap.');

/** `priceSchema` lets a form accept a typed amount. */
export function createCalendarSchema(priceSchema = amountCentsSchema) {
  const commonSchema = z.object({
    calendarId: idSchema.max(64),
    placeId: idSchema,
    title: createTextSchema({ maxLength: 60, requiredMessage: 'Enter a title.' }),
    priceCents: priceSchema,
    bookingModes: z
      .array(z.enum(['payment', 'request']))
      .min(1, 'Accept payment, requests or both.')
      .max(2),
    active: z.boolean(),
  });
  const hourlySchema = commonSchema.extend({
    kind: z.literal('hourly'),
    slotMinutes: createIntegerSchema(10, 720),
    noticeHours: createIntegerSchema(0, 720),
    openHours: openHoursSchema,
  });
  const dailySchema = commonSchema
    .extend({
      kind: z.literal('daily'),
      arrivalTime: clockTimeSchema,
      departureTime: clockTimeSchema,
      minNights: createIntegerSchema(1, MAX_NIGHT_COUNT),
    })
    .refine(({ arrivalTime, departureTime }) => departureTime <= arrivalTime, {
      path: ['departureTime'],
      error: 'Guests must leave before the next ones arrive.',
    });
  return z.discriminatedUnion('kind', [hourlySchema, dailySchema]);
}

export const setDateBlockedSchema = z.object({
  calendarId: idSchema,
  date: localDateSchema,
  isBlocked: z.boolean(),
});

export const setSlotBlockedSchema = z.object({
  calendarId: idSchema,
  start: timeSchema,
  isBlocked: z.boolean(),
});
