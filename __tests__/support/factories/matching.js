import { randomUUID } from 'node:crypto';
import { runAction } from '../server.js';
import { createUser } from './account.js';
import { createCheckIn, createPlace } from './places.js';

/** Creates a place in a region that no other test uses. */
export function createPlaceInNewRegion(overrides) {
  return createPlace({ location: { regionKey: randomUUID() }, ...overrides });
}

export function setGameEnabled(user, gameEnabled) {
  return runAction(user, 'setGameEnabled', { gameEnabled, hasConfirmedAge: false });
}

/** Creates a user who has checked in at `place` and has the game on. */
export async function createPlayer(place, profileOverrides) {
  const user = await createUser({ interests: ['coffee'], ...profileOverrides });
  await createCheckIn(user, place);
  await setGameEnabled(user, true);
  return user;
}

export function likeUser(user, otherUser) {
  return runAction(user, 'actOnCard', { otherUserId: otherUser.id, action: 'like' });
}
