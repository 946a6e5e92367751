import { noop } from 'es-toolkit/function/noop';
import { mapValues } from 'es-toolkit/object/mapValues';
import { kebabCase } from 'es-toolkit/string/kebabCase';
import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { expect, test } from '../support/browser/fixtures.js';
import { expectText, pressButton } from '../support/browser/interactions.js';
import { openApp, openScreen } from '../support/browser/navigation.js';
import { buildProfileInput, createUser, createUserWithRole } from '../support/factories/account.js';
import { createPlace } from '../support/factories/places.js';
import { createScreenScenario } from '../support/factories/screenScenario.js';
import { listScreenVisits } from '../support/listScreenVisits.js';
import { runAction } from '../support/server.js';

const FIRESTORE_URL = /google\.firestore/;
const CALLABLE_URL = /us-central1\/\w+$/;
const LONG_NAME = 'Maximiliana Echeverría de los Santos Paz';
const RIGHT_TO_LEFT_NAME = 'عبد الرحمن بن محمد الهاشمي';
const LONG_PLACE_NAME = 'Centro Cultural y Deportivo Unión Ciclista del Barrio Sur';

const LIST_SCREENS =
  /^(Chats|Profile|Wallet|Place|ChatRequests|Notifications|Blocked|Seller|Own|Operated|PostReview|Courier|Delivery|Region)/;
const RECORD_SCREENS =
  /^(Place timeline|UserProfile|Chat|Group|Order|Booking|Event|Tickets|Chest|Sweepstake)$/;
// A listener that fails shows the offline state, so only these can show an error.
const CALLABLE_SCREENS = /^(RegionEvents|Sweepstakes|Game|DeleteAccount|Attendees|PostReview)$/;

const EMPTY_HEADING = /^(No |Nobody |Nothing |Where are you|Put Rambla)/;
const MISSING_HEADING = /^No (access|ticket)|not found|not available|withdrawn/;

const SUBMIT_LABELS = {
  Apply: 'Send application',
  CreatePlace: 'Save place',
  CreatePost: 'Post',
  CreateGroup: 'Create',
  Handover: 'Confirm delivery',
  CalendarForm: 'Save calendar',
  EventForm: 'Save as draft',
  PairDisplay: 'Pair',
  AdForm: 'Save ad',
  CreateChest: 'Open it now',
  SweepstakeForm: 'Save sweepstake',
  RedeemPrize: 'Redeem',
};

let scenario;

test.beforeAll(async () => {
  scenario = await createScreenScenario({ name: LONG_PLACE_NAME });
  await runAction(scenario.owner, 'updateProfile', buildProfileInput({ displayName: RIGHT_TO_LEFT_NAME }));
  await runAction(scenario.customer, 'updateProfile', buildProfileInput({ displayName: LONG_NAME }));
});

const listVisits = (namePattern, overrides) =>
  listScreenVisits({ ...scenario, ...overrides }).filter(({ name }) => namePattern.test(name));

/** Calls `captureScreen(screenName, visit)` on the screen of each of `visits`. */
async function visitScreens(page, visits, captureScreen) {
  for (const visit of visits) {
    await openScreen(page, visit.routeName, visit.params);
    await captureScreen(kebabCase(visit.name), visit);
  }
}

for (const actorName of ['customer', 'owner', 'courier', 'admin']) {
  const listActorVisits = () => listScreenVisits(scenario).filter((visit) => visit.actorName === actorName);

  test(`the screens of the ${actorName} fit long and right-to-left names`, async ({ page }) => {
    await openApp(page, scenario[actorName]);

    await visitScreens(page, listActorVisits(), (screenName) =>
      captureLoadedState(page, `${screenName}-long`),
    );
  });

  test(
    `the screens of the ${actorName} have a loading and an offline state`,
    { tag: '@screenshotsOnly' },
    async ({ page, context }) => {
      const visits = listActorVisits().filter(({ isStatic }) => !isStatic);
      await openApp(page, scenario[actorName]);

      await page.route(FIRESTORE_URL, noop);
      await page.route(CALLABLE_URL, noop);
      await visitScreens(page, visits, (screenName) => captureState(page, `${screenName}-loading`));

      await context.setOffline(true);
      await expectText(page, 'You are offline');
      await visitScreens(page, visits, (screenName) => captureState(page, `${screenName}-offline`));
    },
  );
}

test('every list says how to fill it', async ({ page }) => {
  const [user, place] = await Promise.all([
    createUserWithRole('courier'),
    createPlace({ name: 'Faro de Cabo Polonio' }),
  ]);
  await openApp(page, user);

  await visitScreens(page, listVisits(LIST_SCREENS, { place }), async (screenName) => {
    await expect(page.getByRole('heading', { name: EMPTY_HEADING })).toBeVisible();
    await captureLoadedState(page, `${screenName}-empty`);
  });
});

test('a screen whose record is gone says so', async ({ page }) => {
  const visits = listVisits(RECORD_SCREENS).map((visit) => ({
    ...visit,
    params: mapValues(visit.params, (value, key) => (key.endsWith('Id') ? 'missing' : value)),
  }));
  await openApp(page, await createUser());

  await visitScreens(page, visits, async (screenName) => {
    await expect(page.getByRole('heading', { name: MISSING_HEADING })).toBeVisible();
    await captureState(page, `${screenName}-missing`);
  });
});

test('a screen whose request fails offers a retry', async ({ page }) => {
  await openApp(page, scenario.owner);
  await page.route(CALLABLE_URL, (route) => route.abort());

  await visitScreens(page, listVisits(CALLABLE_SCREENS), async (screenName) => {
    await expectText(page, 'Retry');
    await captureState(page, `${screenName}-error`);
  });
});

test('an empty form marks its required fields', async ({ page }) => {
  const visits = listScreenVisits(scenario).filter(({ name }) => name in SUBMIT_LABELS);
  await openApp(page, await createUser());

  await visitScreens(page, visits, async (screenName, { name }) => {
    await pressButton(page, SUBMIT_LABELS[name]);
    await expectText(page, 'Check the marked fields.');
    await captureState(page, `${screenName}-errors`);
  });
});
