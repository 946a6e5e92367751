import { range } from 'es-toolkit/math/range';
import { buildProfileInput, createUser } from '../support/factories/account.js';
import { createDisplay, createVenue, pairDisplay } from '../support/factories/displays.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { getIncorrectCode } from '../support/mail.js';
import { countOutcomes, listRecords, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let venue;

beforeEach(async () => {
  venue = await createVenue();
});

describe('a pair code', () => {
  let pairCode;

  beforeEach(async () => {
    ({ pairCode } = await createDisplay());
  });

  test('works once', async () => {
    await pairDisplay(venue, pairCode);

    await expect(pairDisplay(venue, pairCode)).rejects.toMatchObject({ code: 'pair_code_invalid' });
  });

  test('expires after 10 minutes', async () => {
    await expect(pairDisplay(venue, pairCode, { now: getTimeInHours(10 / 60) })).rejects.toMatchObject({
      code: 'pair_code_invalid',
    });
  });

  test('is not tried after 10 wrong ones', async () => {
    const now = new Date();
    await countOutcomes(range(10).map(() => pairDisplay(venue, getIncorrectCode(pairCode), { now })));

    await expect(pairDisplay(venue, pairCode, { now })).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test("cannot pair a display to another operator's place", async () => {
    await expect(pairDisplay({ ...venue, place: await createPlace() }, pairCode)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('guests on the display', () => {
  let guest;

  beforeEach(async () => {
    guest = await createUser({ displayName: 'Lucía' });
    await createCheckIn(guest, venue.place);
  });

  const setShowOnDisplay = (showOnDisplay) => runAction(guest, 'setShowOnDisplay', { showOnDisplay });
  const listGuestNames = async () =>
    (await listRecords('displayGuests', { placeId: venue.place.id })).map(({ displayName }) => displayName);

  test('nobody appears without opting in', async () => {
    expect(await listGuestNames()).toEqual([]);
  });

  test('opting in takes effect during a check-in', async () => {
    await setShowOnDisplay(true);

    expect(await listGuestNames()).toEqual(['Lucía']);
  });

  test.each([
    ['opting out', () => setShowOnDisplay(false), []],
    ['checking out', () => runAction(guest, 'endCheckIn', {}), []],
    ['a private check-in', () => createCheckIn(guest, venue.place, { isPrivate: true }), []],
    ['a second check-in', () => createCheckIn(guest, venue.place), ['Lucía']],
    ['a new name', () => runAction(guest, 'updateProfile', buildProfileInput({ displayName: 'Lu' })), ['Lu']],
  ])('after %s, an opted-in guest is listed accordingly', async (_name, changeGuest, expectedNames) => {
    await setShowOnDisplay(true);

    await changeGuest();

    expect(await listGuestNames()).toEqual(expectedNames);
  });
});
