import { PEOPLE } from './people.js';
import { buildPastTimeOverride } from './support/time.js';
import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';
import { grantRole } from '../../functions/src/account/roles.js';

const ACCOUNT_AGE_MINUTES = 90 * 24 * 60;

export async function seedUsers(server) {
  const userEntries = PEOPLE.map(async ({ handle, displayName, email, photoName, interests }) => {
    const { uid } = await server.auth.createUser({ email, emailVerified: true });
    const user = { id: uid };
    const photoUrl = await uploadSeedPhoto(server, user, photoName);
    const profile = { displayName, photoUrl, interests, birthYear: 1994, hasAcceptedTerms: true };
    await server.runAction(user, 'createProfile', profile, buildPastTimeOverride(ACCOUNT_AGE_MINUTES));
    return [handle, user];
  });
  const users = Object.fromEntries(await Promise.all(userEntries));

  const { db } = server;
  await db.runTransaction(async (transaction) =>
    grantRole(db, transaction, { userId: users.carla.id, role: 'admin' }),
  );
  return users;
}
