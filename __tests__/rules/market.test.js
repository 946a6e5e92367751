import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';
import { createUser, createUserWithRole } from '../support/factories/account.js';
import { createOpenDelivery } from '../support/factories/deliveries.js';
import { getDocumentAs, listDocumentsAs, writeDocumentAs } from '../support/rules.js';
import { readRecord, runAction } from '../support/server.js';

let users;
let paths;

beforeAll(async () => {
  const { seller, buyer, product, orderId } = await createOpenDelivery();
  users = {
    seller,
    buyer,
    stranger: await createUser(),
    courier: await createUserWithRole('courier'),
    otherCourier: await createUserWithRole('courier'),
  };
  await runAction(users.courier, 'acceptDelivery', { orderId });
  const { paymentId } = await readRecord(`orders/${orderId}`);
  paths = {
    product: `products/${product.id}`,
    order: `orders/${orderId}`,
    payment: `payments/${paymentId}`,
    address: `orders/${orderId}/private/destination`,
    handoverCode: `orders/${orderId}/private/handover`,
    delivery: `deliveries/${orderId}`,
  };
});

describe.each([
  ['product', ['stranger'], ['signedOut']],
  ['order', ['buyer', 'seller'], ['courier', 'stranger']],
  ['payment', ['buyer'], ['seller']],
  ['address', ['buyer', 'seller', 'courier'], ['otherCourier']],
  ['handoverCode', ['buyer'], ['courier', 'seller']],
  ['delivery', ['courier'], ['otherCourier', 'stranger']],
])('%s', (pathName, readerNames, deniedNames) => {
  test.each(readerNames)('the %s reads it', async (userName) => {
    await assertSucceeds(getDocumentAs(users[userName], paths[pathName]));
  });

  test.each(deniedNames)('the %s cannot read it', async (userName) => {
    await assertFails(getDocumentAs(users[userName], paths[pathName]));
  });

  test.each(['buyer', 'seller', 'courier'])('the %s cannot write it', async (userName) => {
    await assertFails(writeDocumentAs(users[userName], paths[pathName], { status: 'received', stock: 99 }));
  });
});

describe('open jobs', () => {
  const listOpenJobs = (user) => listDocumentsAs(user, 'deliveries', where('status', '==', 'open'));

  test('reveal neither the address nor the buyer to a courier', async () => {
    const { buyer, orderId } = await createOpenDelivery();

    const { docs } = await listOpenJobs(users.otherCourier);

    expect(JSON.stringify(docs.find(({ id }) => id === orderId).data())).not.toMatch(
      new RegExp(`Maldonado|099000142|${buyer.id}`),
    );
  });

  test('are not listed for a member', async () => {
    await assertFails(listOpenJobs(users.stranger));
  });
});

test('a courier loses the address with a failed job', async () => {
  const { orderId } = await createOpenDelivery();
  await runAction(users.courier, 'acceptDelivery', { orderId });
  await runAction(users.courier, 'pickUpDelivery', { orderId });
  await runAction(users.courier, 'failDelivery', { orderId, reason: 'other' });

  await assertFails(getDocumentAs(users.courier, `orders/${orderId}/private/destination`));
});

describe('applications', () => {
  test('a member lists their own', async () => {
    await assertSucceeds(listDocumentsAs(users.buyer, 'applications', where('userId', '==', users.buyer.id)));
  });

  test('an admin lists all', async () => {
    await assertSucceeds(listDocumentsAs(await createUserWithRole('admin'), 'applications'));
  });

  test('a member cannot list all', async () => {
    await assertFails(listDocumentsAs(users.buyer, 'applications'));
  });
});
