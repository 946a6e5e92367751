import { addMilliseconds, HOUR_MS } from '@rambla/domain';

/** Returns the time `hourCount` hours from now; a negative count is in the past. */
export function getTimeInHours(hourCount) {
  return addMilliseconds(Date.now(), hourCount * HOUR_MS);
}
