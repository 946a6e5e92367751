import { runAction } from '../server.js';
import { createUser } from './account.js';
import { buildCourierFulfilment, createOrder, createProduct } from './market.js';
import { createPlace } from './places.js';

/** Creates a courier order of two units that its seller has started to prepare. */
export async function createOpenDelivery({ buyer: existingBuyer } = {}) {
  const [seller, buyer] = await Promise.all([createUser(), existingBuyer ?? createUser()]);
  const place = await createPlace({ creator: seller });
  const product = await createProduct({ seller, place });
  const orderId = await createOrder(buyer, [{ product, qty: 2 }], {
    fulfilment: buildCourierFulfilment(place),
  });
  await runAction(seller, 'startPreparing', { orderId });
  return { seller, buyer, place, product, orderId };
}
