import { deleteExpiredPresences } from '../../functions/src/checkIns/deleteExpiredPresences.js';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';
import { buildContext, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let user;
let place;

beforeEach(async () => {
  user = await createUser();
  place = await createPlace({ creator: user });
});

const listPresences = () => listRecords('presences', { userId: user.id });
const listCheckIns = () => listRecords('checkins', { userId: user.id });
const listVisitors = () => listRecords(`places/${place.id}/visitors`);

describe('createCheckIn', () => {
  test('makes the user present for 4 hours', async () => {
    await createCheckIn(user, place, { now: new Date('2027-03-01T10:00:00Z') });

    expect(await listPresences()).toMatchObject([
      { placeId: place.id, expiresAt: new Date('2027-03-01T14:00:00Z') },
    ]);
  });

  test('is virtual without a position', async () => {
    expect(await createCheckIn(user, place)).toMatchObject({ virtual: true });
  });

  test("stores the place's coordinates, not the phone's", async () => {
    await createCheckIn(user, place, { position: { ...movePointNorth(place, 100), accuracyMeters: 10 } });

    expect(await listCheckIns()).toMatchObject([{ virtual: false, lat: place.lat, lng: place.lng }]);
  });

  test('ends the presence at the previous place', async () => {
    const nextPlace = await createPlace();
    await createCheckIn(user, place);

    await createCheckIn(user, nextPlace);

    expect(await listPresences()).toMatchObject([{ placeId: nextPlace.id }]);
  });

  test('leaves one presence when two check-ins arrive at once', async () => {
    const otherPlace = await createPlace();

    await Promise.all([createCheckIn(user, place), createCheckIn(user, otherPlace)]);

    expect(await listPresences()).toHaveLength(1);
  });

  test('adds an undated visitor', async () => {
    await createCheckIn(user, place);

    expect(await listVisitors()).toEqual([{ id: user.id, userId: user.id, sortName: 'ana souza' }]);
  });

  test('publishes nothing when private', async () => {
    await createCheckIn(user, place, { isPrivate: true });

    expect(await listPresences()).toEqual([]);
    expect(await listVisitors()).toEqual([]);
  });

  test('stores epoch 0 as previousCheckInAt on a first visit', async () => {
    await createCheckIn(user, await createPlace());

    const { checkInId } = await createCheckIn(user, place);

    expect(await readRecord(`checkins/${checkInId}`)).toMatchObject({ previousCheckInAt: new Date(0) });
  });

  test('stores the time of the previous visit as previousCheckInAt', async () => {
    const previousCheckInAt = getTimeInHours(-30);
    await createCheckIn(user, place, { now: previousCheckInAt });

    const { checkInId } = await createCheckIn(user, place);

    expect(await readRecord(`checkins/${checkInId}`)).toMatchObject({ previousCheckInAt });
  });

  test('refuses an unknown place', async () => {
    await expect(createCheckIn(user, { id: 'missing' })).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('endCheckIn removes the presence and keeps the history', async () => {
  await createCheckIn(user, place);

  await runAction(user, 'endCheckIn', {});

  expect(await listPresences()).toEqual([]);
  expect(await listCheckIns()).toHaveLength(1);
});

describe('removeVisits', () => {
  test('removes every record of the user at the place', async () => {
    await createCheckIn(user, place, { now: getTimeInHours(-30) });
    await createCheckIn(user, place);

    await runAction(user, 'removeVisits', { placeId: place.id });

    expect(await Promise.all([listCheckIns(), listPresences(), listVisitors()])).toEqual([[], [], []]);
    expect(await readRecord(`users/${user.id}/private/account`)).toMatchObject({ lastCheckIn: null });
  });

  test('keeps the check-in at another place', async () => {
    const otherPlace = await createPlace();
    await createCheckIn(user, place);
    await createCheckIn(user, otherPlace);

    await runAction(user, 'removeVisits', { placeId: place.id });

    expect(await listCheckIns()).toMatchObject([{ placeId: otherPlace.id }]);
    expect(await listPresences()).toMatchObject([{ placeId: otherPlace.id }]);
  });
});

test.each([
  [3.9, 1],
  [4, 0],
])(
  '%d hours after a check-in, deleteExpiredPresences leaves %d presences',
  async (hourCount, expectedCount) => {
    await createCheckIn(user, place, { now: getTimeInHours(-hourCount) });

    await deleteExpiredPresences(buildContext());

    expect(await listPresences()).toHaveLength(expectedCount);
  },
);
