import { addToLocalDate, getLocalDate, getZonedTime } from '@rambla/domain';

/** Returns 20:00 in `timeZone`, `dayCount` days from now: the time that a form proposes. */
export function getEveningInDays(dayCount, timeZone) {
  return getZonedTime(addToLocalDate(getLocalDate(Date.now(), timeZone), dayCount), '20:00', timeZone);
}
