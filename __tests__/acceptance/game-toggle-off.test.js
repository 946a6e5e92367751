import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp, switchUser } from '../support/app/launchApp.js';
import { createPlaceInNewRegion, createPlayer } from '../support/factories/matching.js';
import { readRecord } from '../support/server.js';

async function openGame() {
  await selectTab('Chats');
  await pressButton('Matching game');
}

test("a user who turns the game off leaves another user's card stack", async () => {
  const place = await createPlaceInNewRegion();
  const viewer = await createPlayer(place);
  const leaver = await createPlayer(place, { displayName: 'Valentina Ríos' });
  await launchApp({ user: viewer });
  await openGame();
  expect(await screen.findByText('Valentina Ríos')).toBeOnTheScreen();

  await switchUser(leaver);
  await selectTab('Profile');
  await pressButton('Settings');
  await pressControl('switch', 'Matching game');
  await waitFor(async () => expect(await readRecord(`players/${leaver.id}`)).toBeNull());

  await switchUser(viewer);
  await openGame();
  expect(await screen.findByText('Nobody left for now')).toBeOnTheScreen();
});
