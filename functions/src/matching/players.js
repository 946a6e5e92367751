import { ADULT_AGE_YEARS, DomainError, hasReachedAge } from '@rambla/domain';
import { getPlayerRef } from './references.js';
import { getAccountRef, getUserRef } from '../account/references.js';
import {
  getRequiredDocument,
  getRequiredDocuments,
  listDocuments,
  writeInBatches,
} from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

/** Lists `user` in the region of `place`, where they last checked in visibly at `activeAt`. */
export function writePlayer(db, transaction, { user, place: { regionKey, regionName }, activeAt }) {
  transaction.set(getPlayerRef(db, user.id), { regionKey, regionName, interests: user.interests, activeAt });
}

/** Derives the caller's player document from their settings, profile and last visible check-in. */
export function syncPlayer({ db, userId }) {
  const lastVisibleCheckInQuery = db
    .collection('checkins')
    .where('userId', '==', userId)
    .where('isPrivate', '==', false)
    .orderBy('createdAt', 'desc')
    .limit(1);

  return db.runTransaction(async (transaction) => {
    const [[account, user], [checkIn]] = await Promise.all([
      getRequiredDocuments(transaction, [getAccountRef(db, userId), getUserRef(db, userId)]),
      listDocuments(lastVisibleCheckInQuery),
    ]);
    if (!account.gameEnabled || user.status !== 'active' || !checkIn) {
      transaction.delete(getPlayerRef(db, userId));
      return;
    }
    const place = await getRequiredDocument(db, getPlaceRef(db, checkIn.placeId));
    writePlayer(db, transaction, { user, place, activeAt: checkIn.createdAt });
  });
}

export async function setGameEnabled(context, { gameEnabled, hasConfirmedAge }) {
  const { db, userId, now } = context;
  const accountRef = getAccountRef(db, userId);
  const { birthYear } = await getRequiredDocument(db, accountRef);
  if (gameEnabled && !hasReachedAge({ birthYear, hasConfirmedAge }, ADULT_AGE_YEARS, now)) {
    throw new DomainError('game_underage');
  }

  await accountRef.update({ gameEnabled });
  await syncPlayer(context);
  if (!gameEnabled) {
    // A pending like becomes a pass: it can no longer match, and its 30-day exclusion stays.
    const pendingLikes = db
      .collection('gameActions')
      .where('fromUserId', '==', userId)
      .where('action', '==', 'like')
      .where('expiresAt', '>', now);
    await writeInBatches(pendingLikes, (batch, snapshot) => batch.update(snapshot.ref, { action: 'pass' }));
  }
}
