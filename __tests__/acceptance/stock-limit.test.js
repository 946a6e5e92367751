import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app/interactions.js';
import { openCartWith } from '../support/app/market.js';
import { createUser } from '../support/factories/account.js';
import { createProduct } from '../support/factories/market.js';
import { listCharges } from '../support/payments.js';

test('checking out 3 of a stock of 2 is refused, and no payment is taken', async () => {
  const product = await createProduct({ title: 'Flat white', priceCents: 16_000, stock: 2 });
  await openCartWith(await createUser(), product);
  await screen.findByText('Your cart');
  await pressButton('One more: Flat white');
  await pressButton('One more: Flat white');

  await pressButton('Pay UYU 480');
  await pressButton('Approve');

  expect(await screen.findByText('Only 2 of Flat white left. You were not charged.')).toBeOnTheScreen();
  expect(await listCharges(product.sellerId)).toEqual([]);
});
