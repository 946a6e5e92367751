import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { server } from './server.js';

// Importing this module loads the real rules file into the worker's project. Tests create their data
// with the factories, then access it as a client.

let testEnvironment;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => testEnvironment.cleanup());

/** Returns a client Firestore that is signed in as `user`, or signed out if that is null. */
export function getClientDb(user) {
  const context = user
    ? testEnvironment.authenticatedContext(user.id, user.claims)
    : testEnvironment.unauthenticatedContext();
  return context.firestore();
}

export function getDocumentAs(user, path) {
  return getDoc(doc(getClientDb(user), path));
}

export function listDocumentsAs(user, path, ...constraints) {
  return getDocs(query(collection(getClientDb(user), path), ...constraints));
}

/** Creates the document at `path`, or merges `fields` into it. */
export function writeDocumentAs(user, path, fields) {
  return setDoc(doc(getClientDb(user), path), fields, { merge: true });
}
