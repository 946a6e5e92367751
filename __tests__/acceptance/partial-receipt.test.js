import { screen } from '@testing-library/react-native';
import { pairAppAsDisplay } from '../support/app/display.js';
import { pressButton, selectTab } from '../support/app/interactions.js';
import { launchApp, switchUser } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createVenue } from '../support/factories/displays.js';
import { createOrder, createProduct } from '../support/factories/market.js';

test('2 of the first item received make the order partly received, and the display shows 2/3', async () => {
  const venue = await createVenue();
  const { operator: seller, place } = venue;
  const coffee = await createProduct({ seller, place, title: 'Flat white' });
  const pastry = await createProduct({ seller, place, title: 'Medialuna' });
  await createOrder(await createUser(), [
    { product: coffee, qty: 2 },
    { product: pastry, qty: 1 },
  ]);
  await launchApp({ user: seller });
  await selectTab('Profile');
  await pressButton('Seller orders');
  await pressButton('Order 1');

  await pressButton('One more: Flat white received');
  await screen.findByText('1/2');
  await pressButton('One more: Flat white received');
  expect(await screen.findByText('2/3 received')).toBeOnTheScreen();
  expect(screen.getByText('Partly received')).toBeOnTheScreen();

  await switchUser(null);
  await pairAppAsDisplay(venue);
  expect(await screen.findByText('2/3')).toBeOnTheScreen();
});
