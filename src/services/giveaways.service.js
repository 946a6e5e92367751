import { DAY_MS, MINUTE_MS } from '@rambla/domain';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

// How long a finished giveaway stays listed.
const CHEST_HISTORY_MS = 5 * MINUTE_MS;
const SWEEPSTAKE_HISTORY_MS = 7 * DAY_MS;

export const createChest = defineAction('venues', 'createChest');
export const deleteChest = defineAction('venues', 'deleteChest');
export const tapChest = defineAction('venues', 'tapChest');
export const refreshChest = defineAction('venues', 'refreshChest');
export const saveSweepstake = defineAction('venues', 'saveSweepstake');
export const deleteSweepstake = defineAction('venues', 'deleteSweepstake');
export const enterSweepstake = defineAction('venues', 'enterSweepstake');
export const countSweepstakeEntries = defineAction('venues', 'countSweepstakeEntries');
export const redeemPrize = defineAction('venues', 'redeemPrize');

/** `collectionName` is chests or sweepstakes. */
export function watchGiveaway({ db }, { collectionName, giveawayId }, observer) {
  return watchDocument(doc(db, collectionName, giveawayId), observer);
}

export function watchOwnEntry({ db }, { collectionName, giveawayId, userId }, observer) {
  return watchDocument(doc(db, collectionName, giveawayId, 'entries', userId), observer);
}

/** Latest closing first, so that a listener that runs for weeks still gets new chests. */
export function watchPlaceChests({ db }, { placeId, rowLimit }, observer) {
  const recentFilter = where('closesAt', '>', new Date(Date.now() - CHEST_HISTORY_MS));
  return watchDocuments(
    query(
      collection(db, 'chests'),
      where('placeId', '==', placeId),
      recentFilter,
      orderBy('closesAt', 'desc'),
      limit(rowLimit),
    ),
    observer,
  );
}

/** Watches the sweepstakes whose `scopeField`, placeId or regionKey, is in `scopeValues`, latest draw first. */
export function watchSweepstakes({ db }, { scopeField, scopeValues, rowLimit }, observer) {
  const recentFilter = where('drawAt', '>', new Date(Date.now() - SWEEPSTAKE_HISTORY_MS));
  return watchDocuments(
    query(
      collection(db, 'sweepstakes'),
      where(scopeField, 'in', scopeValues),
      recentFilter,
      orderBy('drawAt', 'desc'),
      limit(rowLimit),
    ),
    observer,
  );
}

/** Watches what the user has won in one giveaway, as a list of at most one. */
export function watchOwnPrize({ db }, { userId, giveawayId }, observer) {
  return watchDocuments(
    query(
      collection(db, 'prizes'),
      where('winnerId', '==', userId),
      where('giveawayId', '==', giveawayId),
      limit(1),
    ),
    observer,
  );
}

export function watchPrizes({ db }, { userId, rowLimit }, observer) {
  return watchDocuments(
    query(
      collection(db, 'prizes'),
      where('winnerId', '==', userId),
      orderBy('wonAt', 'desc'),
      limit(rowLimit),
    ),
    observer,
  );
}
