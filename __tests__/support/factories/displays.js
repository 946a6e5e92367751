import { randomUUID } from 'node:crypto';
import { approveRole } from '../../../dev/seed/support/approveRole.js';
import { registerDisplay } from '../../../dev/seed/support/registerDisplay.js';
import { runAction, server } from '../server.js';
import { getTimeInHours } from '../time.js';
import { createUser, createUserWithRole } from './account.js';
import { uploadPhoto } from './photos.js';
import { createPlace } from './places.js';

/** Creates a place with an approved operator. */
export async function createVenue() {
  const operator = await createUser();
  const place = await createPlace({ creator: operator });
  await approveRole(server, {
    admin: await createUserWithRole('admin'),
    applicant: operator,
    role: 'operator',
    placeId: place.id,
  });
  return { operator, place };
}

export function createDisplay() {
  return registerDisplay(server);
}

export function pairDisplay({ operator, place }, pairCode, contextOverrides) {
  return runAction(
    operator,
    'pairDisplay',
    { placeId: place.id, pairCode, name: 'Bar TV' },
    contextOverrides,
  );
}

export async function createPairedDisplay(venue) {
  const display = await createDisplay();
  await pairDisplay(venue, display.pairCode);
  return display;
}

// Each of these returns the input that created its record.

export async function createAd(operator, displayId, overrides) {
  const input = {
    adId: randomUUID(),
    displayId,
    photoUrl: await uploadPhoto(operator),
    caption: 'Happy hour',
    startsAt: 0,
    endsAt: Number(getTimeInHours(24)),
    ...overrides,
  };
  await runAction(operator, 'saveAd', input);
  return input;
}

export async function createChest(operator, displayId, overrides) {
  const input = {
    chestId: randomUUID(),
    displayId,
    prize: 'Brunch for two',
    opensAt: null,
    durationMinutes: 30,
    isInPersonOnly: false,
    ...overrides,
  };
  await runAction(operator, 'createChest', input);
  return input;
}

export async function createSweepstake({ operator, place }, overrides, contextOverrides) {
  const input = {
    sweepstakeId: randomUUID(),
    placeId: place.id,
    prize: 'Two nights by the river',
    sponsor: 'Posada del Río',
    rules: 'One entry each.',
    photoUrl: null,
    entryDeadline: Number(getTimeInHours(1)),
    drawAt: Number(getTimeInHours(2)),
    ...overrides,
  };
  await runAction(operator, 'saveSweepstake', input, contextOverrides);
  return input;
}
