import AsyncLock from 'async-lock';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { loadGeocoder } from '../geo/loadGeocoder.js';

// Queues this process's reservations of one inventory, so that their transactions do not abort each other.
const lock = new AsyncLock();

/** Creates the first argument of every action handler and job, for one invocation. */
export function createContext(app, createDependencies) {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    now: new Date(),
    lock,
    randomInt,
    loadGeocoder,
    ...createDependencies({ db }),
  };
}
