import { accountActions } from './account/actions.js';
import { authActions } from './auth/actions.js';
import { checkInActions } from './checkIns/actions.js';
import { deleteExpiredPresences } from './checkIns/deleteExpiredPresences.js';
import { photoActions } from './photos/actions.js';
import { deleteExpiredUploads } from './photos/deleteExpiredUploads.js';
import { placeActions } from './places/actions.js';

/** Callables by function name. `options` are Cloud Functions runtime options. */
export const CALLABLES = {
  account: { actions: accountActions },
  auth: { actions: authActions },
  checkIns: { actions: checkInActions },
  photos: { actions: photoActions, options: { memory: '1GiB', concurrency: 4 } },
  places: { actions: placeActions, options: { memory: '1GiB' } },
};

export const MINUTE_JOBS = [deleteExpiredPresences, deleteExpiredUploads];
