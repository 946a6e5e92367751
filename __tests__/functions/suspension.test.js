import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import { settleSuspensions } from '../../functions/src/moderation/settleSuspensions.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { getNetChargedCents } from '../support/payments.js';
import { buildContext, readRecord, runAction } from '../support/server.js';

let scenario;

beforeEach(async () => {
  scenario = await createUsersOfEveryFeature();
  await setSuspension(true);
});

function setSuspension(isSuspended) {
  return runAction(scenario.admin, 'setSuspension', { otherUserId: scenario.owner.id, isSuspended });
}

const readProduct = () => readRecord(`products/${scenario.product.id}`);

test("a suspended user's orders, bookings and tickets are refunded", async () => {
  await settleSuspensions(buildContext());
  await syncEventTickets(buildContext());

  expect(await getNetChargedCents(scenario.owner.id)).toBe(0);
});

test("a suspended user's products are paused", async () => {
  await settleSuspensions(buildContext());

  expect(await readProduct()).toMatchObject({ active: false });
});

test('a suspension that is lifted before the job runs changes nothing', async () => {
  await setSuspension(false);

  await settleSuspensions(buildContext());

  expect(await readProduct()).toMatchObject({ active: true });
});
