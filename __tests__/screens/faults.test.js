import { screen } from '@testing-library/react-native';
import { fillField, pressButton, selectTab, signInWithCode } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { loseNextReply, loseNextRequest } from '../support/app/network.js';
import { createUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { createOrder, createProduct } from '../support/factories/market.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { listRecords } from '../support/server.js';

let user;

beforeEach(async () => {
  user = await createUser();
});

// Action, collection, tab, opening button, fields and submit button of each form on a place page.
const FORMS = [
  ['createPost', 'timelinePosts', 'Timeline', 'Post to everyone here', { 'Your post': 'Hello' }, 'Post'],
  ['createGroup', 'groups', 'Groups', 'Create group', { Name: 'Chess table' }, 'Create'],
  ['saveProduct', 'products', 'Market', 'Sell', { Title: 'Alfajor', 'Price (UYU)': '95' }, 'Save product'],
  ['saveEvent', 'events', 'Events', 'Organise', { Title: 'Jazz', 'Price (UYU)': '0' }, 'Save as draft'],
  [
    'saveCalendar',
    'calendars',
    'Calendars',
    'Offer',
    { Title: 'Haircut', 'Price of a slot (UYU)': '650' },
    'Save calendar',
  ],
];

test.each(FORMS)(
  '%s makes one record after a lost request and a lost reply',
  async (actionName, collectionName, tabName, openLabel, fields, submitLabel) => {
    const place = await createPlace();
    await createCheckIn(user, place);
    await launchApp({ user, link: `rambla://places/${place.id}` });
    await selectTab(tabName);
    await pressButton(openLabel);
    for (const [label, text] of Object.entries(fields)) {
      await fillField(label, text);
    }

    for (const injectFault of [loseNextRequest, loseNextReply]) {
      const fault = injectFault(actionName);
      await pressButton(submitLabel);
      await fault;
      await screen.findByText(/We could not reach Rambla/);
    }
    await pressButton(submitLabel);
    await screen.findByRole('button', { name: 'Back' });

    expect(await listRecords(collectionName, { placeId: place.id })).toHaveLength(1);
  },
);

async function openSettings() {
  await selectTab('Profile');
  await pressButton('Settings');
}

test('after sign-out, the next user sees nothing of the first', async () => {
  await buyTickets(user, await createEvent(user));
  await launchApp({ user });
  await selectTab('Wallet');
  await screen.findByText('Candombe Night');
  await openSettings();
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await signInWithCode((await createUser()).email);
  await selectTab('Wallet');

  expect(screen.queryByText('Candombe Night')).toBeNull();
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

test('an account can be deleted once its blocking order is settled', async () => {
  await createOrder(user, [{ product: await createProduct(), qty: 1 }]);
  await launchApp({ user });
  await openSettings();
  await pressButton('Delete account');

  await pressButton('Order 1');
  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');
  await screen.findByText('Order cancelled.');
  await pressButton('Back');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
