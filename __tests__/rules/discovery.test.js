import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';
import { createPlaceInNewRegion, createPlayer, likeUser } from '../support/factories/matching.js';
import { getDocumentAs, listDocumentsAs, writeDocumentAs } from '../support/rules.js';

let liker;
let likedUser;

beforeAll(async () => {
  const place = await createPlaceInNewRegion();
  liker = await createPlayer(place);
  likedUser = await createPlayer(place);
  await likeUser(liker, likedUser);
});

describe.each(['heat/regionIndex', 'heatRegions/XX.01'])('%s', (path) => {
  test('a member reads it', async () => {
    await assertSucceeds(getDocumentAs(liker, path));
  });

  test('no client writes it', async () => {
    await assertFails(writeDocumentAs(liker, path, { places: [] }));
  });
});

test('no client writes a heat score', async () => {
  await assertFails(writeDocumentAs(liker, 'heatScores/any', { score: 1000 }));
});

test('nobody reads a like sent to them', async () => {
  await assertFails(getDocumentAs(likedUser, `gameActions/${liker.id}_${likedUser.id}`));
});

test('nobody lists the likes sent to them', async () => {
  await assertFails(listDocumentsAs(likedUser, 'gameActions', where('toUserId', '==', likedUser.id)));
});

test("nobody reads a player's region", async () => {
  await assertFails(getDocumentAs(liker, `players/${likedUser.id}`));
});

test('nobody enters the game by writing their player document', async () => {
  await assertFails(writeDocumentAs(liker, `players/${liker.id}`, { regionKey: 'XX.01' }));
});
