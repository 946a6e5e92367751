import { closeStaleDeliveries } from '../../functions/src/deliveries/closeStaleDeliveries.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createOpenDelivery } from '../support/factories/deliveries.js';
import { blockUser } from '../support/factories/social.js';
import { getNetChargedCents } from '../support/payments.js';
import { buildContext, countOutcomes, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let seller;
let courier;
let orderId;

beforeEach(async () => {
  ({ seller, orderId } = await createOpenDelivery());
  courier = await createUserWithRole('courier');
});

const runStep = (caller, actionName, input) => runAction(caller, actionName, { orderId, ...input });
const readDelivery = () => readRecord(`deliveries/${orderId}`);

test('of two couriers who accept at once, one wins', async () => {
  const couriers = [courier, await createUserWithRole('courier')];

  expect(await countOutcomes(couriers.map((user) => runStep(user, 'acceptDelivery')))).toEqual({
    fulfilled: 1,
    delivery_not_open: 1,
  });
});

test('an applicant cannot accept a job until an admin approves', async () => {
  const applicant = await createUser();
  await runAction(applicant, 'applyForRole', { role: 'courier', placeId: null, message: 'I have a bike.' });
  await expect(runStep(applicant, 'acceptDelivery')).rejects.toMatchObject({ code: 'forbidden' });

  await runAction(await createUserWithRole('admin'), 'decideApplication', {
    applicationId: `${applicant.id}_courier`,
    isApproved: true,
  });
  await runStep(applicant, 'acceptDelivery');

  expect(await readDelivery()).toMatchObject({ courierId: applicant.id });
});

test('a buyer who carries their own order must settle its delivery before deleting the account', async () => {
  const { buyer, orderId: ownOrderId } = await createOpenDelivery({ buyer: courier });
  await runAction(buyer, 'acceptDelivery', { orderId: ownOrderId });

  expect(await runAction(buyer, 'listDeletionBlockers', {})).toMatchObject([{ kind: 'delivery' }]);
});

test('a released job is open again', async () => {
  await runStep(courier, 'acceptDelivery');

  await runStep(courier, 'releaseDelivery');

  expect(await readDelivery()).toMatchObject({ status: 'open', courierId: null });
});

test('a refund closes the open job', async () => {
  await runStep(seller, 'refundOrder');

  await expect(runStep(courier, 'acceptDelivery')).rejects.toMatchObject({ code: 'delivery_not_open' });
});

describe('after pickup', () => {
  let handoverCode;

  beforeEach(async () => {
    await runStep(courier, 'acceptDelivery');
    await runStep(courier, 'pickUpDelivery');
    ({ code: handoverCode } = await readRecord(`orders/${orderId}/private/handover`));
  });

  test('the handover code marks every unit received', async () => {
    await runStep(courier, 'completeDelivery', { handoverCode });

    expect(await readRecord(`orders/${orderId}`)).toMatchObject({
      status: 'received',
      items: [{ qty: 2, receivedQty: 2 }],
    });
  });

  test('a delivery earns its courier the fee', async () => {
    await runStep(courier, 'completeDelivery', { handoverCode });

    expect(await readRecord(`users/${courier.id}/private/account`)).toMatchObject({
      earnedFeeCents: { UYU: 9000 },
    });
  });

  test('a wrong handover code is refused', async () => {
    const completion = runStep(courier, 'completeDelivery', {
      handoverCode: handoverCode === '0000' ? '0001' : '0000',
    });

    await expect(completion).rejects.toMatchObject({ code: 'handover_code_incorrect' });
  });

  test('the seller cannot refund', async () => {
    await expect(runStep(seller, 'refundOrder')).rejects.toMatchObject({ code: 'state_changed' });
  });

  test('a failed job can be reopened by the seller', async () => {
    await runStep(courier, 'failDelivery', { reason: 'nobody_home' });

    await runStep(seller, 'reopenDelivery');

    expect(await readDelivery()).toMatchObject({ status: 'open' });
  });

  test("a reopened job stays in its first courier's history", async () => {
    await runStep(courier, 'failDelivery', { reason: 'nobody_home' });

    await runStep(seller, 'reopenDelivery');

    expect(await listRecords('deliveries', { courierId: courier.id })).toMatchObject([
      { orderId, status: 'failed' },
    ]);
  });

  test('the refund of a failed job includes the fee', async () => {
    await runStep(courier, 'failDelivery', { reason: 'nobody_home' });

    await runStep(seller, 'refundOrder');

    expect(await getNetChargedCents(seller.id)).toBe(0);
  });
});

test('a courier whom the buyer has blocked cannot take the job', async () => {
  const { buyerId } = await readRecord(`orders/${orderId}`);
  await blockUser({ id: buyerId }, courier);

  await expect(runStep(courier, 'acceptDelivery')).rejects.toMatchObject({ code: 'delivery_not_open' });
});

test.each([
  [['acceptDelivery'], 2, 'accepted'],
  [['acceptDelivery'], 4, 'open'],
  [['acceptDelivery', 'pickUpDelivery'], 4, 'failed'],
])('after %j and %d hours without a step, the job is %s', async (actionNames, hourCount, expectedStatus) => {
  for (const actionName of actionNames) {
    await runStep(courier, actionName);
  }

  await closeStaleDeliveries(buildContext({ now: getTimeInHours(hourCount) }));

  expect(await readDelivery()).toMatchObject({ status: expectedStatus });
});
