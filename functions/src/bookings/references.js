import { getMonthKey } from '@rambla/domain';
import { uniq } from 'es-toolkit/array/uniq';

export function getCalendarRef(db, calendarId) {
  return db.collection('calendars').doc(calendarId);
}

/** The `{ taken, releaseCounts }` documents of the months that the local `dates` touch. */
export function getAvailabilityRefs(db, { calendarId, dates }) {
  return uniq(dates.map(getMonthKey)).map((monthKey) =>
    getCalendarRef(db, calendarId).collection('availability').doc(monthKey),
  );
}

export function getBookingRef(db, bookingId) {
  return db.collection('bookings').doc(bookingId);
}
