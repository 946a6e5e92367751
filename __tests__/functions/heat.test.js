import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@rambla/domain';
import { range } from 'es-toolkit/math/range';
import createRandom from 'seedrandom';
import { recomputeHeatScores } from '../../functions/src/heat/recomputeHeatScores.js';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';
import { buildContext, listRecords, readRecord, runAction, server } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

beforeEach(() => server.clearDatabase());

const runJob = (now = new Date()) => recomputeHeatScores(buildContext({ now }));
const listSummaryPlaces = async () => (await readRecord('heatRegions/XX.01')).places;

describe('a place with one visitor an hour ago', () => {
  let user;
  let place;

  beforeEach(async () => {
    user = await createUser();
    place = await createPlace({ creator: user });
    await createCheckIn(user, place, { now: getTimeInHours(-1), isPrivate: true });
    await runJob();
  });

  test('scores 1, also for a private check-in', async () => {
    expect(await listSummaryPlaces()).toMatchObject([{ id: place.id, score: 1 }]);
  });

  test('leaves the lists at the first run after a week without one', async () => {
    await runJob(getTimeInHours(8 * 24));

    expect(await listSummaryPlaces()).toEqual([]);
    expect(await readRecord('heat/regionIndex')).toMatchObject({ regions: [] });
  });

  test('gives its region a radius that reaches a second hot place', async () => {
    await createCheckIn(user, await createPlace(movePointNorth(place, 900)));

    await runJob(getTimeInHours(1));

    expect((await readRecord('heat/regionIndex')).regions[0].radiusMeters).toBeCloseTo(900, -1);
  });

  test('leaves the list as soon as the visit is removed', async () => {
    await runAction(user, 'removeVisits', { placeId: place.id });

    expect(await listSummaryPlaces()).toEqual([]);
  });

  test('is listed under its new name after an edit', async () => {
    await runAction(user, 'updatePlace', { placeId: place.id, name: 'Sol', category: 'bar', photoUrl: null });

    expect(await listSummaryPlaces()).toMatchObject([{ name: 'Sol' }]);
  });
});

function computeScoresByBruteForce(checkIns, windowEnd) {
  const countUsers = (placeId, minAgeMs, maxAgeMs) => {
    const isInWindow = (checkIn) =>
      checkIn.placeId === placeId &&
      windowEnd - checkIn.time > minAgeMs &&
      windowEnd - checkIn.time <= maxAgeMs;
    return new Set(checkIns.filter(isInWindow).map(({ userId }) => userId)).size;
  };
  const entries = checkIns.map(({ placeId }) => [
    placeId,
    Math.round(countUsers(placeId, 0, DAY_MS) + 0.5 * countUsers(placeId, DAY_MS, 7 * DAY_MS)),
  ]);
  return Object.fromEntries(entries.filter(([, score]) => score > 0));
}

test('over a seeded sequence of runs, the scores and the top 20 equal the formula by brute force', async () => {
  const random = createRandom('heat');
  const pickRandom = (items) => items[Math.floor(random() * items.length)];
  const users = await Promise.all(range(6).map(() => createUser()));
  const places = [];
  for (const index of range(24)) {
    places.push(await createPlace({ creator: users[index % users.length] }));
  }
  const checkIns = [];
  let now = new Date('2027-03-01T00:00:00Z');

  for (const checkInCount of [30, 30, 1, 0, 20, 5, 20, 0, 10, 1, 20, 0, 0, 5, 0, 0, 0, 0]) {
    for (let index = 0; index < checkInCount; index += 1) {
      now = addMilliseconds(now, pickRandom([1, MINUTE_MS, HOUR_MS]));
      const [user, place] = [pickRandom(users), pickRandom(places)];
      await createCheckIn(user, place, { now, isPrivate: true });
      checkIns.push({ userId: user.id, placeId: place.id, time: now });
    }
    now = addMilliseconds(now, pickRandom([0, 15 * MINUTE_MS, DAY_MS, 2 * DAY_MS]));
    await runJob(now);

    const expectedScores = computeScoresByBruteForce(checkIns, now - MINUTE_MS);
    const expectedTopScores = Object.values(expectedScores).toSorted((first, second) => second - first);
    const heatScores = await listRecords('heatScores');
    expect(Object.fromEntries(heatScores.map(({ id, score }) => [id, score]))).toEqual(expectedScores);
    expect((await listSummaryPlaces()).map(({ score }) => score)).toEqual(expectedTopScores.slice(0, 20));
  }
});
