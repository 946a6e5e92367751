import { seedUsers } from './account.js';
import { seedChats } from './chat.js';
import { seedCheckIns } from './checkIns.js';
import { seedGroups } from './groups.js';
import { seedMatching } from './matching.js';
import { seedPlaces } from './places.js';
import { seedTimeline } from './timeline.js';
import { recomputeHeatScores } from '../../functions/src/heat/recomputeHeatScores.js';

/** Fills an empty database through the real actions. All people and venues are invented; times are relative to now. */
export async function seedDatabase(server) {
  const users = await seedUsers(server);
  const places = await seedPlaces(server, { users });

  const groupIds = await seedGroups(server, { users, places });

  await seedCheckIns(server, { users, places });
  await seedTimeline(server, { users, places });
  await seedChats(server, { users, groupIds });
  await seedMatching(server, { users });
  await recomputeHeatScores(server.buildContext());
}
