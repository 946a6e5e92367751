import { seedUsers } from './account.js';
import { seedCheckIns } from './checkIns.js';
import { seedPlaces } from './places.js';

/** Fills an empty database through the real actions. All people and venues are invented; times are relative to now. */
export async function seedDatabase(server) {
  const users = await seedUsers(server);
  const places = await seedPlaces(server, { users });

  await seedCheckIns(server, { users, places });
}
