import { MINUTE_MS } from '@rambla/domain';
import { runJobs } from '../../functions/src/core/jobs.js';
import { SCHEDULES } from '../../functions/src/registry.js';

/** Runs the scheduled jobs, which the emulator never fires. Returns the function that stops the timers. */
export function startJobTimer(server) {
  const timers = Object.values(SCHEDULES).map(({ loadJobs, intervalMinutes }) =>
    setInterval(async () => runJobs(server.buildContext(), await loadJobs()), intervalMinutes * MINUTE_MS),
  );
  return () => timers.forEach(clearInterval);
}
