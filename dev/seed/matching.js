const PLAYER_HANDLES = [
  'ana',
  'mateo',
  'valentina',
  'andres',
  'tomas',
  'paula',
  'sofia',
  'renata',
  'nicolas',
  'julieta',
];
// Valentina's like is pending, so Ana gets a match by liking her card.
const LIKES = [
  ['ana', 'andres'],
  ['andres', 'ana'],
  ['valentina', 'ana'],
];

export async function seedMatching(server, { users }) {
  for (const handle of PLAYER_HANDLES) {
    await server.runAction(users[handle], 'setGameEnabled', { gameEnabled: true, hasConfirmedAge: false });
  }
  for (const [fromHandle, toHandle] of LIKES) {
    await server.runAction(users[fromHandle], 'actOnCard', {
      otherUserId: users[toHandle].id,
      action: 'like',
    });
  }
}
