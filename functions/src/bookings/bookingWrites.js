import { FieldValue } from 'firebase-admin/firestore';
import { buildBookingMail } from './buildBookingMail.js';
import { getAvailabilityRefs, getBookingRef } from './references.js';
import { formatMailTime } from '../mail/formatMailTime.js';
import { addMail } from '../mail/outbox.js';
import { addNotification } from '../notifications/addNotification.js';

const PROVIDER_MAIL_SUBJECTS = {
  booking_made: 'New booking',
  booking_requested: 'A request waits for your answer',
  booking_cancelled: 'A booking is cancelled',
};

/** A provider also gets a mail, since a request expires whether or not they open the app. */
export function addBookingNotification(context, transaction, { booking, recipientId, type }) {
  const actorId = recipientId === booking.customerId ? booking.providerId : booking.customerId;
  addNotification(context, transaction, {
    recipientId,
    type,
    actorId,
    values: { bookingId: booking.id, title: booking.title },
  });
  if (recipientId === booking.providerId && type in PROVIDER_MAIL_SUBJECTS) {
    addMail(context, transaction, {
      recipientId,
      subject: `${PROVIDER_MAIL_SUBJECTS[type]}: ${booking.title}`,
      paragraphs: [
        formatMailTime(booking.start, booking.timeZone),
        'See it in Rambla, under Profile and Calendars.',
      ],
    });
  }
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
