import { runJobs } from '../../functions/src/core/jobs.js';
import { buildContext } from '../support/server.js';

jest.mock('firebase-functions/logger');

test('a failing job does not stop the others', async () => {
  const failingJob = () => Promise.reject(new Error('failure'));
  const nextJob = jest.fn();

  await runJobs(buildContext(), [failingJob, nextJob]);

  expect(nextJob).toHaveBeenCalledTimes(1);
});
