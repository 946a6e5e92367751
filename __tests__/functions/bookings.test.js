import { ACTIVE_BOOKING_STATUSES, hasOverlap, listTakenIntervals } from '@rambla/domain';
import AsyncLock from 'async-lock';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import createRandom from 'seedrandom';
import { closeDueBookings } from '../../functions/src/bookings/bookingChanges.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, bookStay, buildCalendarInput, createCalendar } from '../support/factories/bookings.js';
import { getNetChargedCents, listCharges } from '../support/payments.js';
import { buildContext, countOutcomes, listRecords, readRecord, runAction } from '../support/server.js';

const now = new Date('2027-02-01T00:00:00Z');
const SLOT_START = '2027-03-01T10:00:00Z';

let provider;
let customer;
let calendar;

beforeEach(async () => {
  [provider, customer] = await Promise.all([createUser(), createUser()]);
  calendar = await createCalendar({ provider });
});

const bookSlotAt = (startTime = SLOT_START, options = {}) =>
  bookSlot(customer, calendar, startTime, { now, ...options });
const cancelBookingAt = (user, bookingId, time) =>
  runAction(user, 'cancelBooking', { bookingId }, { now: new Date(time) });
const readStatus = async (bookingId) => (await readRecord(`bookings/${bookingId}`)).status;
const listBookings = () => listRecords('bookings', { calendarId: calendar.id });

describe('slots', () => {
  test('of 20 simultaneous bookings, one is confirmed and one is charged', async () => {
    expect(await countOutcomes(range(20).map(() => bookSlotAt()))).toEqual({ fulfilled: 1, slot_taken: 19 });

    expect(await listBookings()).toMatchObject([{ status: 'confirmed' }]);
    expect(await listCharges(provider.id)).toHaveLength(1);
  });

  test('the database decides between two server instances', async () => {
    const outcomes = await countOutcomes(
      range(2).map(() => bookSlotAt(SLOT_START, { lock: new AsyncLock() })),
    );

    expect(outcomes).toEqual({ fulfilled: 1, slot_taken: 1 });
  });

  test('in Kathmandu, 09:00 is accepted and 09:15 is refused', async () => {
    calendar = await createCalendar({ timeZone: 'Asia/Kathmandu' });

    await expect(bookSlotAt('2027-03-01T09:15:00+05:45')).rejects.toMatchObject({ code: 'time_not_offered' });
    expect(await readStatus(await bookSlotAt('2027-03-01T09:00:00+05:45'))).toBe('confirmed');
  });

  test('a slot within the minimum notice is refused', async () => {
    calendar = await createCalendar({ noticeHours: 2 });

    await expect(bookSlotAt(SLOT_START, { now: new Date('2027-03-01T08:30:00Z') })).rejects.toMatchObject({
      code: 'time_not_offered',
    });
  });

  test.each([
    ['setDateBlocked', { date: '2027-03-01' }],
    ['setSlotBlocked', { start: Date.parse(SLOT_START) }],
  ])('%s takes the slot off offer', async (actionName, input) => {
    await runAction(provider, actionName, { calendarId: calendar.id, isBlocked: true, ...input }, { now });

    await expect(bookSlotAt()).rejects.toMatchObject({ code: 'time_not_offered' });
  });

  test('a declined payment holds no time', async () => {
    await bookSlotAt(SLOT_START, { paymentToken: 'declined' });

    expect(await readStatus(await bookSlotAt())).toBe('confirmed');
  });
});

describe('stays', () => {
  beforeEach(async () => {
    calendar = await createCalendar({ kind: 'daily', minNights: 2 });
  });

  test.each([
    [['2027-03-01', '2027-03-04'], ['2027-03-03', '2027-03-05'], { slot_taken: 1 }],
    [['2027-03-29', '2027-04-02'], ['2027-04-01', '2027-04-03'], { slot_taken: 1 }],
    [['2027-03-01', '2027-03-04'], ['2027-03-04', '2027-03-06'], { fulfilled: 1 }],
  ])('after %j, booking %j gives %j', async (firstStay, secondStay, expected) => {
    await bookStay(customer, calendar, firstStay, { now });

    expect(await countOutcomes([bookStay(customer, calendar, secondStay, { now })])).toEqual(expected);
  });

  test.each(['2027-03-02', '2027-05-01'])(
    'from 1 March to %s is outside 2 to 60 nights',
    async (departureDate) => {
      await expect(
        bookStay(customer, calendar, ['2027-03-01', departureDate], { now }),
      ).rejects.toMatchObject({ code: 'night_count_invalid' });
    },
  );
});

describe('cancelling', () => {
  test('24 h 1 min before the start refunds the booking', async () => {
    await cancelBookingAt(customer, await bookSlotAt(), '2027-02-28T09:59:00Z');

    expect(await getNetChargedCents(provider.id)).toBe(0);
  });

  test('23 h 59 min before the start is refused with the reason', async () => {
    const cancellation = cancelBookingAt(customer, await bookSlotAt(), '2027-02-28T10:01:00Z');

    await expect(cancellation).rejects.toMatchObject({
      code: 'cancellation_too_late',
      values: { noticeHours: 24 },
    });
  });

  test('is always open to the provider', async () => {
    const bookingId = await bookSlotAt();

    await cancelBookingAt(provider, bookingId, '2027-03-01T09:59:00Z');

    expect(await readStatus(bookingId)).toBe('cancelled');
  });

  test('frees the slot and keeps the record', async () => {
    await cancelBookingAt(customer, await bookSlotAt(), now);

    await bookSlotAt();

    expect(await listBookings()).toMatchObject([{ status: 'cancelled' }, { status: 'confirmed' }]);
  });
});

describe('requests', () => {
  test('hold their time', async () => {
    await bookSlotAt(SLOT_START, { mode: 'request' });

    await expect(bookSlotAt()).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test('cannot be confirmed by their customer', async () => {
    const bookingId = await bookSlotAt(SLOT_START, { mode: 'request' });

    await expect(runAction(customer, 'confirmBooking', { bookingId }, { now })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test.each([
  ['request', '2027-02-01T23:59:00Z', 'requested'],
  ['request', '2027-02-02T00:00:00Z', 'declined'],
  ['payment', '2027-03-01T10:30:00Z', 'completed'],
])('the job leaves a booking by %s at %s as %s', async (mode, jobTime, expectedStatus) => {
  const bookingId = await bookSlotAt(SLOT_START, { mode });

  await closeDueBookings(buildContext({ now: new Date(jobTime) }));

  expect(await readStatus(bookingId)).toBe(expectedStatus);
});

test("the confirmation's calendar file has the start in UTC and the title as plain text", async () => {
  calendar = await createCalendar({ title: 'Cut; shave,\nEND:VEVENT' });
  await bookSlotAt();

  const [{ calendarFile }] = await listRecords('mailOutbox', { recipientId: customer.id });

  expect(calendarFile).toContain('DTSTART:20270301T100000Z\r\n');
  expect(calendarFile).toContain('SUMMARY:Cut\\; shave\\, END:VEVENT\r\n');
});

test('after a seeded sequence of bookings, releases and edits, availability equals the active bookings, which never overlap', async () => {
  const random = createRandom('bookings');
  const pickRandom = (items) => items[Math.floor(random() * items.length)];
  const runOnRandomBooking = async (actionName) =>
    runAction(provider, actionName, { bookingId: pickRandom(await listBookings())?.id }, { now });
  const bookRandomSlot = async () =>
    bookSlot(
      await createUser(),
      calendar,
      Date.parse('2027-03-01T09:00:00Z') + pickRandom(range(8)) * 1_800_000,
      { now, mode: pickRandom(['payment', 'request']) },
    );
  const operations = [
    ...range(4).map(() => bookRandomSlot),
    () => runOnRandomBooking('cancelBooking'),
    () => runOnRandomBooking('declineBooking'),
    () =>
      runAction(
        provider,
        'saveCalendar',
        buildCalendarInput({
          calendarId: calendar.id,
          placeId: calendar.placeId,
          slotMinutes: pickRandom([30, 60, 90]),
        }),
      ),
  ];

  for (let stepIndex = 0; stepIndex < 80; stepIndex += 1) {
    await pickRandom(operations)().catch((error) => expect(error.name).toBe('DomainError'));
  }

  const activeBookings = (await listBookings()).filter(({ status }) =>
    ACTIVE_BOOKING_STATUSES.includes(status),
  );
  const intervals = sortBy(
    activeBookings.map(({ interval }) => interval),
    ['start'],
  );
  expect(intervals.length).toBeGreaterThan(1);
  expect(intervals.slice(1).filter((interval, index) => hasOverlap(interval, intervals[index]))).toEqual([]);
  expect(
    sortBy(listTakenIntervals(await listRecords(`calendars/${calendar.id}/availability`)), ['start']),
  ).toEqual(intervals);
});

test('a request at an outdated price is refused', async () => {
  calendar.priceCents -= 1;

  await expect(bookSlotAt(SLOT_START, { mode: 'request' })).rejects.toMatchObject({ code: 'price_changed' });
});

test('the provider gets a mail about a request', async () => {
  await bookSlotAt(SLOT_START, { mode: 'request' });

  expect(await listRecords('mailOutbox', { recipientId: provider.id })).toMatchObject([
    { subject: 'A request waits for your answer: Haircut' },
  ]);
});
