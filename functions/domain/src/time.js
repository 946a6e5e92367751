import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc.js';

// All time zone arithmetic is in this module. A `time` is a Date or epoch milliseconds.
dayjs.extend(utcPlugin);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(time, durationMs) {
  return new Date(Number(time) + durationMs);
}

const NUMERIC_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};
const formatsByTimeZone = new Map();

/**
 * Returns how far the clocks of `timeZone` are ahead of UTC at `time`. It avoids `formatToParts`, and so dayjs's
 * timezone plugin: Hermes on iOS labels the 3 of "GMT-3" as the minute (facebook/hermes#1601).
 */
export function getUtcOffsetMs(time, timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, hour12: false, timeZone }),
    );
  }
  const minuteStart = Math.floor(time / MINUTE_MS) * MINUTE_MS;
  const [month, day, year, hour, minute] = formatsByTimeZone
    .get(timeZone)
    .format(minuteStart)
    .match(/\d+/g)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart;
}

/** Formats `time` with the dayjs `template` as wall-clock time in the IANA `timeZone`. */
export function formatInTimeZone(time, timeZone, template) {
  return dayjs.utc(addMilliseconds(time, getUtcOffsetMs(time, timeZone))).format(template);
}

/** Formats `time` with the dayjs `template` in the time zone of this device. */
export function formatDeviceTime(time, template) {
  return dayjs(time).format(template);
}

// A local date is a "YYYY-MM-DD" string and a clock time an "HH:mm" string; neither has a time zone.

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(time, timeZone) {
  return formatInTimeZone(time, timeZone, LOCAL_DATE_FORMAT);
}

export function formatLocalDate(localDate, template) {
  return dayjs.utc(localDate).format(template);
}

export function addToLocalDate(localDate, count, unit = 'day') {
  return dayjs.utc(localDate).add(count, unit).format(LOCAL_DATE_FORMAT);
}

/** Returns the local dates from `firstDate` up to, but without, `endDate`. */
export function listLocalDates(firstDate, endDate) {
  const length = dayjs.utc(endDate).diff(dayjs.utc(firstDate), 'day');
  return Array.from({ length }, (_value, index) => addToLocalDate(firstDate, index));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(localDate) {
  return (dayjs.utc(localDate).day() + 6) % 7;
}

/** Returns "YYYY-MM". */
export function getMonthKey(localDate) {
  return localDate.slice(0, 7);
}

/** Returns the epoch milliseconds of a wall-clock time: the first of a repeated one, and later for a skipped one. */
export function getZonedTime(localDate, clockTime, timeZone) {
  const wallTime = dayjs.utc(`${localDate} ${clockTime}`).valueOf();
  const offsetsMs = [wallTime - DAY_MS, wallTime + DAY_MS].map((time) => getUtcOffsetMs(time, timeZone));
  const validOffsetMs = offsetsMs.find(
    (offsetMs) => getUtcOffsetMs(wallTime - offsetMs, timeZone) === offsetMs,
  );
  return wallTime - (validOffsetMs ?? offsetsMs[0]);
}
