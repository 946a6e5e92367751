import {
  ACTIVE_BOOKING_STATUSES,
  canCustomerCancel,
  CANCELLATION_NOTICE_HOURS,
  DomainError,
} from '@rambla/domain';
import { addBookingNotification, writeConfirmation, writeRelease } from './bookingWrites.js';
import { buildBookingMail } from './buildBookingMail.js';
import { getBookingRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument } from '../core/documents.js';
import { processEachRecord } from '../core/jobs.js';
import { addMail } from '../mail/outbox.js';
import { getPaymentRef } from '../payments/references.js';
import { recordRefund, runRefundingTransaction } from '../payments/refunds.js';

async function answerRequest({ db, userId, now }, bookingId, writeAnswer) {
  await db.runTransaction(async (transaction) => {
    const booking = await getRequiredDocument(transaction, getBookingRef(db, bookingId));
    assertOwner(userId, booking.providerId);
    if (booking.status !== 'requested' || booking.dueAt <= now) {
      throw new DomainError('state_changed');
    }
    await writeAnswer(transaction, booking);
  });
}

function writeDecline(context, transaction, booking) {
  const { customerId: recipientId, title, placeName } = booking;
  writeRelease(context, transaction, { booking, status: 'declined', recipientId });
  addMail(context, transaction, {
    recipientId,
    subject: `Your request was not accepted: ${title}`,
    paragraphs: [`You can choose another time at ${placeName} in Rambla.`],
  });
}

export function confirmBooking(context, { bookingId }) {
  return answerRequest(context, bookingId, async (transaction, booking) => {
    await writeConfirmation(context, transaction, booking);
    addBookingNotification(context, transaction, {
      booking,
      recipientId: booking.customerId,
      type: 'booking_confirmed',
    });
  });
}

export function declineBooking(context, { bookingId }) {
  return answerRequest(context, bookingId, (transaction, booking) =>
    writeDecline(context, transaction, booking),
  );
}

export function cancelBooking(context, { bookingId }) {
  const { db, userId, now } = context;

  return runRefundingTransaction(context, async (transaction) => {
    const booking = await getRequiredDocument(transaction, getBookingRef(db, bookingId));
    const { customerId, providerId, status } = booking;
    assertOwner(userId, customerId, providerId);
    if (!ACTIVE_BOOKING_STATUSES.includes(status)) {
      throw new DomainError('state_changed');
    }
    if (userId !== providerId && !canCustomerCancel(booking, now)) {
      throw new DomainError('cancellation_too_late', { noticeHours: CANCELLATION_NOTICE_HOURS });
    }
    const payment = await getRequiredDocument(transaction, getPaymentRef(db, booking.paymentId));

    writeRelease(context, transaction, {
      booking,
      status: 'cancelled',
      recipientId: userId === providerId ? customerId : providerId,
    });
    if (status === 'confirmed') {
      addMail(context, transaction, await buildBookingMail(booking, 'cancelled'));
    }
    return recordRefund(context, transaction, { payment, payees: payment.payees });
  });
}

/** Declines the requests that have expired and completes the bookings that have ended. */
export function closeDueBookings(context) {
  return processEachRecord(
    context,
    context.db.collection('bookings').where('dueAt', '<=', context.now),
    closeBooking,
  );
}

function closeBooking(context, { id }) {
  const bookingRef = getBookingRef(context.db, id);

  return context.db.runTransaction(async (transaction) => {
    const booking = await getRequiredDocument(transaction, bookingRef);
    if (booking.status === 'requested') {
      writeDecline(context, transaction, booking);
    } else if (booking.status === 'confirmed' && booking.end <= context.now) {
      transaction.update(bookingRef, { status: 'completed', dueAt: null });
    }
  });
}
