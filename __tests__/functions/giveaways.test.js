import AsyncLock from 'async-lock';
import { range } from 'es-toolkit/math/range';
import { drawDueChests } from '../../functions/src/sweepstakes/chests.js';
import { drawDueSweepstakes } from '../../functions/src/sweepstakes/sweepstakes.js';
import { createUser } from '../support/factories/account.js';
import {
  createChest,
  createPairedDisplay,
  createSweepstake,
  createVenue,
} from '../support/factories/displays.js';
import { createCheckIn, createPlace } from '../support/factories/places.js';
import { buildContext, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let venue;
let guest;

beforeEach(async () => {
  [venue, guest] = await Promise.all([createVenue(), createUser({ displayName: 'Lucía' })]);
});

const listPrizes = () => listRecords('prizes', { placeId: venue.place.id });

describe('a chest', () => {
  let display;
  let chestId;

  beforeEach(async () => {
    display = await createPairedDisplay(venue);
    ({ chestId } = await createChest(venue.operator, display.id));
    await createCheckIn(guest, venue.place);
  });

  const tapChest = (user = guest, hourCount = 0) =>
    runAction(user, 'tapChest', { chestId }, { now: getTimeInHours(hourCount) });
  const requestDraw = (hourCount) =>
    runAction(
      display,
      'refreshChest',
      { chestId },
      { now: getTimeInHours(hourCount), lock: new AsyncLock() },
    );
  const readChest = () => readRecord(`chests/${chestId}`);

  test('takes one tap a user', async () => {
    await tapChest();

    await expect(tapChest()).rejects.toMatchObject({ code: 'already_entered' });
  });

  test('refuses someone absent', async () => {
    await expect(tapChest(await createUser())).rejects.toMatchObject({ code: 'not_present' });
  });

  test.each([-0.1, 0.5])('refuses a tap %d hours from its opening', async (hourCount) => {
    await expect(tapChest(guest, hourCount)).rejects.toMatchObject({ code: 'giveaway_not_open' });
  });

  test('cannot overlap another at its place', async () => {
    await expect(createChest(venue.operator, display.id)).rejects.toMatchObject({ code: 'chest_overlaps' });
  });

  test('cannot be withdrawn after a tap', async () => {
    await tapChest();

    await expect(runAction(venue.operator, 'deleteChest', { chestId })).rejects.toMatchObject({
      code: 'terms_fixed',
    });
  });

  test('does not name a winner who tapped during a private check-in', async () => {
    await runAction(guest, 'setShowOnDisplay', { showOnDisplay: true });
    await createCheckIn(guest, venue.place, { isPrivate: true });
    await tapChest();
    await createCheckIn(guest, await createPlace());

    await requestDraw(1);

    expect(await readChest()).toMatchObject({ hasWinner: true, winner: null });
  });

  test('that is in person only refuses a virtual check-in', async () => {
    await runAction(venue.operator, 'deleteChest', { chestId });
    ({ chestId } = await createChest(venue.operator, display.id, { isInPersonOnly: true }));

    await expect(tapChest()).rejects.toMatchObject({ code: 'in_person_only' });
  });

  test('is not drawn by an early request', async () => {
    await tapChest();

    await requestDraw(0.4);

    expect(await listPrizes()).toEqual([]);
  });

  test('has one winner after simultaneous draws', async () => {
    await tapChest();

    await Promise.all([requestDraw(1), requestDraw(1)]);

    expect(await listRecords(`users/${guest.id}/notifications`)).toMatchObject([{ type: 'prize_won' }]);
  });

  test.each([
    [false, null],
    [true, { displayName: 'Lucía', photoUrl: null }],
  ])('won with showOnDisplay %s names its winner as %j', async (showOnDisplay, winner) => {
    await runAction(guest, 'setShowOnDisplay', { showOnDisplay });
    await tapChest();

    await requestDraw(1);

    expect(await readChest()).toMatchObject({ hasWinner: true, winner });
  });

  test('without taps is awarded to nobody by the job', async () => {
    await drawDueChests(buildContext({ now: getTimeInHours(1) }));

    expect(await readChest()).toMatchObject({ status: 'awarded', hasWinner: false });
  });
});

describe('a sweepstake', () => {
  let sweepstake;

  beforeEach(async () => {
    sweepstake = await createSweepstake(venue);
  });

  const enterSweepstakeAs = (user, hourCount = 0) =>
    runAction(user, 'enterSweepstake', sweepstake, { now: getTimeInHours(hourCount) });
  const runDraw = (contextOverrides) =>
    drawDueSweepstakes(buildContext({ now: getTimeInHours(2), ...contextOverrides }));

  test('refuses a late entry', async () => {
    await expect(enterSweepstakeAs(guest, 1)).rejects.toMatchObject({ code: 'giveaway_not_open' });
  });

  test('refuses its creator', async () => {
    await expect(enterSweepstakeAs(venue.operator)).rejects.toMatchObject({ code: 'own_giveaway' });
  });

  test('has fixed terms from the first entry', async () => {
    await enterSweepstakeAs(guest);

    await expect(runAction(venue.operator, 'saveSweepstake', sweepstake)).rejects.toMatchObject({
      code: 'terms_fixed',
    });
  });

  test('cannot be made global by an operator', async () => {
    await expect(createSweepstake(venue, { placeId: null })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is closed between its deadline and its draw', async () => {
    await runDraw({ now: getTimeInHours(1.5) });

    expect(await readRecord(`sweepstakes/${sweepstake.sweepstakeId}`)).toMatchObject({ status: 'closed' });
  });

  test.each([
    ['first', () => 0],
    ['last', (entryCount) => entryCount - 1],
  ])('can be won by its %s entry', async (_position, randomInt) => {
    const entrants = await Promise.all(range(3).map(() => createUser()));
    await Promise.all(entrants.map((entrant) => enterSweepstakeAs(entrant)));

    await runDraw({ randomInt });

    expect(await listPrizes()).toMatchObject([
      { winnerId: entrants.map(({ id }) => id).sort()[randomInt(3)] },
    ]);
  });

  test('gives a claim code that is redeemed once', async () => {
    await enterSweepstakeAs(guest);
    await runDraw();
    const [{ claimCode }] = await listPrizes();
    const redeemPrize = () =>
      runAction(venue.operator, 'redeemPrize', {
        placeId: venue.place.id,
        claimCode: claimCode.toLowerCase(),
      });

    expect(await redeemPrize()).toEqual({ prize: 'Two nights by the river' });
    await expect(redeemPrize()).rejects.toMatchObject({ code: 'claim_code_used' });
  });
});
