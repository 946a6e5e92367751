import { PEOPLE } from './people.js';
import { backdateMinutes, createByHandle, uploadSeedPhoto } from './support.js';

const ACCOUNT_AGE_MINUTES = 90 * 24 * 60;

export function seedUsers(server) {
  return createByHandle(PEOPLE, async ({ displayName, email, photoName, interests }) => {
    const { uid } = await server.auth.createUser({ email, emailVerified: true });
    const user = { id: uid };
    const photoUrl = await uploadSeedPhoto(server, user, photoName);
    const profile = { displayName, photoUrl, interests, birthYear: 1994, hasAcceptedTerms: true };
    await server.runAction(user, 'createProfile', profile, backdateMinutes(ACCOUNT_AGE_MINUTES));
    return user;
  });
}
