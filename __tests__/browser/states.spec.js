import { captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  expectText,
  pressButton,
  selectTab,
  signInAsTestAccount,
  signInWithCode,
} from '../support/browser/interactions.js';
import { buildProfileInput, createUser } from '../support/factories/account.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { createPlace } from '../support/factories/places.js';
import { runAction } from '../support/server.js';

const LONG_NAME = 'Maximiliana Echeverría de los Santos Paz';
const RIGHT_TO_LEFT_NAME = 'عبد الرحمن بن محمد الهاشمي';

async function captureLoadedState(page, stateName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureState(page, stateName);
}

async function captureTabs(page, stateNamesByTab) {
  for (const [tabName, stateName] of Object.entries(stateNamesByTab)) {
    await selectTab(page, tabName);
    await captureLoadedState(page, stateName);
  }
}

async function captureWallet(page, stateName) {
  await selectTab(page, 'Wallet');
  for (const sectionName of ['tickets', 'orders', 'bookings', 'prizes']) {
    await page.getByRole('radio', { name: sectionName }).click();
    await captureLoadedState(page, `wallet-${sectionName}-${stateName}`);
  }
}

/** Presses each button, captures the screen that it opens, and goes back. */
async function captureScreens(page, stateNamesByButton) {
  for (const [buttonName, stateName] of Object.entries(stateNamesByButton)) {
    await pressButton(page, new RegExp(`^${buttonName}`));
    await captureLoadedState(page, stateName);
    await pressButton(page, 'Back');
  }
}

test("a new member's tabs say how to fill them", async ({ page }) => {
  await signInWithCode(page, await createUser());

  await captureTabs(page, { Chats: 'chats-empty' });
  await captureScreens(page, { Notifications: 'notifications-empty' });
  await captureWallet(page, 'empty');
  await captureTabs(page, { Profile: 'profile-empty' });
  await captureScreens(page, {
    'Courier jobs': 'courier-jobs-apply',
    'Venue displays': 'operated-places-empty',
  });
});

test("a new place's tabs say how to fill them", async ({ page }) => {
  const place = await createPlace({ name: 'Faro de Cabo Polonio' });
  await signInWithCode(page, await createUser(), `/places/${place.id}`);

  await captureTabs(page, {
    Timeline: 'place-timeline-empty',
    Groups: 'place-groups-empty',
    Market: 'place-market-empty',
    Events: 'place-events-empty',
    Calendars: 'place-calendars-empty',
  });
});

test('a screen whose request fails offers a retry', async ({ page }) => {
  await signInWithCode(page, await createUser());
  await selectTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await captureScreens(page, {
    Blocked: 'blocked-users-empty',
    Terms: 'terms-default',
    Data: 'credits-default',
  });

  await page.route('**/account', (route) => route.abort());
  await pressButton(page, /^Delete account/);
  await expectText(page, 'This did not load');
  await captureState(page, 'delete-account-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await pressButton(page, 'Delete my account');
  await expectText(page, 'This cannot be undone.');
  await captureState(page, 'delete-account-confirmation');
});

test("an admin's queues open from the profile", async ({ page }) => {
  await signInAsTestAccount(page, 'Carla Núñez');
  await selectTab(page, 'Profile');

  await captureScreens(page, {
    Applications: 'applications-default',
    Suspended: 'suspended-users-empty',
    Sweepstakes: 'global-sweepstakes-default',
  });
});

test('long and right-to-left names fit', async ({ page }) => {
  const { owner, customer, place } = await createUsersOfEveryFeature();
  await runAction(owner, 'updateProfile', buildProfileInput({ displayName: RIGHT_TO_LEFT_NAME }));
  await runAction(customer, 'updateProfile', buildProfileInput({ displayName: LONG_NAME }));
  await runAction(owner, 'updatePlace', {
    ...place,
    placeId: place.id,
    name: 'Centro Cultural y Deportivo Unión Ciclista del Barrio Sur',
  });
  await signInWithCode(page, customer, `/places/${place.id}`);

  await captureTabs(page, { Timeline: 'place-timeline-long', People: 'place-people-long' });
  await pressButton(page, 'Back');
  await captureTabs(page, {
    Map: 'home-long',
    Chats: 'chats-long',
  });
  await captureWallet(page, 'long');
  await captureTabs(page, { Profile: 'profile-long' });
  await pressButton(page, 'Settings');
  await captureScreens(page, { 'Delete account': 'delete-account-blocked' });
});
