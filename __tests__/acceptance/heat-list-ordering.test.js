import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { recomputeHeatScores } from '../../functions/src/heat/recomputeHeatScores.js';
import { getHeatStateRef } from '../../functions/src/heat/references.js';
import { pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createPlaceInNewRegion } from '../support/factories/matching.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';
import { runWithJobLock } from '../support/jobLock.js';
import { buildContext, db } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

test('a place with 10 check-ins today is listed above one with 3, each with its score', async () => {
  const quietPlace = await createPlaceInNewRegion({ name: 'Quiet Venue' });
  const busyPlace = await createPlace({
    name: 'Busy Venue',
    location: { regionKey: quietPlace.regionKey },
    ...movePointNorth(quietPlace, 900),
  });
  const users = await Promise.all(range(13).map(() => createUser()));
  for (const [index, user] of users.entries()) {
    await createCheckIn(user, index < 3 ? quietPlace : busyPlace, { now: getTimeInHours(-1) });
  }
  await runWithJobLock(recomputeHeatScores, async () => {
    // The check-ins are backdated, so the job must start over to see them.
    await getHeatStateRef(db).delete();
    await recomputeHeatScores(buildContext());
  });

  await launchApp({ user: users[0] });
  await selectTab('Hot');
  await pressControl('radio', 'List');

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /Venue$/ });
  expect(firstRow).toHaveTextContent(/Busy Venue.*900 m.*10$/);
  expect(secondRow).toHaveTextContent(/Quiet Venue.*You are here.*3$/);
});
