import { addMilliseconds, HOUR_MS, isVirtualCheckIn, PRESENCE_DURATION_HOURS } from '@rambla/domain';
import { createPresence, deletePresence } from './presences.js';
import { getVisitsQuery } from './references.js';
import { buildVisitor, getVisitorRef } from './visitors.js';
import { getAccountRef, getUserRef } from '../account/references.js';
import { getRequiredDocuments, listDocuments } from '../core/documents.js';
import { writeDisplayGuest } from '../displays/guests.js';
import { writePlayer } from '../matching/players.js';
import { getPlaceRef } from '../places/references.js';

// Heat scores count `previousCheckInAt < windowStart`, and a `<` filter does not match null.
const NO_PREVIOUS_CHECK_IN = new Date(0);

/** Checks the caller in at `placeId` and ends their previous presence. `position` is never stored. */
export function createCheckIn({ db, userId, now }, { placeId, isPrivate, position }) {
  const accountRef = getAccountRef(db, userId);
  const checkInRef = db.collection('checkins').doc();
  const expiresAt = addMilliseconds(now, PRESENCE_DURATION_HOURS * HOUR_MS);

  return db.runTransaction(async (transaction) => {
    const [place, user, account] = await getRequiredDocuments(transaction, [
      getPlaceRef(db, placeId),
      getUserRef(db, userId),
      accountRef,
    ]);
    // Every check-in writes the account, which is locked by now, so this query needs no lock of its own.
    const [previousVisit] = await listDocuments(getVisitsQuery(db, userId, placeId).limit(1));

    const virtual = isVirtualCheckIn(place, position);
    const checkIn = { placeId, lat: place.lat, lng: place.lng, virtual, isPrivate, createdAt: now };
    const lastCheckIn = { ...checkIn, checkInId: checkInRef.id, expiresAt };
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
    if (account.gameEnabled && user.status === 'active' && !isPrivate) {
      writePlayer(db, transaction, { user, place, activeAt: now });
    }
    return { checkInId: checkInRef.id, virtual };
  });
}
