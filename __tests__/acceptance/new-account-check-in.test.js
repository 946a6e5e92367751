import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, signInWithCode, tapMap } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { generateEmail } from '../support/factories/account.js';
import { generatePoint } from '../support/factories/places.js';

test('a new account creates "Café Lua" on the map and is listed as present there', async () => {
  await launchApp();
  await signInWithCode(generateEmail());
  await fillField('Display name', 'Ana Souza');
  await fillField('Birth year', '1996');
  await pressControl('checkbox', 'I accept the terms of use');
  await pressButton('Save and continue');
  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();

  await tapMap(generatePoint());
  expect(await screen.findByText('No places within 150 m')).toBeOnTheScreen();
  await pressButton('Create place');
  await fillField('Name', 'Café Lua');
  await pressControl('radio', 'Café');
  await pressButton('Save place');
  await pressButton('Check in virtually');

  expect(await screen.findByRole('button', { name: 'You, here virtually' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Café Lua' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
});
