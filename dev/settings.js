import firebaseConfig from '../firebase.dev.json' with { type: 'json' };

export const PROJECT_ID = 'demo-rambla';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  hub: firebaseConfig.emulators.hub.port,
  smtp: 2525,
  expo: 8081,
};

export function getFunctionsOrigin(host) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}

export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;
