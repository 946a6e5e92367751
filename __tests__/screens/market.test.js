import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp, restartApp } from '../support/app/launchApp.js';
import { openCartWith } from '../support/app/market.js';
import { dropNextResponse } from '../support/app/network.js';
import { createLocationFake } from '../support/app/testPlatform.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createOpenDelivery } from '../support/factories/deliveries.js';
import { createProduct } from '../support/factories/market.js';
import { listCharges, runPaymentJobs } from '../support/payments.js';
import { readRecord } from '../support/server.js';

let user;
let product;

beforeEach(async () => {
  [user, product] = await Promise.all([createUser(), createProduct()]);
});

async function payWithCard(cardLabel) {
  await pressButton('Pay UYU 160');
  await pressButton(cardLabel);
}

test('a declined payment can be paid with another card', async () => {
  await openCartWith(user, product);
  await payWithCard('Decline');
  await screen.findByText(/Your payment was declined/);

  await payWithCard('Approve');

  expect(await screen.findByText('0/1 received')).toBeOnTheScreen();
});

test('a payment whose reply is lost still opens its order, charged once', async () => {
  await openCartWith(user, product);
  dropNextResponse('createOrder');

  await payWithCard('Approve');

  expect(await screen.findByText('0/1 received')).toBeOnTheScreen();
  expect(await listCharges(product.sellerId)).toHaveLength(1);
});

test('an unknown outcome is still confirming after a restart, and settles by itself', async () => {
  await openCartWith(user, product);
  await payWithCard('Time out after charging');
  await screen.findByText('Confirming your payment');

  await restartApp();
  await selectTab('Wallet');
  await pressControl('radio', 'Orders');
  await pressButton('View cart · 1 item');
  await screen.findByText('Confirming your payment');
  await runPaymentJobs(1);

  expect(await screen.findByText('0/1 received')).toBeOnTheScreen();
});

test('a deployment without payments says so before checkout', async () => {
  await openCartWith(user, product, { paymentSheet: null });

  expect(await screen.findByText(/Payments are not available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay UYU 160' })).toBeDisabled();
});

describe('selling', () => {
  async function submitPrice(typedPrice) {
    await launchApp({ user, link: `rambla://places/${product.placeId}` });
    await selectTab('Market');
    await pressButton('Sell');
    await fillField('Title', 'Alfajor');
    await fillField('Price (UYU)', typedPrice);
    await pressButton('Save product');
  }

  test('a price with a decimal comma is listed', async () => {
    await submitPrice('6,95');

    expect(await screen.findByText('UYU 6.95')).toBeOnTheScreen();
  });

  test('an ambiguous price gets a message that says why', async () => {
    await submitPrice('1,234');

    expect(await screen.findByText(/“1,234” could be thousands or decimals/)).toBeOnTheScreen();
  });
});

test('a courier takes a job from open to delivered', async () => {
  const { place, orderId } = await createOpenDelivery();
  await launchApp({
    user: await createUserWithRole('courier'),
    adapters: { location: createLocationFake(place) },
  });
  await selectTab('Profile');
  await pressButton('Courier jobs');

  await pressButton('Accept');
  await pressButton('Mark picked up');
  await pressButton('Mark delivered');
  await fillField('Handover code', (await readRecord(`orders/${orderId}/private/handover`)).code);
  await pressButton('Confirm delivery');
  await pressButton('Past deliveries');

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test('a payment that settles after the buyer has left the checkout empties the cart', async () => {
  await openCartWith(user, product);
  await payWithCard('Time out after charging');
  await screen.findByText('Confirming your payment');
  await pressButton('Back');
  await screen.findByRole('button', { name: 'View cart' });

  await runPaymentJobs(1);

  expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeOnTheScreen();
});
