import { DomainError } from '@rambla/domain';
import { Timestamp } from 'firebase-admin/firestore';

// A record is a document's data with its `id`, and with a Date for each Timestamp.
// A `reader` is a Transaction or, outside one, the Firestore instance.

const PAGE_SIZE = 200;

function convertTimestamps(value) {
  if (value instanceof Timestamp) {
    return value.toDate();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  if (value?.constructor === Object) {
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]));
  }
  return value;
}

function convertToRecord(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

/** Returns the record, or null, for each of `documentRefs`, read in one request. */
export async function getDocuments(reader, documentRefs) {
  return documentRefs.length === 0 ? [] : (await reader.getAll(...documentRefs)).map(convertToRecord);
}

/** Returns the record at `documentRef`, or null. */
export async function getDocument(reader, documentRef) {
  const [record] = await getDocuments(reader, [documentRef]);
  return record;
}

/** Like getDocuments for `requiredRefs` and then `optionalRefs`. It throws `not_found` if a required one is missing. */
export async function getRequiredDocuments(reader, requiredRefs, optionalRefs = []) {
  const records = await getDocuments(reader, [...requiredRefs, ...optionalRefs]);
  const missingRef = requiredRefs.find((_documentRef, index) => !records[index]);
  if (missingRef) {
    throw new DomainError('not_found', { collection: missingRef.parent.id, id: missingRef.id });
  }
  return records;
}

/** Returns the record at `documentRef`, or throws `not_found`. */
export async function getRequiredDocument(reader, documentRef) {
  const [record] = await getRequiredDocuments(reader, [documentRef]);
  return record;
}

/** Returns the records that match `query`, read in `transaction` if that is given. */
export async function listDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(convertToRecord);
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

async function forEachPage(query, processPage) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const { docs: snapshots } = await pageQuery.get();
    if (snapshots.length > 0) {
      await processPage(snapshots);
    }
    pageQuery = snapshots.length === PAGE_SIZE ? pageQuery.startAfter(snapshots.at(-1)) : null;
  }
}

/** Awaits `processRecord(record)` for every match of `query`, one at a time. */
export function forEachDocument(query, processRecord) {
  return forEachPage(query, async (snapshots) => {
    for (const snapshot of snapshots) {
      await processRecord(convertToRecord(snapshot));
    }
  });
}

/** Calls `addWrites(batch, snapshot)` for every match of `query`, and commits one batch for each page. */
export function writeInBatches(query, addWrites) {
  return forEachPage(query, (snapshots) => {
    const batch = query.firestore.batch();
    snapshots.forEach((snapshot) => addWrites(batch, snapshot));
    return batch.commit();
  });
}

export function updateDocuments(query, changes) {
  return writeInBatches(query, (batch, snapshot) => batch.update(snapshot.ref, changes));
}

export function deleteDocuments(query) {
  return writeInBatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
