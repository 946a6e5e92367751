import * as deleteMessages from '../../functions/src/chat/deleteMessages.js';
import { clearEmptyGroups } from '../../functions/src/groups/leaveGroup.js';
import { createUser } from '../support/factories/account.js';
import { createGroup, createGroupMember, sendMessage } from '../support/factories/social.js';
import { buildContext, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let host;
let user;

beforeEach(async () => {
  [host, user] = await Promise.all([createUser(), createUser()]);
});

const joinGroup = (member, group) => runAction(member, 'joinGroup', { groupId: group.id });
const leaveGroup = (member, group) => runAction(member, 'leaveGroup', { groupId: group.id });
const readMembership = (member, group) => readRecord(`groups/${group.id}/memberships/${member.id}`);
const runHostAction = (actionName, group, member) =>
  runAction(host, actionName, { groupId: group.id, memberId: member.id });
const createSubgroup = (creator, parent) =>
  createGroup(creator, { place: { id: parent.placeId }, parentId: parent.id });

describe('creating', () => {
  test('grants the host role', async () => {
    await createGroup(host);

    expect(await readRecord(`users/${host.id}`)).toMatchObject({ roles: ['host'] });
  });

  test('a subgroup needs membership of its parent', async () => {
    await expect(createSubgroup(user, await createGroup(host))).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a sixth level is refused', async () => {
    let parent = await createGroup(host);
    while (parent.depth < 5) {
      parent = await createSubgroup(host, parent);
    }

    await expect(createSubgroup(host, parent)).rejects.toMatchObject({ code: 'group_too_deep' });
  });
});

describe('joining', () => {
  test.each([
    ['public', 'member'],
    ['private', 'requested'],
  ])('a %s group gives the state %s', async (privacy, state) => {
    const group = await createGroup(host, { privacy });

    await joinGroup(user, group);

    expect(await readMembership(user, group)).toMatchObject({ state });
  });

  test('a request notifies the host', async () => {
    await joinGroup(user, await createGroup(host, { privacy: 'private' }));

    expect(await listRecords(`users/${host.id}/notifications`)).toMatchObject([
      { type: 'group_join_requested', actorId: user.id },
    ]);
  });

  test('nobody approves their own request', async () => {
    const group = await createGroup(host, { privacy: 'private' });
    await joinGroup(user, group);

    const approval = runAction(user, 'approveMember', { groupId: group.id, memberId: user.id });

    await expect(approval).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a host cannot add someone who did not ask', async () => {
    await expect(runHostAction('approveMember', await createGroup(host), user)).rejects.toMatchObject({
      code: 'state_changed',
    });
  });

  test("a private group's public document has no member count", async () => {
    const group = await createGroup(host, { privacy: 'private' });

    await createGroupMember(group);

    expect(await readRecord(`groups/${group.id}`)).toMatchObject({ memberCount: null });
  });
});

describe('a removed member', () => {
  let group;

  beforeEach(async () => {
    group = await createGroup(host);
    await joinGroup(user, group);
    await runHostAction('removeMember', group, user);
  });

  test('is told', async () => {
    expect(await listRecords(`users/${user.id}/notifications`)).toMatchObject([
      { type: 'group_member_removed' },
    ]);
  });

  test('cannot rejoin, also after leaving', async () => {
    await leaveGroup(user, group);

    await expect(joinGroup(user, group)).rejects.toMatchObject({ code: 'removed_from_group' });
  });

  test('can rejoin once the host lifts the removal', async () => {
    await runHostAction('liftRemoval', group, user);

    await joinGroup(user, group);

    expect(await readMembership(user, group)).toMatchObject({ state: 'member' });
  });
});

test("handing over ends the former host's rights", async () => {
  const group = await createGroup(host);
  await joinGroup(user, group);

  await runHostAction('handOverGroup', group, user);

  await expect(runHostAction('removeMember', group, user)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('leaving', () => {
  test('as host hands the group to its longest-standing member', async () => {
    const group = await createGroup(host);
    await joinGroup(user, group);
    await createGroupMember(group);

    await leaveGroup(host, group);

    expect(await readRecord(`groups/${group.id}`)).toMatchObject({ hostId: user.id, memberCount: 2 });
  });

  test('as last member deletes the group', async () => {
    const group = await createGroup(host);

    await leaveGroup(host, group);

    expect(await readRecord(`groups/${group.id}`)).toBeNull();
  });

  test('an emptied parent gives its next host none of the old messages', async () => {
    const group = await createGroup(host, { privacy: 'private' });
    await createSubgroup(host, group);
    await sendMessage(host, group.id);
    await leaveGroup(host, group);

    await joinGroup(user, group);

    expect(await readMembership(user, group)).toMatchObject({ role: 'host' });
    expect(await listRecords('messages', { conversationId: group.id })).toEqual([]);
  });
});

test('what was written before a member joined is not unread', async () => {
  const group = await createGroup(host);
  await sendMessage(host, group.id);

  await joinGroup(user, group);

  expect(await readRecord(`users/${user.id}/private/chatState`)).toMatchObject({
    readCounts: { [group.id]: 1 },
  });
});

test('the job deletes a group whose last leave was interrupted', async () => {
  const group = await createGroup(host);
  jest.spyOn(deleteMessages, 'deleteMessageHistory').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(leaveGroup(host, group)).rejects.toThrow('Injected failure');

  await clearEmptyGroups(buildContext({ now: getTimeInHours(1) }));

  expect(await readRecord(`groups/${group.id}`)).toBeNull();
});
