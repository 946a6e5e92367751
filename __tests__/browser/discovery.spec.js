import { captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import { expectText, pressButton, selectTab, signInAsTestAccount } from '../support/browser/interactions.js';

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
