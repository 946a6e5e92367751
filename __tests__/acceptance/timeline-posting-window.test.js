import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { getTimeInHours } from '../support/time.js';

test('5 hours after a check-in, the post box says "Check in to post" and opens no composer', async () => {
  const [user, place] = await Promise.all([createUser(), createPlace()]);
  await createCheckIn(user, place, { now: getTimeInHours(-5) });
  await launchApp({ user });
  await pressButton('Your last check-in: Café Lua');

  await pressButton('Check in to post');

  expect(await screen.findByRole('button', { name: 'Check in virtually' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your post', { includeHiddenElements: true })).toBeNull();
});
