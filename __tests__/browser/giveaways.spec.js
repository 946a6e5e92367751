import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import { expectText, fillField, pressButton } from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUserFromSeedProfile } from '../support/browser/seedProfiles.js';
import { createUser } from '../support/factories/account.js';
import {
  createChest,
  createPairedDisplay,
  createSweepstake,
  createVenue,
} from '../support/factories/displays.js';
import { createCheckIn } from '../support/factories/places.js';
import { db, listRecords, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let venue;
let guest;

test.beforeEach(async () => {
  [venue, guest] = await Promise.all([createVenue(), createUserFromSeedProfile('lucia')]);
});

const drawChest = (chest) => runAction(guest, 'refreshChest', chest, { now: getTimeInHours(1) });

async function createOpenChest() {
  return createChest(venue.operator, (await createPairedDisplay(venue)).id);
}

async function createChestWonByGuest() {
  const chest = await createOpenChest();
  await createCheckIn(guest, venue.place);
  await runAction(guest, 'tapChest', chest);
  await drawChest(chest);
  return chest;
}

test('the only guest who taps a chest wins and gets a claim code', async ({ page }) => {
  const chest = await createOpenChest();
  await openApp(page, guest, 'Chest', { chestId: chest.chestId });
  await captureLoadedState(page, 'chest-absent');
  await pressButton(page, 'Check in to take part');
  await pressButton(page, 'Check in virtually');
  await pressButton(page, 'Open chest');
  await expectText(page, 'You are in');

  await drawChest(chest);

  await expectText(page, 'You won');
  await captureState(page, 'chest-won');
  await pressButton(page, 'Show my claim code');
  await expectText(page, 'It works once.');
  await captureState(page, 'wallet-prizes-default');
});

test('a guest who did not win the chest is told so', async ({ page }) => {
  const chest = await createChestWonByGuest();

  await openApp(page, await createUser(), 'Chest', { chestId: chest.chestId });

  await expectText(page, 'A guest won.');
  await captureState(page, 'chest-closed');
});

test('an operator redeems a claim code', async ({ page }) => {
  await createChestWonByGuest();
  const [{ claimCode }] = await listRecords('prizes', { winnerId: guest.id });
  await openApp(page, venue.operator, 'RedeemPrize', { placeId: venue.place.id });

  await fillField(page, 'Claim code', claimCode.toLowerCase());
  await pressButton(page, 'Redeem');

  await expectText(page, 'Hand over the prize.');
  await captureState(page, 'redeem-prize-success');
});

test('a sweepstake shows each outcome', async ({ page }) => {
  const { sweepstakeId } = await createSweepstake(venue);
  const outcomes = [
    ['closed', 'Entries are closed', { status: 'closed', entryDeadline: getTimeInHours(-1) }],
    ['no-winner', 'No winner', { status: 'drawn' }],
    ['won', 'You won', { winnerId: guest.id }],
  ];
  await openApp(page, guest, 'Sweepstake', { sweepstakeId });

  for (const [stateName, expectedText, changes] of outcomes) {
    await db.doc(`sweepstakes/${sweepstakeId}`).update(changes);
    await expectText(page, expectedText);
    await captureState(page, `sweepstake-${stateName}`);
  }
});
