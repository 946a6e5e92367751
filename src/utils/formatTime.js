import {
  DAY_MS,
  formatDeviceTime,
  formatInTimeZone,
  getUtcOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@rambla/domain';

export const TIME_FORMAT = 'HH:mm';
export const DATE_FORMAT = 'ddd D MMM';
export const LONG_DATE_FORMAT = 'dddd D MMMM';
export const DATE_TIME_FORMAT = `${DATE_FORMAT}, ${TIME_FORMAT}`;

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "Lisbon time" if the clock of `timeZone` differs from the phone's at `time`, else null. */
export function getForeignZoneName(time, timeZone) {
  if (getUtcOffsetMs(time, timeZone) === -new Date(time).getTimezoneOffset() * MINUTE_MS) {
    return null;
  }
  // The zones of the open sea have names such as "Etc/GMT+3", whose sign is inverted.
  return `${timeZone.startsWith('Etc/') ? 'local' : timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

/** Formats `time` in a place's `timeZone`, and names that zone if it is not the phone's. */
export function formatPlaceTime(time, timeZone, template) {
  return [formatInTimeZone(time, timeZone, template), getForeignZoneName(time, timeZone)]
    .filter(Boolean)
    .join(' ');
}

/** Returns "Fri 8 Jan, 21:00–01:00". The end has its own date if it is a day or more later. */
export function formatPlacePeriod(start, end, timeZone) {
  const endTemplate = end - start < DAY_MS ? `–${TIME_FORMAT}` : ` – ${DATE_TIME_FORMAT}`;
  return formatInTimeZone(start, timeZone, DATE_TIME_FORMAT) + formatPlaceTime(end, timeZone, endTemplate);
}

/** Returns "2 h 45 min", rounded up to whole minutes. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns "0:24". */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

// The functions below are for what happened to the user, so they use the phone's time zone.

function isSameDeviceDay(firstTime, secondTime) {
  return formatDeviceTime(firstTime, 'YYYY-MM-DD') === formatDeviceTime(secondTime, 'YYYY-MM-DD');
}

function formatDate(time, now) {
  return formatDeviceTime(time, now - time < 300 * DAY_MS ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(time, now) {
  if (isSameDeviceDay(time, now)) {
    return 'Today';
  }
  return isSameDeviceDay(time, now - DAY_MS) ? 'Yesterday' : formatDate(time, now);
}

/** Returns "19:18" for today, "Thu" within a week, else the date. */
export function formatRecentTime(time, now) {
  if (isSameDeviceDay(time, now)) {
    return formatDeviceTime(time, TIME_FORMAT);
  }
  return now - time < 6 * DAY_MS ? formatDeviceTime(time, 'ddd') : formatDate(time, now);
}

/** Returns "now", "8 min" or "3 h" within a day, else the date. */
export function formatAge(time, now) {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) {
    return 'now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min`;
  }
  return ageMs < DAY_MS ? `${Math.floor(ageMs / HOUR_MS)} h` : formatDate(time, now);
}
