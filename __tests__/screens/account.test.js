import { DomainError } from '@rambla/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getFunctionsOrigin, LOOPBACK_HOST } from '../../dev/settings.js';
import {
  fillField,
  pressButton,
  pressControl,
  selectTab,
  signInWithCode,
} from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createAuthUser, createUser, suspendUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { createOrder, createProduct } from '../support/factories/market.js';
import { createImage } from '../support/factories/photos.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { readRecord } from '../support/server.js';

test('a link that arrives before sign-in opens afterwards', async () => {
  const [user, place] = await Promise.all([createUser(), createPlace({ name: 'Terraza Sur' })]);
  await launchApp({ link: `rambla://places/${place.id}` });

  await signInWithCode(user.email);

  expect(await screen.findByRole('heading', { name: 'Terraza Sur' })).toBeOnTheScreen();
});

test('a refused social sign-in shows the reason', async () => {
  const requestIdToken = () => Promise.reject(new DomainError('sign_in_refused'));
  await launchApp({ adapters: { socialSignIn: { providerIds: ['apple.com'], requestIdToken } } });

  await pressButton('Continue with Apple');

  expect(await screen.findByText(/That sign-in was not accepted/)).toBeOnTheScreen();
});

test('a refused profile keeps what was typed', async () => {
  await launchApp({ user: await createAuthUser() });
  await fillField('Display name', 'Leo');
  await fillField('Birth year', String(new Date().getFullYear() - 5));
  await pressControl('checkbox', 'I accept the terms of use');

  await pressButton('Save and continue');

  expect(await screen.findByText(/You must be at least 13/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Leo');
});

test('a photo added to the profile is served with immutable cache headers', async () => {
  const user = await createUser();
  const base64 = (await createImage().jpeg().toBuffer()).toString('base64');
  await launchApp({ user, adapters: { imagePicker: { pickImages: async () => [{ base64 }] } } });
  await selectTab('Profile');
  await pressButton('Edit profile');

  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Save');
  await screen.findByText('Profile saved.');

  const { photoUrl } = await readRecord(`users/${user.id}`);
  const response = await fetch(`${getFunctionsOrigin(LOOPBACK_HOST)}${photoUrl}/thumbnail`);
  expect(response.headers.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
});

test('signing out removes the user and their places from the phone', async () => {
  const [user, place] = await Promise.all([createUser(), createPlace({ name: 'Terraza Sur' })]);
  await createCheckIn(user, place);
  await launchApp({ user });
  await screen.findByText('Terraza Sur');

  await selectTab('Profile');
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByLabelText('E-mail');

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toMatch(new RegExp(`${user.id}|Terraza Sur`));
});

test('a rendering error is reported and offers to start again', async () => {
  const error = new Error('MapView failed');
  const crashReporter = { reportError: jest.fn() };
  function MapView() {
    throw error;
  }
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();

  await launchApp({ user: await createUser(), adapters: { MapView, crashReporter } });

  expect(await screen.findByRole('button', { name: 'Start again' })).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});

test('a user who has turned 13 this year confirms it and joins', async () => {
  await launchApp({ user: await createAuthUser() });
  await fillField('Display name', 'Leo');
  await fillField('Birth year', String(new Date().getUTCFullYear() - 13));
  await pressControl('checkbox', 'I accept the terms of use');

  await pressControl('switch', 'I have turned 13');
  await pressButton('Save and continue');

  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
});

test('a suspended user can delete their account', async () => {
  const user = await createUser();
  await suspendUser(user);
  await launchApp({ user });

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByLabelText('E-mail');
  expect(await readRecord(`users/${user.id}`)).toMatchObject({ status: 'deleted' });
});

test('a suspended user is told which order delays their deletion', async () => {
  const user = await createUser();
  await createOrder(user, [{ product: await createProduct(), qty: 1 }]);
  await suspendUser(user);
  await launchApp({ user });

  await pressButton('Delete account');

  await screen.findByText('Order 1');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test("the chosen theme is passed on to the system's dialogs", async () => {
  const { applyNativeTheme } = await launchApp({ user: await createUser() });
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(applyNativeTheme).toHaveBeenLastCalledWith('dark');
});

async function openSettings() {
  await selectTab('Profile');
  await pressButton('Settings');
}

test('after sign-out, the next user sees nothing of the first', async () => {
  const user = await createUser();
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
  const user = await createUser();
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
