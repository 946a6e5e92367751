import { createFixedGeocoderLoader } from './fixedGeocoder.js';
import { createLocalServer } from '../../dev/backend/localServer.js';
import { PROJECT_ID } from '../../dev/settings.js';
import { getDocument, listDocuments } from '../../functions/src/core/documents.js';

export const server = createLocalServer(process.env.TEST_PROJECT_ID ?? PROJECT_ID, {
  loadGeocoder: createFixedGeocoderLoader(),
});

export const { db, runAction, buildContext } = server;

/** Returns the record at the document `path`, or null. */
export function readRecord(path) {
  return getDocument(db, db.doc(path));
}

/** Returns the records of the collection at `path` whose fields equal `filters`. */
export function listRecords(path, filters = {}) {
  const addFilter = (query, [field, value]) => query.where(field, '==', value);
  return listDocuments(Object.entries(filters).reduce(addFilter, db.collection(path)));
}

/** Awaits `promises` and counts them by error code, with `fulfilled` for the successful ones. */
export async function countOutcomes(promises) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(promises)) {
    const outcome = status === 'fulfilled' ? status : reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
