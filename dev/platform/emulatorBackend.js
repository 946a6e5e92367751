import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createBackend } from '../../src/services/backend.js';
import { getFunctionsOrigin, PORTS, PROJECT_ID } from '../settings.js';

/** Creates the app's backend on the emulators at `host`. */
export function createEmulatorBackend({ host, persistence, appName }) {
  const backend = createBackend({
    firebaseOptions: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    functionsOrigin: getFunctionsOrigin(host),
    persistence,
    appName,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, PORTS.firestore);
  return backend;
}
