import { captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import {
  expectText,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';

const selectTomorrow = (page) =>
  page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();

test('a customer books and pays for a slot', async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await openPlace(page, 'Barbería Norte');
  await selectTab(page, 'Calendars');
  await expectText(page, 'Haircut with Gonzalo');
  await captureState(page, 'place-calendars-default');
  await pressButton(page, /^Haircut/);
  await selectTomorrow(page);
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

  await selectTomorrow(page);

  await expectText(page, 'Emilio Sosa');
  await expectText(page, '2 waiting');
  await captureState(page, 'agenda-default');
  await pressButton(page, 'Edit calendar');
  await captureState(page, 'calendar-form-hourly');
});
