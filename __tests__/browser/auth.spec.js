import { captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  choosePhotos,
  expectText,
  fillField,
  pressButton,
  signInWithCode,
} from '../support/browser/interactions.js';
import { generateEmail } from '../support/factories/account.js';
import { getIncorrectCode, readSignInCode } from '../support/mail.js';

test('a wrong code is refused with the number of tries left', async ({ page }) => {
  const email = `ana.${Date.now()}@example.com`;
  await page.goto('/');
  await fillField(page, 'E-mail', 'ana@example.com');
  await captureState(page, 'sign-in-default');

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send me a code');
  await fillField(page, 'Sign-in code', '4829');
  await captureState(page, 'sign-in-code-default');
  await fillField(page, 'Sign-in code', getIncorrectCode(await readSignInCode(email)));

  await expectText(page, 'You have 4 tries left.');
  await captureState(page, 'sign-in-code-refused');
});

test('a slow sign-in can be retried', async ({ page }) => {
  await page.goto('/');
  await page.route('**/us-central1/auth', () => {}, { times: 1 });
  await fillField(page, 'E-mail', generateEmail());
  await pressButton(page, 'Send me a code');
  await expectText(page, 'This is taking longer than usual.');
  await captureState(page, 'sign-in-slow');

  await pressButton(page, 'Try again');

  await expectText(page, 'Check your inbox');
});

test('a new user sets up a profile with a photo and reaches the map', async ({ page }) => {
  await signInWithCode(page, { email: generateEmail() });
  await pressButton(page, 'Save and continue');
  await expectText(page, 'Accept the terms of use to continue.');
  await captureState(page, 'profile-setup-errors');

  await choosePhotos(page, 'Add photo', ['avatar-ana-souza']);
  await fillField(page, 'Display name', 'Ana Souza');
  await fillField(page, 'Birth year', '1996');
  for (const name of ['Coffee', 'Live music', 'Cycling', 'Vinyl', 'I accept the terms of use']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureState(page, 'profile-setup-filled');
  await pressButton(page, 'Save and continue');

  await expectText(page, 'No check-ins yet');
  await expectText(page, 'Café Lua');
  await captureState(page, 'home-empty');
});
