import { assertFails } from '@firebase/rules-unit-testing';
import { listAllDocuments } from '../../dev/backend/listAllDocuments.js';
import { finishAccountDeletions } from '../../functions/src/account/deleteAccount.js';
import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import * as products from '../../functions/src/market/products.js';
import { drawDueSweepstakes } from '../../functions/src/sweepstakes/sweepstakes.js';
import { buildProfileInput, createAuthUser } from '../support/factories/account.js';
import { createUsersOfEveryFeature } from '../support/factories/everyFeature.js';
import { writeDocumentAs } from '../support/rules.js';
import { buildContext, db, listRecords, readRecord, runAction, server } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

jest.mock('firebase-functions/logger');

let scenario;

async function createScenario() {
  await server.clearDatabase();
  scenario = await createUsersOfEveryFeature();
}

async function settleBlockers({ owner, order, bookingId, event }) {
  await runAction(owner, 'refundOrder', { orderId: order.id });
  await runAction(owner, 'cancelBooking', { bookingId });
  await runAction(owner, 'cancelEvent', event);
  await syncEventTickets(buildContext());
  await drawDueSweepstakes(buildContext({ now: getTimeInHours(3) }));
}

describe('before everything is settled', () => {
  beforeAll(createScenario);

  test('the open order, booking, sweepstake and event are listed', async () => {
    expect(await runAction(scenario.owner, 'listDeletionBlockers', {})).toMatchObject([
      { kind: 'order' },
      { kind: 'booking' },
      { kind: 'sweepstake' },
      { kind: 'event' },
    ]);
  });

  test('deletion is refused', async () => {
    await expect(runAction(scenario.owner, 'deleteAccount', {})).rejects.toMatchObject({
      code: 'deletion_blocked',
    });
  });
});

describe.each([
  ['customer', 'in one run'],
  ['owner', 'in one run'],
  ['owner', 'after an interruption'],
])('deleting the %s %s', (userName, mode) => {
  let user;
  let photoIds;

  beforeAll(async () => {
    await createScenario();
    user = scenario[userName];
    photoIds = (await listRecords('photos', { ownerId: user.id })).map(({ id }) => id);
    await settleBlockers(scenario);
    await runAction(user, 'deleteAccount', {});

    if (mode === 'after an interruption') {
      jest.spyOn(products, 'eraseProduct').mockRejectedValueOnce(new Error('Injected failure'));
      await finishAccountDeletions(buildContext());
      await expect(server.auth.getUser(user.id)).resolves.toBeDefined();
    }
    await finishAccountDeletions(buildContext({ now: getTimeInHours(0.2) }));
  });

  test('leaves their name, e-mail address and photos nowhere', async () => {
    const personalData = new RegExp([...user.displayName.split(' '), user.email, ...photoIds].join('|'), 'i');

    const matches = (await listAllDocuments(db)).filter((snapshot) =>
      personalData.test(snapshot.ref.path + JSON.stringify(snapshot.data())),
    );

    expect(matches.map(({ ref }) => ref.path)).toEqual([]);
  });

  test('keeps the order and the booking with their totals', async () => {
    expect(await readRecord(`orders/${scenario.order.id}`)).toMatchObject({ totalCents: 41_000 });
    expect(await readRecord(`bookings/${scenario.bookingId}`)).toMatchObject({ totalCents: 65_000 });
  });

  test('anonymises their message', async () => {
    expect(await listRecords('messages', { senderId: 'deleted' })).toMatchObject([{ body: 'Hello' }]);
  });

  test('leaves the group with its other member as host', async () => {
    const otherUser = userName === 'owner' ? scenario.customer : scenario.owner;

    expect(await listRecords(`groups/${scenario.group.id}/memberships`)).toMatchObject([
      { userId: otherUser.id, role: 'host' },
    ]);
  });

  test('deletes the Auth user', async () => {
    await expect(server.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('leaves their old token unable to write', async () => {
    await assertFails(writeDocumentAs(user, `users/${user.id}/private/chatState`, { mutes: {} }));
    await expect(runAction(user, 'createProfile', buildProfileInput())).rejects.toMatchObject({
      code: 'account_inactive',
    });
  });
});

test('a user without a profile can delete their account', async () => {
  const user = await createAuthUser();

  await runAction(user, 'deleteAccount', {});
  await finishAccountDeletions(buildContext());

  await expect(server.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
