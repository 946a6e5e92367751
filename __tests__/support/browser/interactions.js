import { expect } from '@playwright/test';
import { readSignInCode } from '../mail.js';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Screens below the top one stay in the document, so only a visible match counts. */
export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Presses the button `name`, and answers its file chooser with the seed photos `photoNames`. */
export async function choosePhotos(page, name, photoNames) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, name)]);
  await fileChooser.setFiles(photoNames.map((photoName) => `dev/seed/photos/${photoName}.jpg`));
}

/** Opens the preview and signs in as the seeded test account `displayName`. */
export async function signInAsTestAccount(page, displayName) {
  await page.goto('/');
  await pressButton(page, 'Continue with Google');
  await page.getByRole('button', { name: displayName }).click();
}

/** Opens the preview and signs in as `user`, from the factories, with an e-mailed code. */
export async function signInWithCode(page, { email }) {
  await page.goto('/');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send me a code');
  await expectText(page, 'Check your inbox');
  await fillField(page, 'Sign-in code', await readSignInCode(email));
}

/** Opens the page of a place from the home map. */
export async function openPlace(page, placeName) {
  await pressButton(page, 'Search places or addresses');
  await fillField(page, 'Search places or addresses', placeName);
  await expectText(page, 'Places on Rambla');
  await page.getByRole('button', { name: placeName }).first().click();
}
