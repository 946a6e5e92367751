import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';
import { createAuthUser, createUser, createUserWithRole } from '../support/factories/account.js';
import { getDocumentAs, listDocumentsAs, writeDocumentAs } from '../support/rules.js';
import { db } from '../support/server.js';

let owner;
let stranger;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([createUser(), createUser()]);
});

describe('users', () => {
  test('a member reads another profile', async () => {
    await assertSucceeds(getDocumentAs(stranger, `users/${owner.id}`));
  });

  test('a signed-out client cannot read a profile', async () => {
    await assertFails(getDocumentAs(null, `users/${owner.id}`));
  });

  test('a user without a profile can see that theirs is missing', async () => {
    const authUser = await createAuthUser();

    await assertSucceeds(getDocumentAs(authUser, `users/${authUser.id}`));
  });

  test('a user without a profile cannot read another', async () => {
    await assertFails(getDocumentAs(await createAuthUser(), `users/${owner.id}`));
  });

  test('a suspended user cannot read another profile', async () => {
    const suspendedUser = await createUser();
    await db.doc(`users/${suspendedUser.id}`).update({ status: 'suspended' });

    await assertFails(getDocumentAs(suspendedUser, `users/${owner.id}`));
  });

  test('nobody lists the profiles', async () => {
    await assertFails(listDocumentsAs(owner, 'users'));
  });

  test("nobody writes another user's profile", async () => {
    await assertFails(writeDocumentAs(stranger, `users/${owner.id}`, { displayName: 'Changed' }));
  });

  test('nobody writes their own roles', async () => {
    await assertFails(writeDocumentAs(owner, `users/${owner.id}`, { roles: ['admin'] }));
  });

  test('nobody creates their profile without the server', async () => {
    const authUser = await createAuthUser();

    await assertFails(writeDocumentAs(authUser, `users/${authUser.id}`, { status: 'active' }));
  });
});

describe('private account', () => {
  test('the owner reads their birth year', async () => {
    await assertSucceeds(getDocumentAs(owner, `users/${owner.id}/private/account`));
  });

  test("nobody reads another user's birth year", async () => {
    await assertFails(getDocumentAs(stranger, `users/${owner.id}/private/account`));
  });

  test('the owner cannot change their birth year', async () => {
    await assertFails(writeDocumentAs(owner, `users/${owner.id}/private/account`, { birthYear: 1980 }));
  });
});

describe('a collection that the rules do not name', () => {
  test('no client reads it', async () => {
    await assertFails(getDocumentAs(owner, 'unlisted/any'));
  });

  test('no client writes it', async () => {
    await assertFails(writeDocumentAs(owner, 'unlisted/any', { ownerId: owner.id }));
  });
});

describe('the suspended users', () => {
  const listSuspendedUsers = (user) => listDocumentsAs(user, 'users', where('status', '==', 'suspended'));

  test('are listed for an admin', async () => {
    await assertSucceeds(listSuspendedUsers(await createUserWithRole('admin')));
  });

  test('are not listed for a member', async () => {
    await assertFails(listSuspendedUsers(await createUser()));
  });
});

test('chests cannot be searched for a winner', async () => {
  await assertFails(
    listDocumentsAs(await createUser(), 'chests', where('winner.displayName', '==', 'Ana Souza')),
  );
});
