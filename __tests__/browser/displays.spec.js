import { seedAds } from '../../dev/seed/displays.js';
import { captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import { expectText, pressButton, selectTab, signInAsTestAccount } from '../support/browser/interactions.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createAd, createChest, createVenue, pairDisplay } from '../support/factories/displays.js';
import { createOrder, createProduct } from '../support/factories/market.js';
import { createCheckIn } from '../support/factories/places.js';
import { runAction, server } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

async function createGuestsAndOrders({ operator, place }) {
  const product = await createProduct({ seller: operator, place });
  const guests = await Promise.all(
    ['lucia', 'mateo', 'sofia', 'bruno', 'julieta'].map(createUserFromSeedProfile),
  );
  for (const [index, guest] of guests.entries()) {
    await runAction(guest, 'setShowOnDisplay', { showOnDisplay: true });
    await createCheckIn(guest, place);
    if (index < 3) {
      const orderId = await createOrder(guest, [{ product, qty: 3 }]);
      await runAction(operator, 'setReceivedQty', {
        orderId,
        lines: [{ productId: product.id, receivedQty: 3 - index }],
      });
    }
  }
  return guests;
}

/** Opens the preview as a new display, and returns its pair code. */
async function openPairingScreen(page) {
  await page.goto('/');
  await pressButton(page, 'Use this device as a venue display');
  return page.getByRole('img', { name: /Pair code \d{6}/ }).textContent();
}

test.describe('on a television', () => {
  test.use({ viewport: { width: 1920, height: 1080 }, deviceScaleFactor: 1 });

  test('a display goes from pairing to the winner of a chest', async ({ page }) => {
    const venue = await createVenue();
    await runAction(venue.operator, 'updatePlace', {
      placeId: venue.place.id,
      name: 'Bar Estrella',
      category: 'bar',
      photoUrl: null,
    });
    const [guest] = await createGuestsAndOrders(venue);
    const pairCode = await openPairingScreen(page);
    await captureState(page, 'display-pairing');

    const { displayId } = await pairDisplay(venue, pairCode);
    await expectText(page, '2/3');
    await captureState(page, 'display-idle');
    await seedAds(server, venue.operator, displayId);
    await captureState(page, 'display-default');
    const chest = await createChest(venue.operator, displayId);
    await runAction(guest, 'tapChest', chest);
    await expectText(page, '1 person has tapped');
    await captureState(page, 'display-chest');
    await runAction(guest, 'refreshChest', chest, { now: getTimeInHours(1) });

    await expectText(page, 'Lucía Pereira wins');
    await captureState(page, 'display-winner');
  });

  test('an offline display keeps its ad and says that it is reconnecting', async ({ page, context }) => {
    const venue = await createVenue();
    const { displayId } = await pairDisplay(venue, await openPairingScreen(page));
    await createAd(venue.operator, displayId, { caption: 'Two coffees for the price of one' });
    await expectText(page, 'Two coffees');
    await captureState(page, 'display-ad-caption');

    await context.setOffline(true);

    await expectText(page, 'Offline · reconnecting');
    await expectText(page, 'Two coffees');
    await captureState(page, 'display-offline');
  });
});

test('a guest opens the chest on the place page', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await pressButton(page, 'Your last check-in: Café Lua');
  await pressButton(page, /^A treasure chest is open/);
  await expectText(page, 'taps so far');
  await captureState(page, 'chest-open');

  await pressButton(page, 'Open chest');

  await expectText(page, 'You are in');
  await captureState(page, 'chest-waiting');
});

test('a member enters a sweepstake from the map', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await pressButton(page, 'Sweepstakes');
  await expectText(page, 'A year of concerts');
  await captureState(page, 'sweepstakes-default');
  await pressButton(page, /^Two nights by the river/);
  await expectText(page, 'Entries close in');
  await captureState(page, 'sweepstake-open');

  await pressButton(page, 'Enter');

  await expectText(page, 'You are entered');
});

test("an operator reaches a display's ads from the console", async ({ page }) => {
  await signInAsTestAccount(page, 'Inés Cabral');
  await selectTab(page, 'Profile');
  await pressButton(page, /^Venue displays/);
  await pressButton(page, /^Café Lua Sarandí/);
  await expectText(page, 'Last online');
  await captureState(page, 'operator-console-default');
  for (const [label, stateName] of [
    ['Pair a display', 'pair-display-empty'],
    ['New treasure chest', 'create-chest-empty'],
    ['New sweepstake', 'sweepstake-form-empty'],
    ['Redeem a claim code', 'redeem-prize-empty'],
  ]) {
    await pressButton(page, label);
    await captureState(page, stateName);
    await pressButton(page, 'Close');
  }

  await pressButton(page, /^Counter TV/);

  await expectText(page, 'Without a caption');
  await captureState(page, 'manage-display-default');
});
