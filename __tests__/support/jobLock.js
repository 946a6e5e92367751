import { retry } from 'es-toolkit/function/retry';
import { db } from './server.js';

const RETRY_DELAY_MS = 100;

/**
 * Awaits `operation()` while no other test holds the lock of `job`.
 * App tests run concurrently in one project, where a job also processes the other tests' records.
 */
export async function runWithJobLock(job, operation) {
  const lockRef = db.doc(`testLocks/${job.name}`);
  await retry(() => lockRef.create({}), { delay: RETRY_DELAY_MS });
  try {
    await operation();
  } finally {
    await lockRef.delete();
  }
}
