import { addMilliseconds, HOUR_MS, isVirtualCheckIn, PRESENCE_DURATION_HOURS } from '@rambla/domain';
import { createPresence, deletePresence } from './presences.js';
import { getVisitsQuery } from './references.js';
import { buildVisitor, getVisitorRef } from './visitors.js';
import { getAccountRef } from '../account/references.js';
import { getRequiredDocument, listDocuments } from '../core/documents.js';
import { writeDisplayGuest } from '../displays/guests.js';
import { syncPlayer } from '../matching/players.js';
import { getPlaceRef } from '../places/references.js';

// Heat scores count `previousCheckInAt < windowStart`, and a `<` filter does not match null.
const NO_PREVIOUS_CHECK_IN = new Date(0);

/** Checks the caller in at `placeId` and ends their previous presence. `position` is never stored. */
export async function createCheckIn({ db, userId, user, now }, { placeId, isPrivate, position }) {
  // Coordinates never change, so the transaction need not lock the place.
  const place = await getRequiredDocument(db, getPlaceRef(db, placeId));
  const accountRef = getAccountRef(db, userId);
  const checkInRef = db.collection('checkins').doc();

  const virtual = isVirtualCheckIn(place, position);
  const checkIn = { placeId, lat: place.lat, lng: place.lng, virtual, isPrivate, createdAt: now };
  const expiresAt = addMilliseconds(now, PRESENCE_DURATION_HOURS * HOUR_MS);
  const lastCheckIn = { ...checkIn, checkInId: checkInRef.id, expiresAt };

  const { gameEnabled } = await db.runTransaction(async (transaction) => {
    const [account, [previousVisit]] = await Promise.all([
      getRequiredDocument(transaction, accountRef),
      listDocuments(getVisitsQuery(db, userId, placeId).limit(1), transaction),
    ]);

    const previousCheckInAt = previousVisit?.createdAt ?? NO_PREVIOUS_CHECK_IN;
    transaction.create(checkInRef, { ...checkIn, userId, regionKey: place.regionKey, previousCheckInAt });
    transaction.update(accountRef, { lastCheckIn });
    deletePresence(db, transaction, account.lastCheckIn);
    if (!isPrivate) {
      createPresence(db, transaction, { userId, lastCheckIn });
      transaction.set(getVisitorRef(db, placeId, userId), buildVisitor(user));
    }
    if (account.showOnDisplay) {
      writeDisplayGuest({ db, now }, transaction, { user, account: { ...account, lastCheckIn } });
    }
    return account;
  });

  if (gameEnabled && !isPrivate) {
    await syncPlayer({ db, userId });
  }
  return { checkInId: checkInRef.id, virtual };
}
