import { accountActions } from './account/actions.js';
import { authActions } from './auth/actions.js';
import { chatActions } from './chat/actions.js';
import { checkInActions } from './checkIns/actions.js';
import { deleteExpiredPresences } from './checkIns/deleteExpiredPresences.js';
import { groupActions } from './groups/actions.js';
import { moderationActions } from './moderation/actions.js';
import { photoActions } from './photos/actions.js';
import { deleteExpiredUploads } from './photos/deleteExpiredUploads.js';
import { placeActions } from './places/actions.js';
import { timelineActions } from './timeline/actions.js';

/**
 * Callables by function name. Features that are used together share one, which saves cold starts.
 * `options` are Cloud Functions runtime options.
 */
export const CALLABLES = {
  account: { actions: { ...accountActions, ...moderationActions } },
  auth: { actions: authActions },
  checkIns: { actions: checkInActions },
  social: { actions: { ...timelineActions, ...groupActions, ...chatActions } },
  photos: { actions: photoActions, options: { memory: '1GiB', concurrency: 4 } },
  places: { actions: placeActions, options: { memory: '1GiB' } },
};

export const MINUTE_JOBS = [deleteExpiredPresences, deleteExpiredUploads];
