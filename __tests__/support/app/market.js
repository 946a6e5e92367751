import { pressButton, selectTab } from './interactions.js';
import { launchApp } from './launchApp.js';

/** Launches the app as `buyer` and opens the cart with one unit of `product`. */
export async function openCartWith(buyer, product, adapters) {
  await launchApp({ user: buyer, link: `rambla://places/${product.placeId}`, adapters });
  await selectTab('Market');
  await pressButton(product.title);
  await pressButton('Add to cart');
  await pressButton('View cart');
}
