import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import { createChest } from '../support/factories/displays.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { buildContext, db, readRecord, runAction } from '../support/server.js';

let scenario;
let openChest;

function renamePlace() {
  const { owner, place } = scenario;
  return runAction(owner, 'updatePlace', { ...place, placeId: place.id, name: 'Bar Nuevo' });
}

beforeAll(async () => {
  scenario = await createUsersOfEveryFeature();
  openChest = await createChest(scenario.owner, scenario.display.id);
  await renamePlace();
  await syncEventTickets(buildContext());
});

test('a display shows the new name of its place', async () => {
  expect(await readRecord(`displays/${scenario.display.id}`)).toMatchObject({ placeName: 'Bar Nuevo' });
});

test('a booking shows the new name of its place', async () => {
  expect(await readRecord(`bookings/${scenario.bookingId}`)).toMatchObject({ placeName: 'Bar Nuevo' });
});

test('a ticket shows the new name of its place', async () => {
  expect(await readRecord(`tickets/${scenario.ticket.id}`)).toMatchObject({
    event: { placeName: 'Bar Nuevo' },
  });
});

test('an open chest has the new name of its place as its sponsor', async () => {
  expect(await readRecord(`chests/${openChest.chestId}`)).toMatchObject({ sponsor: 'Bar Nuevo' });
});

test('saving the same name again completes an interrupted rename', async () => {
  await db.doc(`bookings/${scenario.bookingId}`).update({ placeName: scenario.place.name });

  await renamePlace();

  expect(await readRecord(`bookings/${scenario.bookingId}`)).toMatchObject({ placeName: 'Bar Nuevo' });
});
