import { screen } from '@testing-library/react-native';
import { drawDueSweepstakes } from '../../functions/src/sweepstakes/sweepstakes.js';
import { pressButton } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createSweepstake, createVenue } from '../support/factories/displays.js';
import { runWithJobLock } from '../support/jobLock.js';
import { buildContext } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

test('a sweepstake without entries is drawn at drawAt and shows "No winner"', async () => {
  const venue = await createVenue();
  await runWithJobLock(drawDueSweepstakes, async () => {
    await createSweepstake(
      venue,
      { entryDeadline: Date.now(), drawAt: Date.now() },
      { now: getTimeInHours(-1) },
    );
    await launchApp({ user: await createUser(), link: `rambla://places/${venue.place.id}` });
    await pressButton('Two nights by the river');
    await screen.findByText('Entries are closed');

    await drawDueSweepstakes(buildContext());
  });

  expect(await screen.findByText('No winner')).toBeOnTheScreen();
  expect(screen.getByText('Drawn')).toBeOnTheScreen();
});
