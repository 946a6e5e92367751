import { DomainError } from '@rambla/domain';
import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  Timestamp,
} from 'firebase/firestore';

// In the app, a record is a document's data with its `id`, and with epoch milliseconds for each
// Timestamp, so that it can be stored as JSON. An `observer` is `{ onData, onError, onStale? }`.

function convertTimestamps(value) {
  if (value instanceof Timestamp) {
    return value.toMillis();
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
  return snapshot.exists() ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

function convertToDomainError({ code }) {
  return new DomainError(code === 'permission-denied' ? 'forbidden' : 'server_unreachable', { cause: code });
}

/** Awaits a Firestore `request`, and rejects with a DomainError if it fails. */
export function awaitRequest(request) {
  return request.catch((error) => Promise.reject(convertToDomainError(error)));
}

export async function getDocument(documentRef) {
  return convertToRecord(await awaitRequest(getDocFromServer(documentRef)));
}

export async function listDocuments(query) {
  const snapshot = await awaitRequest(getDocsFromServer(query));
  return snapshot.docs.map(convertToRecord);
}

export async function countDocuments(query) {
  const snapshot = await awaitRequest(getCountFromServer(query));
  return snapshot.data().count;
}

/** A snapshot from the cache can be empty or partial, so it is reported to `onStale` and never as data. */
function watchSnapshots(target, readSnapshot, { onData, onError, onStale }) {
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        const data = readSnapshot(snapshot);
        if (snapshot.metadata.fromCache) {
          onStale?.();
        } else {
          onData(data);
        }
      },
      error: (error) => onError(convertToDomainError(error)),
    },
  );
}

export function watchDocument(documentRef, observer) {
  return watchSnapshots(documentRef, convertToRecord, observer);
}

/** An unchanged document keeps its record object, so that a memoized row does not render again. */
export function watchDocuments(query, observer) {
  const recordsByPath = new Map();

  function readRecords(snapshot) {
    for (const { doc } of snapshot.docChanges()) {
      recordsByPath.set(doc.ref.path, convertToRecord(doc));
    }
    return snapshot.docs.map((doc) => recordsByPath.get(doc.ref.path));
  }
  return watchSnapshots(query, readRecords, observer);
}
