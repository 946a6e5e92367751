import { computeOrderTotals } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { approveRole } from './support/approveRole.js';
import { buildPaymentFields } from './support/buildPaymentFields.js';
import { buildPastTimeOverride } from './support/time.js';
import { uploadSeedPhoto } from './support/uploadSeedPhoto.js';

// By photo: title, seller, place, price in pesos and stock. The market lists the last one first.
const PRODUCTS = {
  'honey-jar': ['Wildflower honey', 'nicolas', 'faro', 320, 18],
  'flower-bouquet': ['Sunday bouquet', 'nicolas', 'faro', 450, 6],
  mate: ['Mate gourd', 'andres', 'faro', 780, 9],
  'potted-plant': ['Potted basil', 'valentina', 'faro', 190, 12],
  'tannat-wine': ['Tannat, by the glass', 'martina', 'terraza', 240, 40],
  'strawberry-cake': ['Strawberry cake', 'ines', 'lua', 210, 0],
  sandwich: ['Chivito', 'ines', 'lua', 420, 15],
  alfajor: ['Alfajor', 'ines', 'lua', 95, 30],
  'tote-bag': ['Canvas tote', 'julieta', 'lua', 590, 8],
  'vinyl-record': ['Río Lento LP', 'bruno', 'lua', 1200, 2],
  medialuna: ['Medialuna', 'ines', 'lua', 85, 40],
  coffee: ['Flat white', 'ines', 'lua', 160, 80],
};

const ORDERS = [
  { buyer: 'sofia', quantities: { coffee: 1, alfajor: 1 }, receivedLineCount: 2 },
  { buyer: 'mateo', quantities: { coffee: 2, medialuna: 1 }, receivedLineCount: 1 },
  {
    buyer: 'ana',
    quantities: { coffee: 2, medialuna: 1 },
    address: 'Maldonado 1140, apt 3',
    courier: 'facundo',
  },
  { buyer: 'camila', quantities: { 'honey-jar': 1, 'flower-bouquet': 1 }, address: 'Durazno 1320' },
  { buyer: 'emilio', quantities: { sandwich: 1, coffee: 1 }, isNew: true },
];

/** Creates a product that is priced in pesos, and returns what an order needs of it. */
export async function createProduct(
  server,
  { seller, place, photoName, title, price, stock, eventId = null },
) {
  const product = {
    productId: randomUUID(),
    placeId: place.id,
    priceCents: price * 100,
    courierFeeCents: 9000,
  };
  const photoUrls = [await uploadSeedPhoto(server, seller, `product-${photoName}`)];
  await server.runAction(seller, 'saveProduct', {
    ...product,
    editId: product.productId,
    eventId,
    title,
    stock,
    previousStock: 0,
    photoUrls,
    deliveryOptions: ['pickup', 'courier'],
  });
  return { ...product, seller };
}

async function createOrder(
  server,
  { users, products },
  { buyer, quantities, address, courier, receivedLineCount, isNew },
) {
  const lines = Object.entries(quantities).map(([photoName, qty]) => ({
    product: products[photoName],
    productId: products[photoName].productId,
    qty,
  }));
  const { seller, placeId } = lines[0].product;
  const destination = { address, phone: '099000142', point: { lat: -34.9101, lng: -56.1905 } };
  const fulfilment = { delivery: address ? 'courier' : 'pickup', note: '', destination };
  const payment = buildPaymentFields(computeOrderTotals(lines, fulfilment.delivery).totalCents);
  const { purchaseId: orderId } = await server.runAction(
    users[buyer],
    'createOrder',
    { ...payment, placeId, lines, fulfilment },
    buildPastTimeOverride(6),
  );

  if (!isNew) {
    await server.runAction(seller, 'startPreparing', { orderId }, buildPastTimeOverride(4));
  }
  if (receivedLineCount) {
    const receivedLines = lines
      .slice(0, receivedLineCount)
      .map(({ productId, qty }) => ({ productId, receivedQty: qty }));
    await server.runAction(seller, 'setReceivedQty', { orderId, lines: receivedLines });
  }
  if (courier) {
    await server.runAction(users[courier], 'acceptDelivery', { orderId });
  }
}

export async function seedMarket(server, { users, places }) {
  const products = {};
  for (const [photoName, [title, sellerHandle, placeHandle, price, stock]] of Object.entries(PRODUCTS)) {
    products[photoName] = await createProduct(server, {
      seller: users[sellerHandle],
      place: places[placeHandle],
      photoName,
      title,
      price,
      stock,
    });
  }

  await approveRole(server, { admin: users.carla, applicant: users.facundo, role: 'courier' });
  await server.runAction(users.tomas, 'applyForRole', {
    role: 'courier',
    placeId: null,
    message: 'I ride a cargo bike in Ciudad Vieja on weekday afternoons.',
  });
  for (const order of ORDERS) {
    await createOrder(server, { users, products }, order);
  }
}
