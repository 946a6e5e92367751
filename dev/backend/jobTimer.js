import { MINUTE_MS } from '@rambla/domain';
import { runJobs } from '../../functions/src/core/jobs.js';
import { MINUTE_JOBS } from '../../functions/src/registry.js';

/** Runs the scheduled jobs, which the emulator never fires. Returns the function that stops the timer. */
export function startJobTimer(server) {
  const timer = setInterval(() => runJobs(server.buildContext(), MINUTE_JOBS), MINUTE_MS);
  return () => clearInterval(timer);
}
