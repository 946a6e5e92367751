import { DomainError, findSlot, getLocalDate, hasOverlap } from '@rambla/domain';
import { getCalendarRef } from './references.js';
import { grantRole } from '../account/roles.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument, getRequiredDocuments } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

/** Creates or edits a calendar. Its place and kind are fixed, and no booking changes. */
export async function saveCalendar({ db, userId, now }, { calendarId, placeId, ...details }) {
  const calendarRef = getCalendarRef(db, calendarId);

  await db.runTransaction(async (transaction) => {
    const [{ currency, timeZone }, calendar] = await getRequiredDocuments(
      transaction,
      [getPlaceRef(db, placeId)],
      [calendarRef],
    );
    if (!calendar) {
      transaction.create(calendarRef, {
        ...details,
        placeId,
        ownerId: userId,
        currency,
        timeZone,
        blockedDates: [],
        blockedSlots: [],
        createdAt: now,
      });
      grantRole(db, transaction, { userId, role: 'provider' });
      return;
    }
    assertOwner(userId, calendar.ownerId);
    if (details.kind !== calendar.kind) {
      throw new DomainError('state_changed');
    }
    transaction.update(calendarRef, details);
  });
}

async function changeOwnCalendar({ db, userId }, calendarId, getChanges) {
  const calendarRef = getCalendarRef(db, calendarId);

  await db.runTransaction(async (transaction) => {
    const calendar = await getRequiredDocument(transaction, calendarRef);
    assertOwner(userId, calendar.ownerId);
    transaction.update(calendarRef, getChanges(calendar));
  });
}

// Both also drop the blocks that are in the past.

export function setDateBlocked(context, { calendarId, date, isBlocked }) {
  return changeOwnCalendar(context, calendarId, ({ blockedDates, timeZone }) => {
    const otherDates = blockedDates.filter(
      (blockedDate) => blockedDate !== date && blockedDate >= getLocalDate(context.now, timeZone),
    );
    return { blockedDates: isBlocked ? [...otherDates, date] : otherDates };
  });
}

export function setSlotBlocked(context, { calendarId, start, isBlocked }) {
  return changeOwnCalendar(context, calendarId, (calendar) => {
    const slot = calendar.kind === 'hourly' && findSlot(calendar, start);
    if (!slot) {
      throw new DomainError('time_not_offered');
    }
    const otherSlots = calendar.blockedSlots.filter(
      (blockedSlot) => !hasOverlap(blockedSlot, slot) && blockedSlot.end > context.now,
    );
    return { blockedSlots: isBlocked ? [...otherSlots, { start, end: slot.end }] : otherSlots };
  });
}
