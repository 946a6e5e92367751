import { screen, waitFor } from '@testing-library/react-native';
import { approveRole } from '../../dev/seed/support/approveRole.js';
import { getStoredPlace } from '../../src/store/storedPlacesStore.js';
import { fillField, pressButton, pressControl, selectTab, tapMap } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createLocationFake } from '../support/app/testPlatform.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createCheckIn, createPlace, generatePoint, movePointNorth } from '../support/factories/places.js';
import { server } from '../support/server.js';

let user;
let place;

beforeEach(async () => {
  user = await createUser();
  place = await createPlace({ creator: user, name: 'Terraza Sur' });
});

test('a check-in at the phone’s position is not virtual', async () => {
  await launchApp({ user, adapters: { location: createLocationFake(movePointNorth(place, 40)) } });

  await pressButton('Check in');
  await pressButton('40 m from the pin');
  await pressButton('Check in here');

  expect(await screen.findByRole('button', { name: 'You, here' })).toBeOnTheScreen();
});

test('a check-in is private by default for a user under 18', async () => {
  const minor = await createUser({ birthYear: new Date().getFullYear() - 16 });
  await launchApp({ user: minor, link: `rambla://places/${place.id}` });
  await screen.findByRole('heading', { name: 'Terraza Sur' });

  await pressButton('Check in');

  expect(await screen.findByRole('switch', { name: 'Private check-in' })).toBeChecked();
});

test('creating a place with a neighbour’s name offers that place', async () => {
  await launchApp({ user });
  await tapMap(movePointNorth(place, 100));
  await pressButton('Create place');
  await fillField('Name', 'terraza sur');
  await pressControl('radio', 'Bar');

  await pressButton('Save place');

  expect(await screen.findByRole('heading', { name: 'Terraza Sur' })).toBeOnTheScreen();
});

test('a failed address lookup still offers to create a place', async () => {
  const geo = { tiles: async () => [], reverse: () => Promise.reject(new Error('lookup failed')) };
  await launchApp({ user, adapters: { geo } });

  await tapMap(generatePoint());

  expect(await screen.findByRole('button', { name: 'Create place' })).toBeEnabled();
});

test('search finds a place by a later word, ignoring case and accents', async () => {
  await createPlace({ name: 'Patio Ñandubay' });
  await launchApp({ user });
  await pressButton('Search places or addresses');

  await fillField('Search places or addresses', ' NANDUB');

  expect((await screen.findAllByText('Patio Ñandubay'))[0]).toBeOnTheScreen();
});

test('an edited name shows on the place page', async () => {
  await launchApp({ user, link: `rambla://places/${place.id}` });
  await pressButton('Place options');
  await pressButton('Edit place');

  await fillField('Name', 'Terraza Norte');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Terraza Norte' })).toBeOnTheScreen();
});

test("an open place page offers the console once the user's application is approved", async () => {
  await launchApp({ user, link: `rambla://places/${place.id}` });
  await screen.findByText('Nobody here now');
  const admin = await createUserWithRole('admin');
  await approveRole(server, { admin, applicant: user, role: 'operator', placeId: place.id });
  await waitFor(() => expect(getStoredPlace(place.id).operatorIds).toEqual([user.id]));

  await pressButton('Place options');

  expect(await screen.findByText('Venue console')).toBeOnTheScreen();
});

test('checking out ends the presence', async () => {
  await createCheckIn(user, place);
  await launchApp({ user, link: `rambla://places/${place.id}` });
  await screen.findByText('1 here now');

  await pressButton('Place options');
  await pressButton('Check out');

  expect(await screen.findByText('Nobody here now')).toBeOnTheScreen();
});

test('"Remove my visits" empties the history', async () => {
  await createCheckIn(user, place);
  await launchApp({ user });
  await selectTab('Profile');

  await pressButton('Remove my visits to Terraza Sur');
  await pressButton('Remove my visits');

  expect(await screen.findByRole('heading', { name: 'No check-ins yet' })).toBeOnTheScreen();
});

test('a link to an unknown place says so', async () => {
  await launchApp({ user, link: 'rambla://places/missing' });

  expect(await screen.findByText('Place not found')).toBeOnTheScreen();
});
