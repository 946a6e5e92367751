import { randomUUID } from 'node:crypto';
import { approveRole } from './support/approveRole.js';
import { registerDisplay } from './support/registerDisplay.js';
import { TIME_ZONE } from './support/time.js';
import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';
import { getEveningInDays } from '../../src/utils/getEveningInDays.js';

const AD_PHOTO_NAMES = ['ad-cafe-lua-merienda', 'ad-barberia-norte-haircut', 'ad-posada-del-rio-rooms'];
const GUEST_HANDLES = ['lucia', 'mateo', 'sofia', 'bruno', 'joaquin', 'julieta', 'martina'];

const SWEEPSTAKES = [
  {
    creator: 'elena',
    place: 'posada',
    prize: 'Two nights by the river',
    sponsor: 'Posada del Río',
    photoName: 'scene-beach-morning',
    rules: 'A weekend for two, with breakfast. One entry each; the winner is drawn at random.',
  },
  {
    creator: 'carla',
    prize: 'A year of concerts',
    sponsor: 'Rambla',
    photoName: 'scene-concert-stage',
    rules: 'Twelve tickets to events of your choice. For members aged 18 and over.',
  },
];

export async function seedAds(server, operator, displayId) {
  for (const photoName of AD_PHOTO_NAMES) {
    const photoUrl = await uploadSeedPhoto(server, operator, photoName);
    await server.runAction(operator, 'saveAd', {
      adId: randomUUID(),
      displayId,
      photoUrl,
      caption: '',
      startsAt: getEveningInDays(-1, TIME_ZONE),
      endsAt: getEveningInDays(30, TIME_ZONE),
    });
  }
}

async function seedDisplay(server, operator, place) {
  const display = await registerDisplay(server);
  const { id: displayId, pairCode } = display;
  await server.runAction(operator, 'pairDisplay', { placeId: place.id, pairCode, name: 'Counter TV' });
  await server.runAction(display, 'recordHeartbeat', {});
  await seedAds(server, operator, displayId);
  return displayId;
}

export async function seedVenues(server, { users, places }) {
  await approveRole(server, {
    admin: users.carla,
    applicant: users.ines,
    role: 'operator',
    placeId: places.lua.id,
  });
  await approveRole(server, {
    admin: users.carla,
    applicant: users.elena,
    role: 'operator',
    placeId: places.posada.id,
  });
  const guests = GUEST_HANDLES.map((handle) => users[handle]);
  const runAsGuests = (actionName, input) =>
    Promise.all(guests.map((guest) => server.runAction(guest, actionName, input)));

  const chest = {
    chestId: randomUUID(),
    prize: 'Brunch for two',
    opensAt: null,
    durationMinutes: 30,
    isInPersonOnly: false,
  };
  await server.runAction(users.ines, 'createChest', {
    ...chest,
    displayId: await seedDisplay(server, users.ines, places.lua),
  });
  await runAsGuests('setShowOnDisplay', { showOnDisplay: true });
  await runAsGuests('tapChest', chest);

  for (const { creator, place, photoName, ...terms } of SWEEPSTAKES) {
    const sweepstake = {
      ...terms,
      sweepstakeId: randomUUID(),
      placeId: places[place]?.id ?? null,
      photoUrl: await uploadSeedPhoto(server, users[creator], photoName),
      entryDeadline: getEveningInDays(7, TIME_ZONE),
      drawAt: getEveningInDays(8, TIME_ZONE),
    };
    await server.runAction(users[creator], 'saveSweepstake', sweepstake);
    await runAsGuests('enterSweepstake', sweepstake);
  }
}
