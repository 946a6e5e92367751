import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocs, query, where } from 'firebase/firestore';
import { createUser } from '../support/factories/account.js';
import { createGroup, createGroupMember, sendMessage } from '../support/factories/social.js';
import { getClientDb, getDocumentAs, listDocumentsAs, writeDocumentAs } from '../support/rules.js';
import { runAction } from '../support/server.js';

const users = {};
let parentId;
let groupId;
let messageId;

beforeAll(async () => {
  [users.parentHost, users.stranger, users.requester] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const parent = await createGroup(users.parentHost);
  parentId = parent.id;
  users.host = await createGroupMember(parent);
  const group = await createGroup(users.host, {
    place: { id: parent.placeId },
    parentId,
    privacy: 'private',
  });
  groupId = group.id;
  users.member = await createGroupMember(group);
  users.removedMember = await createGroupMember(group);
  await runAction(users.host, 'removeMember', { groupId, memberId: users.removedMember.id });
  await runAction(users.requester, 'joinGroup', { groupId });
  messageId = await sendMessage(users.host, groupId);
});

const listMemberships = (user, id, state) =>
  listDocumentsAs(user, `groups/${id}/memberships`, where('state', '==', state));

describe.each([
  ['messages', (user) => listDocumentsAs(user, 'messages', where('conversationId', '==', groupId))],
  ['a message by id', (user) => getDocumentAs(user, `messages/${messageId}`)],
  ['last message', (user) => getDocumentAs(user, `conversations/${groupId}`)],
  ['members', (user) => listMemberships(user, groupId, 'member')],
])('private group: %s', (_name, readAs) => {
  test('a member can read', async () => {
    await assertSucceeds(readAs(users.member));
  });

  test.each(['stranger', 'requester', 'removedMember', 'parentHost'])(
    'a %s cannot read',
    async (userName) => {
      await assertFails(readAs(users[userName]));
    },
  );
});

test("anyone reads a private group's name", async () => {
  await assertSucceeds(getDocumentAs(users.stranger, `groups/${groupId}`));
});

test('not even its host writes a group directly', async () => {
  await assertFails(writeDocumentAs(users.host, `groups/${groupId}`, { privacy: 'public' }));
});

test("anyone lists a public group's members", async () => {
  await assertSucceeds(listMemberships(users.stranger, parentId, 'member'));
});

test('the host lists the requests', async () => {
  await assertSucceeds(listMemberships(users.host, groupId, 'requested'));
});

test('a member cannot list the requests', async () => {
  await assertFails(listMemberships(users.member, groupId, 'requested'));
});

test('a requester reads their own membership', async () => {
  await assertSucceeds(getDocumentAs(users.requester, `groups/${groupId}/memberships/${users.requester.id}`));
});

test("a stranger cannot read another user's membership", async () => {
  await assertFails(getDocumentAs(users.stranger, `groups/${groupId}/memberships/${users.member.id}`));
});

describe('memberships across groups', () => {
  const listMembershipsOf = (user, owner) =>
    getDocs(query(collectionGroup(getClientDb(user), 'memberships'), where('userId', '==', owner.id)));

  test('a user lists their own', async () => {
    await assertSucceeds(listMembershipsOf(users.member, users.member));
  });

  test("nobody lists another user's", async () => {
    await assertFails(listMembershipsOf(users.stranger, users.member));
  });
});

test('nobody approves themselves', async () => {
  await assertFails(
    writeDocumentAs(users.requester, `groups/${groupId}/memberships/${users.requester.id}`, {
      state: 'member',
    }),
  );
});

test('nobody adds themselves to a conversation', async () => {
  await assertFails(
    writeDocumentAs(users.requester, `conversations/${groupId}`, { memberIds: [users.requester.id] }),
  );
});
