import { randomUUID } from 'node:crypto';
import { db, runAction, server } from '../server.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-up user without a profile. */
export async function createAuthUser({ email = generateEmail() } = {}) {
  const { uid } = await server.auth.createUser({ email, emailVerified: true });
  return { id: uid, email };
}

export function buildProfileInput(overrides) {
  return {
    displayName: 'Ana Souza',
    photoUrl: null,
    interests: [],
    birthYear: 1990,
    hasAcceptedTerms: true,
    ...overrides,
  };
}

/** Creates a member and returns `{ id, email, displayName }`. */
export async function createUser({ email, ...profileOverrides } = {}) {
  const authUser = await createAuthUser({ email });
  const profile = buildProfileInput(profileOverrides);
  await runAction(authUser, 'createProfile', profile);
  return { ...authUser, displayName: profile.displayName };
}

export async function createUserWithRole(role, profileOverrides) {
  const user = await createUser(profileOverrides);
  await db.doc(`users/${user.id}`).update({ roles: [role] });
  return user;
}

export async function suspendUser(user) {
  await runAction(await createUserWithRole('admin'), 'setSuspension', {
    otherUserId: user.id,
    isSuspended: true,
  });
}
