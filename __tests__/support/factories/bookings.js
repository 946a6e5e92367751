import { range } from 'es-toolkit/math/range';
import { randomUUID } from 'node:crypto';
import { buildPaymentFields } from '../../../dev/seed/support/buildPaymentFields.js';
import { readRecord, runAction } from '../server.js';
import { createUser } from './account.js';
import { createPlace } from './places.js';

/** The fields of both kinds; the schema keeps those of `kind`. By default it is open 09:00-18:00 every day. */
export function buildCalendarInput(overrides) {
  return {
    calendarId: randomUUID(),
    kind: 'hourly',
    title: 'Haircut',
    priceCents: 65_000,
    bookingModes: ['payment', 'request'],
    active: true,
    slotMinutes: 30,
    noticeHours: 0,
    openHours: range(7).map((weekday) => ({ weekday, start: '09:00', end: '18:00' })),
    arrivalTime: '15:00',
    departureTime: '11:00',
    minNights: 1,
    ...overrides,
  };
}

export async function createCalendar({
  provider,
  place: existingPlace,
  timeZone = 'UTC',
  ...inputOverrides
} = {}) {
  const owner = provider ?? (await createUser());
  const place = existingPlace ?? (await createPlace({ creator: owner, location: { timeZone } }));
  const input = buildCalendarInput({ placeId: place.id, ...inputOverrides });
  await runAction(owner, 'saveCalendar', input);
  return readRecord(`calendars/${input.calendarId}`);
}

async function createBooking(
  customer,
  calendar,
  { selection, unitCount, mode = 'payment', paymentToken = 'approved', ...contextOverrides },
) {
  const payment = buildPaymentFields(calendar.priceCents * unitCount, { paymentToken });
  const { purchaseId } = await runAction(
    customer,
    'createBooking',
    { ...payment, calendarId: calendar.id, mode, selection },
    contextOverrides,
  );
  return purchaseId;
}

/** Books the slot at `startTime` and returns the booking's id. `options` are `mode`, `paymentToken` and context overrides. */
export function bookSlot(customer, calendar, startTime, options) {
  return createBooking(customer, calendar, {
    selection: { start: new Date(startTime).getTime() },
    unitCount: 1,
    ...options,
  });
}

export function bookStay(customer, calendar, [arrivalDate, departureDate], options) {
  const unitCount = (Date.parse(departureDate) - Date.parse(arrivalDate)) / 86_400_000;
  return createBooking(customer, calendar, {
    selection: { arrivalDate, departureDate },
    unitCount,
    ...options,
  });
}

/** Returns 10:00 UTC on the day `dayCount` days from now. */
export function getSlotStartInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).setUTCHours(10, 0, 0, 0);
}
