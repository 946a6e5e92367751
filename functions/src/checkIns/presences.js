import { getGridCellId, NEARBY_RADIUS_METERS } from '@rambla/domain';
import { getDisplayGuestRef } from '../displays/guests.js';

// A presence is the public record of a visible check-in, and has that check-in's random id.
// A private check-in has none, so no query can reveal it.

function getPresenceRef(db, checkInId) {
  return db.collection('presences').doc(checkInId);
}

export function createPresence(db, transaction, { userId, lastCheckIn }) {
  const { checkInId, placeId, lat, lng, virtual, expiresAt } = lastCheckIn;
  const gridCellId = getGridCellId({ lat, lng }, NEARBY_RADIUS_METERS);
  transaction.create(getPresenceRef(db, checkInId), {
    userId,
    placeId,
    lat,
    lng,
    gridCellId,
    virtual,
    expiresAt,
  });
}

/** Deletes the presence of an account's `lastCheckIn`, if there is one. */
export function deletePresence(db, transaction, lastCheckIn) {
  if (lastCheckIn) {
    transaction.delete(getPresenceRef(db, lastCheckIn.checkInId));
    transaction.delete(getDisplayGuestRef(db, lastCheckIn.checkInId));
  }
}
