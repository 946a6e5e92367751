import { PEOPLE } from '../../../dev/seed/people.js';
import { uploadSeedPhoto } from '../../../dev/seed/support/uploadSeedPhoto.js';
import { buildProfileInput, createAuthUser } from '../factories/account.js';
import { runAction, server } from '../server.js';

/** Creates a new user with the name and photo of a seeded person, for a flow that must not change the seed. */
export async function createUserFromSeedProfile(handle) {
  const { displayName, photoName } = PEOPLE.find((person) => person.handle === handle);
  const user = await createAuthUser();
  await runAction(
    user,
    'createProfile',
    buildProfileInput({ displayName, photoUrl: await uploadSeedPhoto(server, user, photoName) }),
  );
  return user;
}
