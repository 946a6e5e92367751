import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { buildContext, readRecord, runAction } from '../support/server.js';

let scenario;

beforeAll(async () => {
  scenario = await createUsersOfEveryFeature();
  await runAction(scenario.owner, 'updatePlace', {
    ...scenario.place,
    placeId: scenario.place.id,
    name: 'Bar Nuevo',
  });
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
