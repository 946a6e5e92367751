import { getOpenMinutes, hasOverlap } from './calendars.js';
import {
  addToLocalDate,
  formatInTimeZone,
  getLocalDate,
  getWeekdayIndex,
  getZonedTime,
  HOUR_MS,
  MINUTE_MS,
} from './time.js';

// An availability document holds `taken`, a map from the start to the end of each held interval. For a slot these
// are epoch milliseconds. For a stay they are its local dates as UTC midnights, so no edit of the calendar moves them.

export const BOOKING_HORIZON_DAYS = 365;

function formatClockTime(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function listOpenHours(calendar, localDate) {
  return calendar.openHours.filter(({ weekday }) => weekday === getWeekdayIndex(localDate));
}

/** Returns the `{ clockTime, start, end }` of each slot of an hourly `calendar` on `localDate`, in order. */
export function listSlots(calendar, localDate) {
  const { slotMinutes, timeZone } = calendar;
  const clockTimes = listOpenHours(calendar, localDate)
    .map(getOpenMinutes)
    .flatMap(({ start, end }) =>
      Array.from({ length: Math.floor((end - start) / slotMinutes) }, (_value, index) =>
        formatClockTime(start + index * slotMinutes),
      ),
    );

  return clockTimes.sort().flatMap((clockTime) => {
    const start = getZonedTime(localDate, clockTime, timeZone);
    const isSkippedByDaylightSaving = formatInTimeZone(start, timeZone, 'HH:mm') !== clockTime;
    return isSkippedByDaylightSaving ? [] : { clockTime, start, end: start + slotMinutes * MINUTE_MS };
  });
}

/** Returns the slot of `calendar` that begins at the time `start`, or undefined. */
export function findSlot(calendar, start) {
  return listSlots(calendar, getLocalDate(start, calendar.timeZone)).find((slot) => slot.start === start);
}

export function getStayInterval(arrivalDate, departureDate) {
  return { start: Date.parse(arrivalDate), end: Date.parse(departureDate) };
}

/** Returns the held intervals of availability documents, of which some can be null. */
export function listTakenIntervals(availabilities) {
  return availabilities
    .flatMap((availability) => Object.entries(availability?.taken ?? {}))
    .map(([start, end]) => ({ start: Number(start), end }));
}

export function hasOverlapWithAny(interval, otherIntervals) {
  return otherIntervals.some((otherInterval) => hasOverlap(interval, otherInterval));
}

/** Returns true if `localDate` is not blocked, and lies between the local date `today` and the horizon. */
export function isDateOffered(calendar, localDate, today) {
  return (
    localDate >= today &&
    localDate <= addToLocalDate(today, BOOKING_HORIZON_DAYS) &&
    !calendar.blockedDates.includes(localDate)
  );
}

export function isSlotOffered(calendar, slot, now) {
  return slot.start - calendar.noticeHours * HOUR_MS > now && !hasOverlapWithAny(slot, calendar.blockedSlots);
}
