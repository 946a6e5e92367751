import { FieldValue } from 'firebase-admin/firestore';
import { buildBookingMail } from './buildBookingMail.js';
import { getAvailabilityRefs, getBookingRef } from './references.js';
import { addMail } from '../mail/outbox.js';
import { addNotification } from '../notifications/addNotification.js';

export function addBookingNotification(context, transaction, { booking, recipientId, type }) {
  const actorId = recipientId === booking.customerId ? booking.providerId : booking.customerId;
  addNotification(context, transaction, {
    recipientId,
    type,
    actorId,
    values: { bookingId: booking.id, title: booking.title },
  });
}

export function releaseInterval(db, transaction, booking) {
  const { start } = booking.interval;
  const changes = {
    taken: { [start]: FieldValue.delete() },
    releaseCounts: { [start]: FieldValue.increment(1) },
  };
  getAvailabilityRefs(db, booking).forEach((availabilityRef) =>
    transaction.set(availabilityRef, changes, { merge: true }),
  );
}

export async function writeConfirmation(context, transaction, booking) {
  transaction.update(getBookingRef(context.db, booking.id), { status: 'confirmed', dueAt: booking.end });
  addMail(context, transaction, await buildBookingMail(booking, 'confirmed'));
}

/** Ends `booking` with `status`, declined or cancelled, frees its time, and notifies `recipientId`. The record stays. */
export function writeRelease(context, transaction, { booking, status, recipientId }) {
  releaseInterval(context.db, transaction, booking);
  transaction.update(getBookingRef(context.db, booking.id), { status, dueAt: null });
  addBookingNotification(context, transaction, { booking, recipientId, type: `booking_${status}` });
}
