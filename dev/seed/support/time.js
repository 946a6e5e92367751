import { addMilliseconds, MINUTE_MS } from '@rambla/domain';

export const TIME_ZONE = 'America/Montevideo';

/** Returns the context override that runs an action `minuteCount` minutes in the past. */
export function buildPastTimeOverride(minuteCount) {
  return { now: addMilliseconds(Date.now(), -minuteCount * MINUTE_MS) };
}
