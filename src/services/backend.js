import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, memoryLruGarbageCollector } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the Firebase clients that every service function takes as its first argument. */
export function createBackend({ firebaseOptions, functionsOrigin, persistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  // The LRU cache keeps resume tokens, so a listener that re-attaches is sent only what has changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });

  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, functionsOrigin),
    functionsOrigin,
  };
}
