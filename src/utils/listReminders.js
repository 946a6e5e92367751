import { HOUR_MS } from '@rambla/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { formatPlaceTime, TIME_FORMAT } from './formatTime.js';

const LEAD_TIME_MS = 2 * HOUR_MS;

function buildReminder({ id, startTime, route }, { title, placeName, timeZone }) {
  return {
    id,
    route,
    time: startTime - LEAD_TIME_MS,
    title,
    body: `At ${formatPlaceTime(startTime, timeZone, TIME_FORMAT)}, ${placeName}`,
  };
}

/** Returns one future reminder for each confirmed booking and each event with a valid ticket, soonest first. */
export function listReminders({ bookings, tickets }, now) {
  const reminders = [
    ...bookings
      .filter(({ status }) => status === 'confirmed')
      .map((booking) =>
        buildReminder(
          { id: booking.id, startTime: booking.start, route: ['Booking', { bookingId: booking.id }] },
          booking,
        ),
      ),
    ...tickets
      .filter(({ status }) => status === 'valid')
      .map(({ eventId, event }) =>
        buildReminder({ id: eventId, startTime: event.startsAt, route: ['Tickets', { eventId }] }, event),
      ),
  ];
  const futureReminders = uniqBy(reminders, ({ id }) => id).filter(({ time }) => time > now);
  return sortBy(futureReminders, ['time']);
}
