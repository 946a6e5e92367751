import { addMilliseconds, DomainError, getChestPhase, MINUTE_MS } from '@rambla/domain';
import {
  addEntry,
  deleteGiveaway,
  drawDueGiveaways,
  drawGiveaway,
  getEntriesRef,
  getGiveawayRef,
} from './giveaways.js';
import { getAccountRef, getUserRef } from '../account/references.js';
import { assertPresent } from '../checkIns/assertPresent.js';
import {
  countDocuments,
  getDocument,
  getDocuments,
  getRequiredDocument,
  getRequiredDocuments,
  listDocuments,
} from '../core/documents.js';
import { getDisplayRef, getOperatedDisplay } from '../displays/operators.js';

const CHEST = {
  name: 'chest',
  collectionName: 'chests',
  drawnStatus: 'awarded',
  getDrawTime: ({ closesAt }) => closesAt,
  getInterimStatus: getChestPhase,

  /** The chest is public, so it names only a winner who has opted in to displays. The prize holds the `winnerId`. */
  async buildResult({ db }, winningEntry) {
    if (!winningEntry) {
      return { hasWinner: false, winner: null };
    }
    const [{ displayName, photoUrl }, account] = await getDocuments(db, [
      getUserRef(db, winningEntry.userId),
      getAccountRef(db, winningEntry.userId),
    ]);
    const isShown = account?.showOnDisplay && !winningEntry.isPrivate;
    return { hasWinner: true, winner: isShown ? { displayName, photoUrl } : null };
  },
};

export async function createChest(context, { chestId, displayId, prize, isInPersonOnly, ...timing }) {
  const { db, userId, now } = context;
  const { placeId, placeName } = await getOperatedDisplay(context, displayId);
  const opensAt = new Date(timing.opensAt ?? now);
  const closesAt = addMilliseconds(opensAt, timing.durationMinutes * MINUTE_MS);
  if (closesAt <= now) {
    throw new DomainError('time_in_past');
  }
  const chestRef = getGiveawayRef(db, CHEST, chestId);
  const chest = {
    displayId,
    placeId,
    sponsor: placeName,
    creatorId: userId,
    prize,
    isInPersonOnly,
    opensAt,
    closesAt,
    dueAt: opensAt,
  };

  const laterChestsQuery = chestRef.parent
    .where('placeId', '==', placeId)
    .where('closesAt', '>', opensAt)
    .orderBy('closesAt', 'desc');

  await db.runTransaction(async (transaction) => {
    if (await getDocument(transaction, chestRef)) {
      return;
    }
    const laterChests = await listDocuments(laterChestsQuery, transaction);
    if (laterChests.some((other) => other.status !== CHEST.drawnStatus && other.opensAt < closesAt)) {
      throw new DomainError('chest_overlaps');
    }
    transaction.create(chestRef, { ...chest, status: getChestPhase(chest, now) });
  });
}

export function deleteChest(context, { chestId }) {
  return deleteGiveaway(context, CHEST, chestId);
}

export async function tapChest(context, { chestId }) {
  const { db, userId, now } = context;
  const [chest, account] = await getRequiredDocuments(db, [
    getGiveawayRef(db, CHEST, chestId),
    getAccountRef(db, userId),
  ]);
  assertPresent(account, chest.placeId, now);
  if (chest.isInPersonOnly && account.lastCheckIn.virtual) {
    throw new DomainError('in_person_only');
  }
  await addEntry(context, CHEST, {
    giveawayId: chestId,
    fields: { isPrivate: account.lastCheckIn.isPrivate },
    isOpen: (giveaway) => getChestPhase(giveaway, now) === 'open',
  });
}

/** Displays and participants poll this. It returns the number of taps, and draws the chest once it has closed. */
export async function refreshChest(context, { chestId }) {
  const { db, displayId, now, lock } = context;
  const chest = await getRequiredDocument(db, getGiveawayRef(db, CHEST, chestId));
  if (displayId && (await getDocument(db, getDisplayRef(db, displayId)))?.placeId !== chest.placeId) {
    throw new DomainError('forbidden');
  }
  if (getChestPhase(chest, now) === 'drawing') {
    await lock.acquire(`chest:${chestId}`, () => drawGiveaway(context, CHEST, chestId));
  }
  return { tapCount: await countDocuments(getEntriesRef(db, CHEST, chestId)) };
}

export function drawDueChests(context) {
  return drawDueGiveaways(context, CHEST);
}
