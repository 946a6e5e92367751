import { captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import { expectText, pressButton, selectTab, signInAsTestAccount } from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUser } from '../support/factories/account.js';
import { createPlaceInNewRegion, setGameEnabled } from '../support/factories/matching.js';
import { createCheckIn } from '../support/factories/places.js';

test('hot places show on a map and in a list by region', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Hot');
  await expectText(page, 'No. 1 in Montevideo');
  await captureState(page, 'hot-map-default');

  await page.getByRole('radio', { name: 'List' }).click();

  await expectText(page, 'You are here');
  await captureState(page, 'hot-list-default');
});

test('swiping right on someone who likes the user makes a match', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Chats');
  await pressButton(page, /^Matching game/);
  await expectText(page, 'Valentina Ríos');
  await captureState(page, 'game-default');

  await page.mouse.move(80, 560);
  await page.mouse.down();
  await page.mouse.move(330, 560, { steps: 8 });
  await page.mouse.up();

  await expectText(page, 'You and Valentina like each other.');
  await captureState(page, 'game-match');
});

test('a user who turns 18 this year confirms it to turn the game on', async ({ page }) => {
  await openApp(page, await createUser({ birthYear: new Date().getFullYear() - 18 }), 'Game');
  await captureState(page, 'game-off');

  await pressButton(page, 'Turn the game on');
  await expectText(page, 'Have you turned 18?');
  await captureState(page, 'game-age-confirmation');
  await pressButton(page, 'Yes, I am 18');

  await expectText(page, 'Check in first');
  await captureState(page, 'game-no-region');
});

test('the only player of a region is told that nobody is left', async ({ page }) => {
  const user = await createUser();
  await createCheckIn(user, await createPlaceInNewRegion());
  await setGameEnabled(user, true);

  await openApp(page, user, 'Game');

  await expectText(page, 'Nobody left for now');
  await captureState(page, 'game-empty');
});

test('the game is closed to a minor', async ({ page }) => {
  await openApp(page, await createUser({ birthYear: new Date().getFullYear() - 15 }), 'Game');

  await expectText(page, 'For ages 18 and over');
  await captureState(page, 'game-underage');
});
