// An instance runs only one function, so each callable and schedule imports its code on its first call.

/**
 * Callables by function name. Features that are used together share one, which saves cold starts.
 * `options` are Cloud Functions runtime options.
 */
export const CALLABLES = {
  account: { importFeatures: () => [import('./account/actions.js'), import('./moderation/actions.js')] },
  auth: { importFeatures: () => [import('./auth/actions.js')] },
  checkIns: { importFeatures: () => [import('./checkIns/actions.js')] },
  social: {
    importFeatures: () => [
      import('./timeline/actions.js'),
      import('./groups/actions.js'),
      import('./chat/actions.js'),
      import('./matching/actions.js'),
    ],
  },
  market: { importFeatures: () => [import('./market/actions.js'), import('./deliveries/actions.js')] },
  bookings: { importFeatures: () => [import('./bookings/actions.js')] },
  events: { importFeatures: () => [import('./events/actions.js')] },
  venues: { importFeatures: () => [import('./displays/actions.js'), import('./sweepstakes/actions.js')] },
  photos: {
    importFeatures: () => [import('./photos/actions.js')],
    options: { memory: '1GiB', concurrency: 4 },
  },
  places: { importFeatures: () => [import('./places/actions.js')], options: { memory: '1GiB' } },
};

/** Returns the actions of `callables`, which are values of CALLABLES, by name. */
export async function loadActions(callables) {
  const features = await Promise.all(callables.flatMap(({ importFeatures }) => importFeatures()));
  return Object.assign({}, ...features.map(({ actions }) => actions));
}

/** Scheduled functions by name. Every job is safe to run twice, late or while its last run is unfinished. */
export const SCHEDULES = {
  runHeatJob: {
    intervalMinutes: 15,
    loadJobs: async () => [(await import('./heat/recomputeHeatScores.js')).recomputeHeatScores],
  },
  runMinuteJobs: { intervalMinutes: 1, loadJobs: async () => (await import('./minuteJobs.js')).MINUTE_JOBS },
};
