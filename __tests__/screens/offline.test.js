import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { pressButton, selectTab } from '../support/app/interactions.js';
import { launchApp, restartApp, setNetworkConnected } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createPlace } from '../support/factories/places.js';

let platform;

beforeEach(async () => {
  const [user, place] = await Promise.all([createUser(), createPlace({ name: 'Terraza Sur' })]);
  platform = await launchApp({ user, link: `rambla://places/${place.id}` });
  await screen.findByText('Nobody here now');
});

test('a cold start without a network shows a place that was opened before', async () => {
  await restartApp({ isOffline: true });

  await pressButton('Search places or addresses');
  await pressButton('Terraza Sur');

  expect(await screen.findByRole('heading', { name: 'Terraza Sur' })).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('check-in is disabled offline', async () => {
  await setNetworkConnected(false);
  await screen.findByText('You are offline');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('the banner shows when the database is unreachable on a working network', async () => {
  await disableNetwork(platform.backend.db);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('a list that needs a connection loads when the network returns', async () => {
  await restartApp({ isOffline: true });
  await pressButton('Search places or addresses');
  await pressButton('Terraza Sur');
  await selectTab('People');
  await screen.findByText('This needs a connection');

  await setNetworkConnected(true);

  expect(await screen.findByText('Nobody here yet')).toBeOnTheScreen();
});
