import { captureLoadedState, captureState } from '../support/browser/captureState.js';
import { test } from '../support/browser/fixtures.js';
import {
  expectText,
  fillField,
  pressButton,
  selectTab,
  signInAsTestAccount,
} from '../support/browser/interactions.js';
import { openApp, openScreen } from '../support/browser/navigation.js';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createOpenDelivery } from '../support/factories/deliveries.js';
import { createProduct } from '../support/factories/market.js';
import { runAction } from '../support/server.js';

test('a buyer orders by courier and gets a handover code', async ({ page }) => {
  await signInAsTestAccount(page, 'Mateo Silva');
  await pressButton(page, 'Your last check-in: Café Lua');
  await selectTab(page, 'Market');
  await expectText(page, 'Medialuna');
  await captureState(page, 'place-market-default');
  await pressButton(page, /^Flat white/);
  await pressButton(page, 'Add to cart');
  await captureState(page, 'product-default');

  await pressButton(page, 'View cart');
  await page.getByRole('radio', { name: 'Courier' }).click();
  await page
    .getByTestId('map')
    .filter({ visible: true })
    .click({ position: { x: 280, y: 90 } });
  await captureState(page, 'cart-courier');
  await fillField(page, 'Address', 'Soriano 1020');
  await fillField(page, 'Phone', '099 000 142');
  await pressButton(page, 'Pay UYU 250');
  await pressButton(page, /^Approve The/);

  await expectText(page, 'Handover code');
  await captureState(page, 'order-buyer');
});

test('a seller opens a partly received order from the queue', async ({ page }) => {
  await signInAsTestAccount(page, 'Inés Cabral');
  await selectTab(page, 'Profile');
  await expectText(page, 'Work tools');
  await captureState(page, 'profile-work-tools');
  await pressButton(page, /Seller orders/);
  await page.getByRole('radio', { name: 'Preparing' }).click();
  await expectText(page, 'Order 2');
  await captureState(page, 'seller-orders-default');

  await pressButton(page, /^Order 2/);

  await expectText(page, '2/3 received');
  await captureState(page, 'order-seller');
});

test('the product form names what is missing', async ({ page }) => {
  await signInAsTestAccount(page, 'Inés Cabral');
  await pressButton(page, 'Your last check-in: Café Lua');
  await selectTab(page, 'Market');
  await pressButton(page, 'Sell');
  await fillField(page, 'Price', '1,234');

  await pressButton(page, 'Save product');

  await expectText(page, 'Enter a title.');
  await captureState(page, 'product-form-errors');
});

test('a courier sees the address of their own job', async ({ page }) => {
  await signInAsTestAccount(page, 'Facundo Leal');
  await selectTab(page, 'Profile');

  await pressButton(page, /Courier jobs/);

  await expectText(page, 'Maldonado 1140');
  await captureState(page, 'courier-jobs-default');
});

for (const [stateName, cardName, expectedText] of [
  ['declined', /^Decline/, 'Your payment was declined.'],
  ['confirming', /^Time out before/, 'Confirming your payment'],
]) {
  test(`the cart shows a payment that is ${stateName}`, async ({ page }) => {
    await openApp(page, await createUser(), 'Product', { productId: (await createProduct()).id });
    await pressButton(page, 'Add to cart');
    await pressButton(page, 'View cart');

    await pressButton(page, 'Pay UYU 160');
    await pressButton(page, cardName);

    await expectText(page, expectedText);
    await captureState(page, `cart-${stateName}`);
  });
}

test('a seller refunds an order whose delivery failed', async ({ page }) => {
  const [{ seller, orderId }, courier] = await Promise.all([
    createOpenDelivery(),
    createUserWithRole('courier'),
  ]);
  for (const actionName of ['acceptDelivery', 'pickUpDelivery', 'failDelivery']) {
    await runAction(courier, actionName, { orderId, reason: 'nobody_home' });
  }
  await openApp(page, seller, 'Order', { orderId });
  await captureLoadedState(page, 'order-failed');

  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund the buyer');

  await expectText(page, '2 refunded');
  await captureState(page, 'order-refunded');
});

test('a seller pauses a product', async ({ page }) => {
  const seller = await createUser();
  await openApp(page, seller, 'Product', { productId: (await createProduct({ seller })).id });

  await pressButton(page, 'Pause');

  await expectText(page, 'Paused');
  await captureState(page, 'product-paused');
});

test("another seller's product asks before it replaces the cart", async ({ page }) => {
  const [firstProduct, secondProduct] = await Promise.all([createProduct(), createProduct()]);
  await openApp(page, await createUser(), 'Product', { productId: firstProduct.id });
  await pressButton(page, 'Add to cart');
  await openScreen(page, 'Product', { productId: secondProduct.id });

  await pressButton(page, 'Add to cart');

  await expectText(page, 'Start a new cart?');
  await captureState(page, 'product-replace-cart');
});
