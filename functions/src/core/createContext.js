import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { loadGeocoder } from '../geo/loadGeocoder.js';

/** Creates the first argument of every action handler and job, for one invocation. */
export function createContext(app, dependencies) {
  return { db: getFirestore(app), auth: getAuth(app), now: new Date(), loadGeocoder, ...dependencies };
}
