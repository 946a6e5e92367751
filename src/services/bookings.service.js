import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

export const createBooking = defineAction('bookings', 'createBooking');
export const confirmBooking = defineAction('bookings', 'confirmBooking');
export const declineBooking = defineAction('bookings', 'declineBooking');
export const cancelBooking = defineAction('bookings', 'cancelBooking');

function watchBookings(db, constraints, observer) {
  return watchDocuments(query(collection(db, 'bookings'), ...constraints), observer);
}

export function watchBooking({ db }, { bookingId }, observer) {
  return watchDocument(doc(db, 'bookings', bookingId), observer);
}

export function watchBookingsEndingAfter({ db }, { userId, time, rowLimit }, observer) {
  return watchBookings(
    db,
    [where('customerId', '==', userId), where('end', '>', new Date(time)), orderBy('end'), limit(rowLimit)],
    observer,
  );
}

export function watchCustomerBookings({ db }, { userId, rowLimit }, observer) {
  return watchBookings(
    db,
    [where('customerId', '==', userId), orderBy('end', 'desc'), limit(rowLimit)],
    observer,
  );
}

export function watchProviderRequests({ db }, { userId, rowLimit }, observer) {
  return watchBookings(
    db,
    [where('providerId', '==', userId), where('status', '==', 'requested'), limit(rowLimit)],
    observer,
  );
}

/** Watches the bookings of a provider's calendar that have `statuses` and, if it is given, touch the local `date`. */
export function watchCalendarBookings({ db }, { userId, calendarId, statuses, date, rowLimit }, observer) {
  const filters = [
    where('providerId', '==', userId),
    where('calendarId', '==', calendarId),
    where('status', 'in', statuses),
  ];
  const dateFilters = date ? [where('dates', 'array-contains', date)] : [];
  return watchBookings(db, [...filters, ...dateFilters, orderBy('start'), limit(rowLimit)], observer);
}
