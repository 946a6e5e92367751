import { createDevDependencies } from './dependencies.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

export const { account, auth, checkIns, photos, places, runMinuteJobs, servePhoto } = createFunctions({
  secrets: [],
  createDependencies: createDevDependencies,
});
