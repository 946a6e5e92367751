import { formatMoney } from '@rambla/domain';
import { formatMailTime } from '../mail/formatMailTime.js';

function describePayment({ mode, totalCents, currency }, isCancelled) {
  const amount = formatMoney(totalCents, currency);
  if (mode === 'request') {
    return isCancelled ? 'There is nothing to pay.' : `To pay in person: ${amount}`;
  }
  return isCancelled ? `Refund: ${amount}` : `Paid: ${amount}`;
}

/** Builds the customer's mail for `status`, confirmed or cancelled. Its .ics file adds or removes the calendar entry. */
export async function buildBookingMail(booking, status) {
  const { id, customerId, title, placeName, address, start, end, timeZone } = booking;
  const isCancelled = status === 'cancelled';
  const { createEvent } = await import('ics');
  const { error, value: calendarFile } = createEvent({
    uid: `${id}@rambla`,
    productId: 'Rambla',
    sequence: Number(isCancelled),
    method: isCancelled ? 'CANCEL' : 'PUBLISH',
    status: status.toUpperCase(),
    title,
    location: `${placeName}, ${address}`,
    start: start.getTime(),
    end: end.getTime(),
  });
  if (error) {
    throw error;
  }

  return {
    recipientId: customerId,
    subject: `Your booking is ${status}: ${title}`,
    paragraphs: [
      `${title} at ${placeName}, ${address}`,
      `From ${formatMailTime(start, timeZone)}\nTo ${formatMailTime(end, timeZone)}`,
      describePayment(booking, isCancelled),
    ],
    calendarFile,
  };
}
