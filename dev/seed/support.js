import { addMilliseconds, DISPLAY_ID_PREFIX, MINUTE_MS } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export const TIME_ZONE = 'America/Montevideo';

/** Returns the context override that runs an action `minuteCount` minutes in the past. */
export function buildPastTimeOverride(minuteCount) {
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

export function buildPaymentFields(expectedTotalCents, overrides) {
  return { requestId: randomUUID(), expectedTotalCents, paymentToken: 'approved', ...overrides };
}

/** Makes `applicant` a courier, or an operator of `placeId`, through an application that `admin` approves. */
export async function approveRole(server, { admin, applicant, role, placeId = null }) {
  await server.runAction(applicant, 'applyForRole', { role, placeId, message: 'Please approve me.' });
  await server.runAction(admin, 'decideApplication', {
    applicationId: `${applicant.id}_${placeId ?? role}`,
    isApproved: true,
  });
}

/** Returns a new unpaired display, as a caller of actions and rules, with the `pairCode` that it shows. */
export async function registerDisplay(server) {
  const displayId = DISPLAY_ID_PREFIX + randomUUID();
  const display = { id: displayId, claims: { displayId } };
  await server.runAction(display, 'renewPairCode', {});
  return { ...display, pairCode: (await server.db.doc(`displays/${displayId}`).get()).get('pairCode') };
}
