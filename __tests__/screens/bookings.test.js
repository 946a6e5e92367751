import { screen, waitFor } from '@testing-library/react-native';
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
  await launchApp({ user: provider });
  await selectTab('Profile');
  await pressButton('Calendars');
  await pressButton('Haircut');

  await pressButton('Confirm');
  await screen.findByText('Booking confirmed.');

  expect(await readRecord(`bookings/${bookingId}`)).toMatchObject({ status: 'confirmed' });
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
