import { range } from 'es-toolkit/math/range';
import { approveRole } from '../../../dev/seed/support/approveRole.js';
import { recomputeHeatScores } from '../../../functions/src/heat/recomputeHeatScores.js';
import { runWithJobLock } from '../jobLock.js';
import { buildContext, readRecord, runAction, server } from '../server.js';
import { getTimeInHours } from '../time.js';
import { buildProfileInput, createUser, createUserWithRole } from './account.js';
import { bookSlot, createCalendar, getSlotStartInDays } from './bookings.js';
import { createAd, createChest, createPairedDisplay, createSweepstake } from './displays.js';
import { buyTickets, createEvent } from './events.js';
import { buildCourierFulfilment, createOrder, createProduct } from './market.js';
import { likeUser, setGameEnabled } from './matching.js';
import { uploadPhoto } from './photos.js';
import { createCheckIn, createPlace } from './places.js';
import { createGroup, createPost, reportPost, sendMessage } from './social.js';

async function createSocialRecords({ owner, customer, place }) {
  for (const user of [owner, customer]) {
    await runAction(
      user,
      'updateProfile',
      buildProfileInput({ displayName: user.displayName, photoUrl: await uploadPhoto(user) }),
    );
    await runAction(user, 'setShowOnDisplay', { showOnDisplay: true });
    await createCheckIn(user, place);
    await setGameEnabled(user, true);
  }
  await runAction(owner, 'updatePlace', { ...place, placeId: place.id, photoUrl: await uploadPhoto(owner) });
  const group = await createGroup(owner, { place, privacy: 'private' });
  await runAction(customer, 'joinGroup', { groupId: group.id });
  await runAction(owner, 'approveMember', { groupId: group.id, memberId: customer.id });
  const post = await createPost(owner, place, { photoUrls: [await uploadPhoto(owner)] });
  await reportPost(customer, post);
  await runAction(owner, 'createReport', { targetType: 'user', targetId: customer.id, reason: 'spam' });
  await likeUser(owner, customer);
  const { conversationId } = await likeUser(customer, owner);
  await sendMessage(customer, conversationId, { photoUrl: await uploadPhoto(customer) });
  const messageId = await sendMessage(owner, group.id, { photoUrl: await uploadPhoto(owner) });
  await runWithJobLock(recomputeHeatScores, () =>
    recomputeHeatScores(buildContext({ now: getTimeInHours(1) })),
  );
  return { group, post, conversationId, messageId };
}

async function createPurchases({ owner, customer, place }) {
  const product = await createProduct({ seller: owner, place, photoUrls: [await uploadPhoto(owner)] });
  const fulfilment = { ...buildCourierFulfilment(place), note: `For ${customer.displayName}` };
  const orderId = await createOrder(customer, [{ product, qty: 2 }], { fulfilment });
  await runAction(owner, 'startPreparing', { orderId });
  const calendar = await createCalendar({
    provider: owner,
    place,
    openHours: range(7).map((weekday) => ({ weekday, start: '07:00', end: '15:00' })),
  });
  const bookingId = await bookSlot(customer, calendar, getSlotStartInDays(3));
  const event = await createEvent(owner, { place, photoUrl: await uploadPhoto(owner) });
  const [ticket, refundedTicket] = await buyTickets(customer, event, 2);
  await runAction(owner, 'refundTicket', { ticketId: refundedTicket.id });
  return { product, order: await readRecord(`orders/${orderId}`), calendar, bookingId, event, ticket };
}

async function createGiveaways({ owner, customer, place }) {
  const venue = { operator: owner, place };
  const display = await createPairedDisplay(venue);
  await runAction(display, 'recordHeartbeat', {});
  const ad = await createAd(owner, display.id);
  const { chestId } = await createChest(owner, display.id);
  await runAction(customer, 'tapChest', { chestId });
  await runAction(display, 'refreshChest', { chestId }, { now: getTimeInHours(1) });
  const sweepstake = await createSweepstake(venue, { photoUrl: await uploadPhoto(owner) });
  await runAction(customer, 'enterSweepstake', sweepstake);
  return { display, ad, chestId, sweepstake };
}

/** Creates an `owner` who offers everything that Rambla has, and a `customer` who uses all of it. */
export async function createUsersOfEveryFeature(placeOverrides) {
  const owner = await createUser({ displayName: 'Odalys Quintanar' });
  const customer = await createUser({ displayName: 'Casimiro Zubizarreta' });
  const scenario = {
    owner,
    customer,
    place: await createPlace({ creator: owner, ...placeOverrides }),
    admin: await createUserWithRole('admin'),
  };
  await approveRole(server, {
    admin: scenario.admin,
    applicant: owner,
    role: 'operator',
    placeId: scenario.place.id,
  });
  await runAction(null, 'requestSignInCode', { email: owner.email });

  return {
    ...scenario,
    ...(await createSocialRecords(scenario)),
    ...(await createPurchases(scenario)),
    ...(await createGiveaways(scenario)),
  };
}
