import { randomUUID } from 'node:crypto';
import { buildPastTimeOverride } from './support/time.js';

const GROUP_AGE_MINUTES = 20 * 24 * 60;

// The first member is the host. A parent comes before its subgroups.
const GROUPS = [
  {
    handle: 'regulars',
    name: 'Lua regulars',
    description: 'For everyone who has a usual table.',
    members: 'ines ana mateo sofia joaquin lucia bruno emilio martina',
  },
  {
    handle: 'chess',
    parent: 'regulars',
    name: 'Chess table',
    description: 'Casual games by the window.',
    members: 'mateo ana sofia joaquin',
  },
  {
    handle: 'league',
    parent: 'chess',
    name: 'Summer league',
    description: 'Rated games every Thursday.',
    isPrivate: true,
    members: 'sofia mateo joaquin',
    requesters: 'ana',
  },
  {
    handle: 'books',
    parent: 'regulars',
    name: 'Book club',
    description: 'One novel a month.',
    members: 'emilio sofia camila',
  },
  {
    handle: 'languages',
    name: 'Language exchange',
    description: 'Half an hour in each language.',
    members: 'rafael paula diego',
  },
  {
    handle: 'riders',
    name: 'Sunday riders',
    description: '40 km along the coast, then breakfast.',
    isPrivate: true,
    members: 'ana diego tomas',
    requesters: 'facundo valentina',
  },
  {
    handle: 'drums',
    place: 'candombe',
    name: 'Drum circle',
    description: 'Rehearsals and parades.',
    members: 'renata ana bruno',
  },
];

/** Returns the id of each group by its handle. */
export async function seedGroups(server, { users, places }) {
  const groupIds = {};
  const listUsers = (handles) => handles?.split(' ').map((handle) => users[handle]) ?? [];

  for (const { handle, place = 'lua', parent, name, description, isPrivate, members, requesters } of GROUPS) {
    const [host, ...otherMembers] = listUsers(members);
    const runPastAction = (user, actionName, input) =>
      server.runAction(user, actionName, input, buildPastTimeOverride(GROUP_AGE_MINUTES));
    const privacy = isPrivate ? 'private' : 'public';
    const { groupId } = await runPastAction(host, 'createGroup', {
      groupId: randomUUID(),
      placeId: places[place].id,
      parentId: groupIds[parent] ?? null,
      name,
      description,
      privacy,
    });

    for (const member of otherMembers) {
      await runPastAction(member, 'joinGroup', { groupId });
      if (isPrivate) {
        await runPastAction(host, 'approveMember', { groupId, memberId: member.id });
      }
    }
    for (const requester of listUsers(requesters)) {
      await server.runAction(requester, 'joinGroup', { groupId });
    }
    groupIds[handle] = groupId;
  }
  return groupIds;
}
