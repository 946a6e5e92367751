import { DAY_MS } from './time.js';

export const RECENT_HEAT_WINDOW_MS = DAY_MS;
export const TOTAL_HEAT_WINDOW_MS = 7 * DAY_MS;

/** Each count is of distinct users: in the last 24 hours, and in the 6 days before those. */
export function computeHeatScore({ recentUserCount, priorUserCount }) {
  return Math.round(recentUserCount + 0.5 * priorUserCount);
}
