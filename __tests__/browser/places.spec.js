import { captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
  signInWithCode,
} from '../support/browser/interactions.js';
import { createUser } from '../support/factories/account.js';

test('a tap on the map offers the places within 150 m', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await expect(page.getByRole('button', { name: /^Café Lua, \d+ here/ })).toBeVisible();
  await expectText(page, 'Terraza Sur');
  await captureState(page, 'home-default');

  // At zoom 14 this is the position of Sala Candombe, on the map that is centred on Café Lua.
  await page.getByTestId('map').dispatchEvent('click', { clientX: 301, clientY: 423 });
  await expectText(page, '3 places within 150 m');
  await expectText(page, 'Montevideo');
  await captureState(page, 'place-picker-default');
  await pressButton(page, /^Sala Candombe/);

  await expectText(page, 'This ends your check-in at Café Lua.');
  await captureState(page, 'check-in-virtual');
});

test('a user finds a far city, creates a place there and is listed in People', async ({ page }) => {
  await signInWithCode(page, await createUser({ displayName: 'Noa Klein' }));
  await pressButton(page, 'Search places or addresses');
  await captureState(page, 'search-empty');
  await fillField(page, 'Search places or addresses', 'München');
  await page
    .getByRole('button', { name: /^Munich/ })
    .first()
    .click();
  await expectText(page, 'within 150 m');
  await captureState(page, 'place-picker-empty');

  await pressButton(page, 'Create place');
  await fillField(page, 'Name', 'Kaffeehaus Mond');
  await page.getByRole('radio', { name: 'Café' }).click();
  await captureState(page, 'create-place-filled');
  await pressButton(page, 'Save place');
  await pressButton(page, 'Check in virtually');

  await expect(page.getByRole('button', { name: 'You, here virtually' })).toBeVisible();
  await captureState(page, 'place-people-first');
});

test('search finds places and addresses', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await pressButton(page, 'Search places or addresses');

  await fillField(page, 'Search places or addresses', 'mercado');

  await expectText(page, 'Places on Rambla');
  await expectText(page, 'On the map');
  await captureState(page, 'search-results');
});

test('the header of a place collapses as People scrolls', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await openPlace(page, 'Café Lua');
  await selectTab(page, 'People');
  await expectText(page, 'Mateo');
  await captureState(page, 'place-people-default');

  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 180);

  await expect(page.getByRole('heading', { name: 'Café Lua' })).toHaveCount(2);
  await captureState(page, 'place-people-collapsed');
});

test('with location denied, the map says how to check in virtually', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await pressButton(page, 'Check in');
  await expectText(page, 'Use your location?');
  await captureState(page, 'home-permission');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Deny');

  await expectText(page, 'Location is off');
  await captureState(page, 'home-location-denied');
});

test('offline, the banner shows and check-in is disabled until the network returns', async ({
  page,
  context,
}) => {
  const checkInButton = page.getByRole('button', { name: 'Check in', exact: true });
  await signInAsTestAccount(page, 'Ana Souza');
  await expectText(page, 'Checked in at');
  await captureState(page, 'home-default');

  await context.setOffline(true);
  await expectText(page, 'You are offline');
  await expect(checkInButton).toBeDisabled();
  await captureState(page, 'home-offline');
  await context.setOffline(false);

  await expect(checkInButton).toBeEnabled();
});
