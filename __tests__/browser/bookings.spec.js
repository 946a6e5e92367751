import { formatInTimeZone } from '@rambla/domain';
import { minBy } from 'es-toolkit/array/minBy';
import { LONG_DATE_FORMAT } from '../../src/utils/formatTime.js';
import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, createCalendar, getSlotStartInDays } from '../support/factories/bookings.js';
import { createPlace } from '../support/factories/places.js';
import { listRecords, runAction } from '../support/server.js';

/** Selects the day of the first seeded haircuts: tomorrow, or today if midnight has passed since the seed ran. */
async function selectSeededDay(page) {
  const { start, timeZone } = minBy(
    await listRecords('bookings', { placeName: 'Barbería Norte' }),
    (booking) => booking.start,
  );
  await page.getByRole('radio', { name: formatInTimeZone(start, timeZone, LONG_DATE_FORMAT) }).click();
}

test('a customer books and pays for a slot', async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await openPlace(page, 'Barbería Norte');
  await selectTab(page, 'Calendars');
  await expectText(page, 'Haircut with Gonzalo');
  await captureState(page, 'place-calendars-default');
  await pressButton(page, /^Haircut/);
  await selectSeededDay(page);
  await pressButton(page, '10:00');
  await captureState(page, 'book-slot-selected');

  await pressButton(page, 'Book and pay');
  await pressButton(page, /^Approve The/);

  await expectText(page, 'Provider');
  await captureState(page, 'booking-confirmed');
});

test('two taps choose the nights of a stay', async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await openPlace(page, 'Posada del Río');
  await selectTab(page, 'Calendars');
  await pressButton(page, /^River view room/);
  await pressButton(page, 'Next month');

  await pressButton(page, /day 18 /);
  await pressButton(page, /day 21 /);

  await expectText(page, 'UYU 9,600');
  await captureState(page, 'book-stay-selected');
});

test("a provider sees the day's bookings and the waiting requests", async ({ page }) => {
  await signInAsTestAccount(page, 'Gonzalo Vera');
  await selectTab(page, 'Profile');
  await pressButton(page, /^Calendars/);
  await pressButton(page, /^Haircut/);

  await selectSeededDay(page);

  await expectText(page, 'Emilio Sosa');
  await expectText(page, '2 waiting');
  await captureState(page, 'agenda-default');
  await pressButton(page, 'Edit calendar');
  await captureState(page, 'calendar-form-hourly');
});

test("a customer sees the provider's answer to a request", async ({ page }) => {
  const [customer, provider] = await Promise.all([createUser(), createUserFromSeedProfile('gonzalo')]);
  const bookingId = await bookSlot(
    customer,
    await createCalendar({ provider, timeZone: 'Europe/Lisbon' }),
    getSlotStartInDays(3),
    {
      mode: 'request',
    },
  );
  await openApp(page, customer, 'Booking', { bookingId });
  await captureLoadedState(page, 'booking-requested');

  await runAction(provider, 'declineBooking', { bookingId });

  await expectText(page, 'Declined');
  await captureState(page, 'booking-declined');
});

test('a provider offers a room by the night', async ({ page }) => {
  const place = await createPlace({ name: 'Hostal del Puerto' });
  await openApp(page, await createUser(), 'Place', { placeId: place.id, tab: 'calendars' });

  await pressButton(page, 'Offer');
  await page.getByRole('radio', { name: 'Daily' }).click();
  await fillField(page, 'Title', 'Room with a balcony');
  await fillField(page, 'Price of a night', '2400');
  await captureState(page, 'calendar-form-daily');
  await pressButton(page, 'Save calendar');

  await pressButton(page, /^Room with a balcony/);
  await expectText(page, 'Block this night');
  await captureLoadedState(page, 'agenda-empty');
});
