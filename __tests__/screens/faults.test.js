import { screen } from '@testing-library/react-native';
import { fillField, pressButton, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { dropNextResponse, dropNextRequest } from '../support/app/network.js';
import { createUser } from '../support/factories/account.js';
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

    for (const injectFault of [dropNextRequest, dropNextResponse]) {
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

test('a screen that failed to load shows its content after Retry', async () => {
  const reverse = jest
    .fn()
    .mockRejectedValueOnce(new Error('lookup failed'))
    .mockResolvedValue({ regionKey: 'XX.00' });
  await launchApp({ user, adapters: { geo: { tiles: async () => [], reverse } } });
  await pressButton('Events');

  await pressButton('Retry');

  expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
});
