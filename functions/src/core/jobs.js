import * as logger from 'firebase-functions/logger';

/** Runs `jobs`, each a function of `context`, concurrently. A failure is logged and stops no other job. */
export async function runJobs(context, jobs) {
  await Promise.all(
    jobs.map(async (job) => {
      try {
        await job(context);
      } catch (error) {
        logger.error(`Job ${job.name} failed`, error);
      }
    }),
  );
}
