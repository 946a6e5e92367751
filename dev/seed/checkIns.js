import { buildPastTimeOverride } from './support/time.js';

const MINUTES_PER_DAY = 24 * 60;

// A place is listed more often to give it more past visits.
const PAST_PLACE_HANDLES =
  'faro lua candombe jardin faro terraza ola candombe lua faro barberia muelle mirador posada patio jardin faro'.split(
    ' ',
  );
const PAST_VISIT_AGES_DAYS = [5.2, 2.1, 0.4];

const PRESENT_HANDLES_BY_PLACE = {
  lua: [
    'emilio',
    'martina',
    'rafael',
    'julieta',
    'joaquin',
    'ana',
    'ines',
    'bruno',
    'sofia',
    'diego',
    'lucia',
    'mateo',
  ],
  faro: ['nicolas', 'valentina', 'andres'],
  candombe: ['renata', 'tomas'],
  terraza: ['paula', 'facundo'],
  barberia: ['gonzalo'],
  lisbon: ['elena'],
  tokyo: ['santiago'],
  capeTown: ['carla'],
};
const VIRTUAL_HANDLES = ['diego', 'rafael', 'santiago'];

/** Returns the check-ins of one person, oldest first. */
function listVisits(handle, userIndex) {
  const pastVisits = PAST_VISIT_AGES_DAYS.map((ageDays, visitIndex) => ({
    placeHandle: PAST_PLACE_HANDLES[(userIndex * 5 + visitIndex * 7) % PAST_PLACE_HANDLES.length],
    ageMinutes: ageDays * MINUTES_PER_DAY + userIndex * 13,
  }));
  const currentVisits = Object.entries(PRESENT_HANDLES_BY_PLACE)
    .filter(([, handles]) => handles.includes(handle))
    .map(([placeHandle, handles]) => ({ placeHandle, ageMinutes: 100 - handles.indexOf(handle) * 5 }));
  return [...pastVisits, ...currentVisits];
}

export async function seedCheckIns(server, { users, places }) {
  for (const [userIndex, [handle, user]] of Object.entries(users).entries()) {
    for (const { placeHandle, ageMinutes } of listVisits(handle, userIndex)) {
      const { id: placeId, lat, lng } = places[placeHandle];
      const position = VIRTUAL_HANDLES.includes(handle) ? null : { lat, lng, accuracyMeters: 10 };
      await server.runAction(
        user,
        'createCheckIn',
        { placeId, isPrivate: false, position },
        buildPastTimeOverride(ageMinutes),
      );
    }
  }
}
