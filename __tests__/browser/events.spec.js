import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';

test('a screenshot of a ticket in the dark theme decodes to its code', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Wallet');
  await expectText(page, 'Rooftop Jazz');
  await captureState(page, 'wallet-tickets');
  await pressButton(page, 'Show QR');
  const printedCode = await page.getByText(/^(\w{4} ){3}\w{4}$/).textContent();
  await captureState(page, 'ticket-default');

  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect(decodeQrCode(data, info.width, info.height, { inversionAttempts: 'dontInvert' }).data).toBe(
    printedCode.replaceAll(' ', ''),
  );
});

test("the map leads to the region's events and their tickets", async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await pressButton(page, 'Events');
  await expectText(page, 'Vinyl Fair');
  await captureState(page, 'region-events-default');
  await pressButton(page, /^Candombe Night/);
  await expectText(page, 'DJ Marea');
  await captureState(page, 'event-default');

  await pressButton(page, 'One more: Front table');

  await expectText(page, '1 ticket');
  await captureState(page, 'event-selected');
});

test('an organiser admits a guest by name', async ({ page }) => {
  await signInAsTestAccount(page, 'Renata Luz');
  await selectTab(page, 'Profile');
  await pressButton(page, /^Events Tickets/);
  await pressButton(page, /^Candombe Night/);
  await expectText(page, 'UYU 5,850');
  await captureState(page, 'manage-event-default');
  await pressButton(page, 'Edit event');
  await captureState(page, 'event-form-filled');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open the door scan');
  await captureState(page, 'door-camera');

  await page.getByRole('radio', { name: 'Name' }).click();
  await fillField(page, 'Search by name', 'bruno');
  await pressButton(page, 'Let in');

  await expectText(page, 'Valid ticket for one guest.');
  await captureState(page, 'door-admit');
});
