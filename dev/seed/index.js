import { seedUsers } from './account.js';
import { seedBookings } from './bookings.js';
import { seedChats } from './chat.js';
import { seedCheckIns } from './checkIns.js';
import { seedVenues } from './displays.js';
import { seedEvents } from './events.js';
import { seedGroups } from './groups.js';
import { seedMarket } from './market.js';
import { seedMatching } from './matching.js';
import { seedPlaces } from './places.js';
import { seedTimeline } from './timeline.js';
import { deleteDocuments } from '../../functions/src/core/documents.js';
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
  await seedMarket(server, { users, places });
  await seedBookings(server, { users, places });
  await seedEvents(server, { users, places });
  await seedVenues(server, { users, places });
  // The seed's own receipts would bury the sign-in codes in the terminal.
  await deleteDocuments(server.db.collection('mailOutbox'));
  await recomputeHeatScores(server.buildContext());
}
