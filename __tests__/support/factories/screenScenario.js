import { createUser, createUserWithRole } from './account.js';
import { bookSlot, getSlotStartInDays } from './bookings.js';
import { createSweepstake } from './displays.js';
import { createUsersOfEveryFeature } from './everyFeature.js';
import { buildCourierFulfilment, createOrder } from './market.js';
import { setGameEnabled } from './matching.js';
import { createCheckIn } from './places.js';
import { blockUser, createPost, reportPost, sendMessage } from './social.js';
import { readRecord, runAction } from '../server.js';

/** Creates an open, a picked-up and a delivered job. The scenario's own order is the open one. */
async function createDeliveries({ owner, customer, courier, place, product }) {
  async function createPickedUpOrder() {
    const orderId = await createOrder(customer, [{ product, qty: 1 }], {
      fulfilment: buildCourierFulfilment(place),
    });
    await runAction(owner, 'startPreparing', { orderId });
    await runAction(courier, 'acceptDelivery', { orderId });
    await runAction(courier, 'pickUpDelivery', { orderId });
    return orderId;
  }

  const orderId = await createPickedUpOrder();
  const { code: handoverCode } = await readRecord(`orders/${orderId}/private/handover`);
  await runAction(courier, 'completeDelivery', { orderId, handoverCode });
  await createPickedUpOrder();
}

async function createRequests({ customer, courier, place, group, calendar }) {
  await createCheckIn(courier, place);
  await setGameEnabled(courier, true);
  await runAction(courier, 'joinGroup', { groupId: group.id });
  await bookSlot(courier, calendar, getSlotStartInDays(4), { mode: 'request' });
  const { conversationId } = await runAction(courier, 'openConversation', { otherUserId: customer.id });
  await sendMessage(courier, conversationId);
}

async function createAdminRecords({ owner, customer, courier, admin, place }) {
  const hiddenPost = await createPost(customer, place, { text: 'Cheap phones, message me.' });
  for (const reporter of [owner, courier, admin]) {
    await reportPost(reporter, hiddenPost);
  }
  await runAction(customer, 'applyForRole', {
    role: 'operator',
    placeId: place.id,
    message: 'I manage the bar on weekends.',
  });
  await createSweepstake(
    { operator: admin, place: { id: null } },
    { prize: 'A city bicycle', sponsor: 'Rambla' },
  );

  const suspendedUser = await createUser({ displayName: 'Evaristo Montenegro' });
  await blockUser(customer, suspendedUser);
  await runAction(admin, 'setSuspension', { otherUserId: suspendedUser.id, isSuspended: true });
}

/** Extends createUsersOfEveryFeature to five users at one place, so that every screen has something to show. */
export async function createScreenScenario(placeOverrides) {
  const scenario = {
    ...(await createUsersOfEveryFeature(placeOverrides)),
    courier: await createUserWithRole('courier', { displayName: 'Hermenegildo Etcheverry' }),
  };
  await createDeliveries(scenario);
  await createRequests(scenario);
  await createAdminRecords(scenario);
  return scenario;
}
