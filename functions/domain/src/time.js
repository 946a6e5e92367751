import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';

// All time zone arithmetic is in this module. A `time` is a Date or epoch milliseconds.
dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(time, durationMs) {
  return new Date(Number(time) + durationMs);
}

/** Formats `time` with the dayjs `template` as wall-clock time in the IANA `timeZone`. */
export function formatInTimeZone(time, timeZone, template) {
  return dayjs(time).tz(timeZone).format(template);
}

/** Formats `time` with the dayjs `template` in the time zone of this device. */
export function formatDeviceTime(time, template) {
  return dayjs(time).format(template);
}
