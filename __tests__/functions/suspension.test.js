import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import { settleSuspensions } from '../../functions/src/moderation/settleSuspensions.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, getSlotStartInDays } from '../support/factories/bookings.js';
import { buyTickets } from '../support/factories/events.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { createOrder } from '../support/factories/market.js';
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

describe('before the job runs', () => {
  test('an order from the suspended seller is refused', async () => {
    const checkout = createOrder(scenario.customer, [{ product: scenario.product, qty: 1 }]);

    await expect(checkout).rejects.toMatchObject({ code: 'user_unavailable' });
  });

  test('a booking with the suspended provider is refused', async () => {
    const checkout = bookSlot(scenario.customer, scenario.calendar, getSlotStartInDays(4));

    await expect(checkout).rejects.toMatchObject({ code: 'user_unavailable' });
  });

  test('a ticket purchase from the suspended organiser is refused', async () => {
    const checkout = buyTickets(scenario.customer, scenario.event);

    await expect(checkout).rejects.toMatchObject({ code: 'event_not_on_sale' });
  });

  test('a reinstated organiser sells tickets again', async () => {
    await setSuspension(false);

    expect(await buyTickets(await createUser(), scenario.event)).toHaveLength(1);
  });
});
