import { MINUTE_MS } from '@rambla/domain';
import { runJobs } from '../../functions/src/core/jobs.js';
import { SCHEDULES } from '../../functions/src/registry.js';

/** Runs the scheduled jobs, which the emulator never fires. Returns the function that stops the timers. */
export function startJobTimer(server) {
  const timers = Object.values(SCHEDULES).map(({ jobs, intervalMinutes }) =>
    setInterval(() => runJobs(server.buildContext(), jobs), intervalMinutes * MINUTE_MS),
  );
  return () => timers.forEach(clearInterval);
}
