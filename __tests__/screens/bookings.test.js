import { formatInTimeZone, HOUR_MS } from '@rambla/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { LONG_DATE_FORMAT } from '../../src/utils/formatTime.js';
import {
  fillField,
  pressButton,
  pressControl,
  selectTab,
  waitForStoredText,
} from '../support/app/interactions.js';
import { launchApp, restartApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, createCalendar, getSlotStartInDays } from '../support/factories/bookings.js';
import { readRecord } from '../support/server.js';

let provider;
let customer;
let calendar;

beforeEach(async () => {
  [provider, customer] = await Promise.all([createUser(), createUser()]);
  calendar = await createCalendar({ provider });
});

async function openOwnBooking() {
  await selectTab('Wallet');
  await pressControl('radio', 'My bookings');
  await pressButton('Haircut');
}

async function openAgenda({ title }) {
  await launchApp({ user: provider });
  await selectTab('Profile');
  await pressButton('Calendars');
  await pressButton(title);
}

test('a booking is readable after a restart without a network', async () => {
  const bookingId = await bookSlot(customer, calendar, getSlotStartInDays(3));
  await launchApp({ user: customer });
  await waitForStoredText(bookingId);

  await restartApp({ isOffline: true });
  await openOwnBooking();

  expect(await screen.findByText('Sarandí 612, Ciudad Vieja, Montevideo')).toBeOnTheScreen();
});

test('cancelling a booking withdraws its reminder', async () => {
  await bookSlot(customer, calendar, getSlotStartInDays(3));
  const { reminders } = await launchApp({ user: customer });
  await waitFor(() =>
    expect(reminders.replaceAll).toHaveBeenLastCalledWith([expect.objectContaining({ title: 'Haircut' })]),
  );

  await openOwnBooking();
  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  await waitFor(() => expect(reminders.replaceAll).toHaveBeenLastCalledWith([]));
});

test('a provider confirms a request in the agenda', async () => {
  const bookingId = await bookSlot(customer, calendar, getSlotStartInDays(3), { mode: 'request' });
  await openAgenda(calendar);

  await pressButton('Confirm');
  await screen.findByText('Booking confirmed.');

  expect(await readRecord(`bookings/${bookingId}`)).toMatchObject({ status: 'confirmed' });
});

test('the agenda shows a booking without a price as free', async () => {
  const freeCalendar = await createCalendar({ provider, title: 'Consultation', priceCents: 0 });
  const slotStart = getSlotStartInDays(3);
  await bookSlot(customer, freeCalendar, slotStart);
  await openAgenda(freeCalendar);

  await pressControl('radio', formatInTimeZone(slotStart, 'UTC', LONG_DATE_FORMAT));

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

test("the agenda names a time zone that is not the phone's", async () => {
  await openAgenda(await createCalendar({ provider, title: 'Trek', timeZone: 'Asia/Kathmandu' }));

  expect(await screen.findByText('0 bookings · Kathmandu time')).toBeOnTheScreen();
});

test('a slot that has started cannot be blocked', async () => {
  const openHours = range(7).map((weekday) => ({ weekday, start: '00:00', end: '01:00' }));

  await openAgenda(await createCalendar({ provider, title: 'Night shift', openHours }));

  expect(await screen.findByRole('button', { name: 'Block 00:00' })).toBeDisabled();
});

test('a request shows the time of its expiry', async () => {
  const slotStart = getSlotStartInDays(3);
  await bookSlot(customer, calendar, slotStart, { mode: 'request', now: new Date(slotStart - HOUR_MS) });
  await launchApp({ user: customer });

  await openOwnBooking();

  expect(await screen.findByText(/^The provider has until .*, 10:00/)).toBeOnTheScreen();
});

test('a new daily calendar is listed with its nightly price', async () => {
  await launchApp({ user: provider, link: `rambla://places/${calendar.placeId}` });
  await selectTab('Calendars');
  await pressButton('Offer');
  await pressControl('radio', 'Daily');
  await fillField('Title', 'River view room');
  await fillField('Price of a night (UYU)', '3200');

  await pressButton('Save calendar');

  expect(await screen.findByText('UYU 3,200 a night · Café Lua')).toBeOnTheScreen();
});

test('tapping a reminder opens its booking', async () => {
  await bookSlot(customer, calendar, getSlotStartInDays(3));
  const { reminders } = await launchApp({ user: customer });
  await waitFor(() => expect(reminders.replaceAll).toHaveBeenLastCalledWith([expect.anything()]));
  const [[{ route }]] = reminders.replaceAll.mock.lastCall;
  const [openRoute] = reminders.subscribeToTaps.mock.lastCall;

  openRoute(route);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
});

test('a departure before the shortest stay cannot be chosen', async () => {
  const room = await createCalendar({ kind: 'daily', title: 'River view room', minNights: 2 });
  await launchApp({ user: customer, link: `rambla://places/${room.placeId}` });
  await selectTab('Calendars');
  await pressButton('River view room');
  await pressButton('Next month');

  await pressButton(/day 16 /);

  expect(await screen.findByRole('button', { name: /day 17 / })).toBeDisabled();
});
