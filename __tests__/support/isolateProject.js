import { getWorkerProjectId } from './projectIds.js';

// Server tests get an emulated project for each Jest worker: no trigger fires in it, and a test of a
// job can clear it. App tests share the project that the Functions emulator serves.
process.env.TEST_PROJECT_ID = getWorkerProjectId(process.env.JEST_WORKER_ID);
