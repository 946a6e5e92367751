import { addMilliseconds, MINUTE_MS } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export const TIME_ZONE = 'America/Montevideo';

/** Returns the context override that runs an action `minuteCount` minutes in the past. */
export function backdateMinutes(minuteCount) {
  return { now: addMilliseconds(Date.now(), -minuteCount * MINUTE_MS) };
}

/** Uploads photos/`photoName`.jpg as `user` and returns its URL, or null without a `photoName`. */
export async function uploadSeedPhoto(server, user, photoName) {
  if (!photoName) {
    return null;
  }
  const base64 = await readFile(new URL(`photos/${photoName}.jpg`, import.meta.url), 'base64');
  const { photoUrl } = await server.runAction(user, 'uploadPhoto', { base64 });
  return photoUrl;
}

/** Awaits `createRecord(definition)` for all `definitions`, and returns the results by each one's `handle`. */
export async function createByHandle(definitions, createRecord) {
  const entries = definitions.map(async (definition) => [definition.handle, await createRecord(definition)]);
  return Object.fromEntries(await Promise.all(entries));
}

export function buildPayment(expectedTotalCents) {
  return { requestId: randomUUID(), expectedTotalCents, paymentToken: 'approved' };
}

/** Makes `applicant` a courier, or an operator of `placeId`, through an application that `admin` approves. */
export async function approveRole(server, { admin, applicant, role, placeId = null }) {
  await server.runAction(applicant, 'applyForRole', { role, placeId, message: 'Please approve me.' });
  await server.runAction(admin, 'decideApplication', {
    applicationId: `${applicant.id}_${placeId ?? role}`,
    isApproved: true,
  });
}
