import { kebabCase } from 'es-toolkit/string/kebabCase';
import decodeQrCode from 'jsqr';
import { randomUUID } from 'node:crypto';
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
import { openApp } from '../support/browser/navigation.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { openDirectChat, sendMessage } from '../support/factories/social.js';
import { runAction } from '../support/server.js';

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

test('a stored ticket opens offline', async ({ page, context }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Wallet');
  await expectText(page, 'Rooftop Jazz');
  await context.setOffline(true);

  await pressButton(page, 'Show QR');

  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await captureState(page, 'ticket-stored');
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

test('the door names each reason for a refusal', async ({ page }) => {
  const [organiser, guest] = await Promise.all([createUser(), createUserFromSeedProfile('bruno')]);
  const event = await createEvent(organiser);
  const [usedTicket, refundedTicket] = await buyTickets(guest, event, 2);
  const [otherTicket] = await buyTickets(guest, await createEvent(organiser));
  await runAction(organiser, 'scanTicket', {
    eventId: event.eventId,
    scanId: randomUUID(),
    target: { code: usedTicket.code },
  });
  await runAction(organiser, 'refundTicket', { ticketId: refundedTicket.id });
  await openApp(page, organiser, 'Door', { eventId: event.eventId });
  await page.getByRole('radio', { name: 'Code' }).click();
  await captureState(page, 'door-code');

  async function checkCode(code, expectedHeading) {
    await fillField(page, 'Ticket code', code);
    await pressButton(page, 'Check ticket');
    await expectText(page, expectedHeading);
    await captureState(page, `door-${kebabCase(expectedHeading)}`);
    await pressButton(page, 'Next ticket');
  }

  await checkCode(usedTicket.code, 'Already used');
  await checkCode(refundedTicket.code, 'Refunded');
  await checkCode(otherTicket.code, 'Wrong event');
  await checkCode('0000 0000 0000 0000', 'Unknown code');
  await page.route('**/us-central1/events', (route) => route.abort());
  await checkCode(usedTicket.code, 'Not checked');
});

test('a draft says who can see it', async ({ page }) => {
  const organiser = await createUser();
  const { eventId } = await createEvent(organiser, { isDraft: true });

  await openApp(page, organiser, 'ManageEvent', { eventId });

  await expectText(page, 'Only you can see this event');
  await captureState(page, 'manage-event-draft');
});

test("door staff are offered from the organiser's chats", async ({ page }) => {
  const [organiser, friend] = await Promise.all([createUser(), createUserFromSeedProfile('bruno')]);
  await sendMessage(organiser, await openDirectChat(organiser, friend));
  await openApp(page, organiser, 'ManageEvent', { eventId: (await createEvent(organiser)).eventId });

  await pressButton(page, 'Add door staff');

  await expectText(page, 'Bruno Acosta');
  await captureState(page, 'manage-event-staff');
});

test('a cancelled event sells no tickets', async ({ page }) => {
  const organiser = await createUser();
  const { eventId } = await createEvent(organiser);
  await runAction(organiser, 'cancelEvent', { eventId });

  await openApp(page, await createUser(), 'Event', { eventId });

  await expectText(page, 'Not on sale');
  await captureState(page, 'event-cancelled');
});
