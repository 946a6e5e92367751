import { createDevDependencies } from './dependencies.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

export { runBareTransaction } from './runBareTransaction.js';

export const {
  account,
  auth,
  bookings,
  checkIns,
  events,
  market,
  onMessageCreated,
  photos,
  places,
  runHeatJob,
  runMinuteJobs,
  servePhoto,
  social,
  venues,
} = createFunctions({
  secrets: [],
  createDependencies: createDevDependencies,
});
