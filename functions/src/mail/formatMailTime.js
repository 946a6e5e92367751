import { formatInTimeZone } from '@rambla/domain';

/** The reader's time zone is unknown, so a mail always names the place's. */
export function formatMailTime(time, timeZone) {
  return `${formatInTimeZone(time, timeZone, 'ddd D MMM YYYY, HH:mm')} (${timeZone})`;
}
