import { addMilliseconds, DAY_MS, DomainError, hasOverlapWithAny, listTakenIntervals } from '@rambla/domain';
import { addBookingNotification, releaseInterval, writeConfirmation } from './bookingWrites.js';
import { getAvailabilityRefs, getBookingRef, getCalendarRef } from './references.js';
import { resolveSelection } from './resolveSelection.js';
import { getDocuments, getRequiredDocument } from '../core/documents.js';
import { assertPayeeActive } from '../payments/assertPayeeActive.js';
import { runPurchase } from '../payments/purchaseFlow.js';
import { getPlaceRef } from '../places/references.js';

const REQUEST_TTL_MS = DAY_MS;

async function reserveBooking({ db, userId, now }, transaction, { input, paymentId, records: [calendar] }) {
  const { calendarId, mode, selection } = input;
  if (!calendar?.active || !calendar.bookingModes.includes(mode)) {
    throw new DomainError('time_not_offered');
  }
  const { ownerId: providerId, placeId, kind, title, timeZone, currency } = calendar;
  const period = resolveSelection(calendar, selection, now);
  const { interval, dates } = period;
  const availabilityRefs = getAvailabilityRefs(db, { calendarId, dates });
  const [availabilities, place] = await Promise.all([
    getDocuments(transaction, availabilityRefs),
    getRequiredDocument(db, getPlaceRef(db, placeId)),
    assertPayeeActive(db, providerId),
  ]);
  if (hasOverlapWithAny(interval, listTakenIntervals(availabilities))) {
    throw new DomainError('slot_taken');
  }

  const sequenceNumber = availabilities[0]?.releaseCounts?.[interval.start] ?? 0;
  const bookingRef = getBookingRef(db, `${calendarId}_${interval.start}_${sequenceNumber}`);
  const totalCents = calendar.priceCents * period.unitCount;
  availabilityRefs.forEach((availabilityRef) =>
    transaction.set(availabilityRef, { taken: { [interval.start]: interval.end } }, { merge: true }),
  );
  transaction.create(bookingRef, {
    ...period,
    calendarId,
    customerId: userId,
    providerId,
    placeId,
    placeName: place.name,
    address: place.address,
    kind,
    title,
    timeZone,
    mode,
    totalCents,
    currency,
    paymentId,
    status: 'pending_payment',
    createdAt: now,
  });

  // A request is paid in person, so it passes through the flow without a charge.
  const payees =
    mode === 'payment' ? [{ role: 'provider', userId: providerId, amountCents: totalCents }] : [];
  return { purchaseId: bookingRef.id, currency, payees, totalCents };
}

/** A request expires after 24 hours or at its start; one for a stay whose arrival time has passed, at its end. */
function getRequestExpiry({ start, end }, now) {
  return new Date(Math.min(addMilliseconds(now, REQUEST_TTL_MS), start > now ? start : end));
}

export const bookingPurchase = {
  name: 'booking',
  getLockKey: ({ calendarId }) => calendarId,
  listReservationRefs: (db, { calendarId }) => [getCalendarRef(db, calendarId)],
  reserveInventory: reserveBooking,
  listSettlementRefs: (db, { purchaseId }) => [getBookingRef(db, purchaseId)],

  async confirmPurchase(context, transaction, { records: [booking] }) {
    const bookingRef = getBookingRef(context.db, booking.id);
    const isRequest = booking.mode === 'request';
    if (isRequest) {
      transaction.update(bookingRef, { status: 'requested', dueAt: getRequestExpiry(booking, context.now) });
    } else {
      await writeConfirmation(context, transaction, booking);
    }
    addBookingNotification(context, transaction, {
      booking,
      recipientId: booking.providerId,
      type: isRequest ? 'booking_requested' : 'booking_made',
    });
  },

  releaseInventory({ db }, transaction, { records: [booking] }) {
    releaseInterval(db, transaction, booking);
    transaction.delete(getBookingRef(db, booking.id));
  },
};

export function createBooking(context, input) {
  return runPurchase(context, bookingPurchase, input);
}
