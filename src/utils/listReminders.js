import { HOUR_MS } from '@rambla/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { formatPlaceTime, TIME_FORMAT } from './formatTime.js';

const LEAD_TIME_MS = 2 * HOUR_MS;

function buildReminder(id, startTime, { title, placeName, timeZone }) {
  return {
    id,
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
      .map((booking) => buildReminder(booking.id, booking.start, booking)),
    ...tickets
      .filter(({ status }) => status === 'valid')
      .map(({ eventId, event }) => buildReminder(eventId, event.startsAt, event)),
  ];
  const futureReminders = uniqBy(reminders, ({ id }) => id).filter(({ time }) => time > now);
  return sortBy(futureReminders, ['time']);
}
