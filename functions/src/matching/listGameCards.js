import { computeMatchScore, hasBlockBetween, listSharedInterests } from '@rambla/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { getGameActionRef, getPlayerRef, isGameActionCurrent } from './references.js';
import { getAccountRef } from '../account/references.js';
import { getDocuments, listDocuments } from '../core/documents.js';

const PAGE_SIZE = 200;
const FIRST_SHARED_PAGE = { hasSharedInterest: true, afterUserId: null };
const FIRST_UNSHARED_PAGE = { hasSharedInterest: false, afterUserId: null };

/**
 * Returns `{ regionName, cards, nextCursor }`: one page of the region's most recently active players, best
 * score first. Those who share an interest with the caller are paged first, then the others.
 * `regionName` is null if the caller is not a player.
 */
export async function listGameCards({ db, userId, now }, { cursor }) {
  const [player, account] = await getDocuments(db, [getPlayerRef(db, userId), getAccountRef(db, userId)]);
  if (!player) {
    return { regionName: null, cards: [], nextCursor: null };
  }

  const page = cursor ?? FIRST_SHARED_PAGE;
  const pagePlayers = await listPlayers(db, player, page);
  const candidates = pagePlayers
    .filter(({ id }) => id !== userId && !hasBlockBetween(account, id))
    .map((other) => ({
      userId: other.id,
      score: computeMatchScore(player, other),
      sharedInterests: listSharedInterests(other, player),
    }))
    .filter(({ score }) => page.hasSharedInterest || score === 0);
  const gameActions = await getDocuments(
    db,
    candidates.map((card) => getGameActionRef(db, userId, card.userId)),
  );
  const cards = candidates.filter((_card, index) => !isGameActionCurrent(gameActions[index], now));

  return {
    regionName: player.regionName,
    cards: orderBy(cards, ['score'], ['desc']),
    nextCursor: getNextCursor(page, pagePlayers),
  };
}

async function listPlayers(db, { regionKey, interests }, { hasSharedInterest, afterUserId }) {
  if (hasSharedInterest && interests.length === 0) {
    return [];
  }
  const regionQuery = db
    .collection('players')
    .where('regionKey', '==', regionKey)
    .orderBy('activeAt', 'desc')
    .limit(PAGE_SIZE);
  const query = hasSharedInterest
    ? regionQuery.where('interests', 'array-contains-any', interests)
    : regionQuery;
  const lastPlayer = afterUserId && (await getPlayerRef(db, afterUserId).get());
  return listDocuments(lastPlayer?.exists ? query.startAfter(lastPlayer) : query);
}

function getNextCursor({ hasSharedInterest }, pagePlayers) {
  if (pagePlayers.length === PAGE_SIZE) {
    return { hasSharedInterest, afterUserId: pagePlayers.at(-1).id };
  }
  return hasSharedInterest ? FIRST_UNSHARED_PAGE : null;
}
