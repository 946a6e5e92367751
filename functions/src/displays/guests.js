import { isPresenceActive } from '@rambla/domain';
import { getAccountRef, getUserRef } from '../account/references.js';
import { getDocuments } from '../core/documents.js';

/** What a display knows of a present user who has opted in: a name and a photo, without their user id. */
export function getDisplayGuestRef(db, checkInId) {
  return db.collection('displayGuests').doc(checkInId);
}

/** Creates, updates or deletes the display guest of the account's last check-in. */
export function writeDisplayGuest(
  { db, now },
  transaction,
  { user, account: { lastCheckIn, showOnDisplay } },
) {
  if (!lastCheckIn) {
    return;
  }
  const { checkInId, placeId, isPrivate, expiresAt } = lastCheckIn;
  if (showOnDisplay && !isPrivate && isPresenceActive(lastCheckIn, now)) {
    transaction.set(getDisplayGuestRef(db, checkInId), {
      placeId,
      displayName: user.displayName,
      photoUrl: user.photoUrl,
      expiresAt,
    });
  } else {
    transaction.delete(getDisplayGuestRef(db, checkInId));
  }
}

export async function setShowOnDisplay(context, { showOnDisplay }) {
  const { db, userId } = context;

  await db.runTransaction(async (transaction) => {
    const [user, account] = await getDocuments(transaction, [
      getUserRef(db, userId),
      getAccountRef(db, userId),
    ]);
    transaction.update(getAccountRef(db, userId), { showOnDisplay });
    writeDisplayGuest(context, transaction, { user, account: { ...account, showOnDisplay } });
  });
}
