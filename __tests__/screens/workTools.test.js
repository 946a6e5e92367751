import { screen } from '@testing-library/react-native';
import { pressButton, selectTab, waitForTextRemoval } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { openScreen } from '../support/app/navigation.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createSweepstake, createVenue } from '../support/factories/displays.js';
import { createEvent } from '../support/factories/events.js';
import { createOrder, createProduct } from '../support/factories/market.js';
import { openDirectChat, sendMessage } from '../support/factories/social.js';
import { readRecord, runAction } from '../support/server.js';

test('an admin reinstates a suspended account', async () => {
  const [admin, user] = await Promise.all([
    createUserWithRole('admin'),
    createUser({ displayName: 'Rafael' }),
  ]);
  await runAction(admin, 'setSuspension', { otherUserId: user.id, isSuspended: true });
  await launchApp({ user: admin });
  await selectTab('Profile');
  await pressButton('Suspended');

  await pressButton('Rafael');
  await pressButton('Profile options');
  await pressButton('Lift suspension');
  await pressButton('Back');
  await waitForTextRemoval('Rafael');

  expect(await readRecord(`users/${user.id}`)).toMatchObject({ status: 'active' });
});

test('an operator withdraws a sweepstake that nobody has entered', async () => {
  const venue = await createVenue();
  const { sweepstakeId, prize } = await createSweepstake(venue);
  await launchApp({ user: venue.operator, link: `rambla://places/${venue.place.id}` });
  await pressButton(prize);

  await pressButton('Withdraw');
  await pressButton('Withdraw it');
  await screen.findByText('Sweepstake withdrawn.');

  expect(await readRecord(`sweepstakes/${sweepstakeId}`)).toBeNull();
});

test("a cancelled order is not among today's sales", async () => {
  const [seller, buyer] = await Promise.all([createUser(), createUser()]);
  const lines = [{ product: await createProduct({ seller }), qty: 1 }];
  await createOrder(buyer, lines);
  await runAction(buyer, 'cancelOrder', { orderId: await createOrder(buyer, lines) });
  await launchApp({ user: seller });

  await selectTab('Profile');
  await pressButton('Seller orders');

  expect(await screen.findByText('1 order')).toBeOnTheScreen();
});

test('an organiser adds door staff from their chats', async () => {
  const [organiser, friend] = await Promise.all([createUser(), createUser({ displayName: 'Bruno' })]);
  await sendMessage(organiser, await openDirectChat(organiser, friend));
  const { eventId } = await createEvent(organiser);
  await launchApp({ user: organiser, link: `rambla://events/${eventId}` });
  await pressButton('Event options');
  await pressButton('Manage event');

  await pressButton('Add door staff');
  await pressButton('Bruno');

  expect(await screen.findByRole('button', { name: 'Remove from door staff' })).toBeOnTheScreen();
});

test('an order that is partly handed over no longer offers "Start preparing"', async () => {
  const [seller, buyer] = await Promise.all([createUser(), createUser()]);
  const product = await createProduct({ seller });
  const orderId = await createOrder(buyer, [{ product, qty: 2 }]);
  await runAction(seller, 'setReceivedQty', { orderId, lines: [{ productId: product.id, receivedQty: 1 }] });
  await launchApp({ user: seller });
  await selectTab('Profile');

  openScreen({ routeName: 'Order', params: { orderId } });

  await screen.findByRole('button', { name: 'Mark all received' });
  expect(screen.queryByText('Start preparing')).toBeNull();
});
