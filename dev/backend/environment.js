import { LOOPBACK_HOST, PORTS } from '../settings.js';

// Without these, Google's client libraries look for a metadata server. Port 1 is closed.
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:1`,
};

/** Points firebase-admin in this process at the emulators. */
export function applyEmulatorEnvironment() {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  });
}
