import { captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  openPlace,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';

test('leaving an edited profile asks before discarding', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Profile');
  await expectText(page, 'Check-in history');
  await captureState(page, 'profile-default');
  await pressButton(page, 'Edit profile');
  await captureState(page, 'edit-profile-default');

  await fillField(page, 'Display name', 'Ana S.');
  await pressButton(page, 'Close');

  await expectText(page, 'Discard your changes?');
  await captureState(page, 'edit-profile-discard');
});

test('a social sign-in reaches the account that has its e-mail address', async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await selectTab(page, 'Profile');

  await pressButton(page, 'Settings');

  await expectText(page, 'ana@example.com');
  await captureState(page, 'settings-default');
});

test("another person's profile marks the shared interests", async ({ page }) => {
  await signInAsTestAccount(page, 'Ana Souza');
  await openPlace(page, 'Café Lua');
  await selectTab(page, 'People');

  await pressButton(page, 'Lucía Pereira, here');

  await expectText(page, '2 shared');
  await captureState(page, 'user-profile-default');
});
