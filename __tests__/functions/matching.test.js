import { createUser } from '../support/factories/account.js';
import {
  createPlaceInNewRegion,
  createPlayer,
  likeUser,
  setGameEnabled,
} from '../support/factories/matching.js';
import { createCheckIn } from '../support/factories/places.js';
import { blockUser } from '../support/factories/social.js';
import { db, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let place;
let player;

beforeEach(async () => {
  place = await createPlaceInNewRegion();
  player = await createPlayer(place, { interests: ['coffee', 'chess'] });
});

/** Returns the cards of all pages. */
async function listCards(contextOverrides) {
  const cards = [];
  let cursor = null;
  do {
    const page = await runAction(player, 'listGameCards', { cursor }, contextOverrides);
    cards.push(...page.cards);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

describe('cards', () => {
  test('are ordered by shared over all interests, with those who share none last', async () => {
    for (const interests of [['coffee', 'chess', 'art'], [], ['coffee', 'wine']]) {
      await createPlayer(place, { interests });
    }

    expect((await listCards()).map(({ score }) => score)).toEqual([67, 33, 0]);
  });

  test('page on past 200 players', async () => {
    const batch = db.batch();
    for (let index = 0; index < 250; index += 1) {
      batch.create(db.collection('players').doc(), {
        regionKey: place.regionKey,
        interests: ['coffee'],
        activeAt: new Date(),
      });
    }
    await batch.commit();

    expect(await listCards()).toHaveLength(250);
  });

  test('do not follow a private check-in into the region', async () => {
    await createCheckIn(await createPlayer(await createPlaceInNewRegion()), place, { isPrivate: true });

    expect(await listCards()).toEqual([]);
  });

  test('follow a visible check-in into the region', async () => {
    await createCheckIn(await createPlayer(await createPlaceInNewRegion()), place);

    expect(await listCards()).toHaveLength(1);
  });

  test('omit someone who has blocked the player', async () => {
    await blockUser(await createPlayer(place), player);

    expect(await listCards()).toEqual([]);
  });

  test.each([
    [29, 0],
    [31, 1],
  ])('on day %d after a pass, the person has %d cards', async (dayCount, expectedCount) => {
    const other = await createPlayer(place);
    await runAction(player, 'actOnCard', { otherUserId: other.id, action: 'pass' });

    expect(await listCards({ now: getTimeInHours(dayCount * 24) })).toHaveLength(expectedCount);
  });
});

describe('age', () => {
  const createUserOfAge = (age) => createUser({ birthYear: new Date().getUTCFullYear() - age });
  const enableWithConfirmation = (user) =>
    runAction(user, 'setGameEnabled', { gameEnabled: true, hasConfirmedAge: true });

  test('a minor cannot turn the game on', async () => {
    await expect(enableWithConfirmation(await createUserOfAge(17))).rejects.toMatchObject({
      code: 'game_underage',
    });
  });

  test('a user who turns 18 this year must confirm it', async () => {
    await expect(setGameEnabled(await createUserOfAge(18), true)).rejects.toMatchObject({
      code: 'game_underage',
    });
  });

  test('a user who has confirmed turning 18 appears', async () => {
    const user = await createUserOfAge(18);
    await createCheckIn(user, place);

    await enableWithConfirmation(user);

    expect(await listCards()).toMatchObject([{ userId: user.id }]);
  });
});

describe('matches', () => {
  let other;

  beforeEach(async () => {
    other = await createPlayer(place);
  });

  const listConversations = async () =>
    (await db.collection('conversations').where('memberIds', 'array-contains', player.id).get()).docs;

  test('two simultaneous likes make one match and one chat', async () => {
    await Promise.all([likeUser(player, other), likeUser(other, player)]);

    const notifications = await Promise.all(
      [player, other].map(({ id }) => listRecords(`users/${id}/notifications`)),
    );
    expect(notifications.flat()).toMatchObject([{ type: 'match_made' }]);
    expect(await listConversations()).toHaveLength(1);
  });

  test('liking someone who has just switched off makes no match', async () => {
    await likeUser(other, player);
    await setGameEnabled(other, false);

    expect(await likeUser(player, other)).toEqual({ conversationId: null });
  });

  test('a pending like does not come back with the game', async () => {
    await likeUser(other, player);
    await setGameEnabled(other, false);
    await setGameEnabled(other, true);

    expect(await likeUser(player, other)).toEqual({ conversationId: null });
  });

  test('switching off keeps the 30-day exclusion', async () => {
    await likeUser(player, other);
    await setGameEnabled(player, false);
    await setGameEnabled(player, true);

    expect(await listCards()).toEqual([]);
  });

  test('undoing a match closes its chat', async () => {
    await likeUser(other, player);
    const { conversationId } = await likeUser(player, other);

    await runAction(other, 'undoMatch', { otherUserId: player.id });

    expect(await readRecord(`conversations/${conversationId}`)).toMatchObject({
      isMatch: false,
      state: 'closed',
    });
  });
});
