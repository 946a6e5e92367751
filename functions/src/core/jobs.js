import { addMilliseconds } from '@rambla/domain';
import * as logger from 'firebase-functions/logger';
import { forEachDocument, getDocument } from './documents.js';

/** Awaits `operation()`. If it fails, logs that `description` failed and resolves to undefined. */
export async function runAndLogFailure(description, operation) {
  try {
    return await operation();
  } catch (error) {
    logger.error(`${description} failed`, error);
    return undefined;
  }
}

/** Runs `jobs`, each a function of `context`, concurrently. A failure stops no other job. */
export async function runJobs(context, jobs) {
  await Promise.all(jobs.map((job) => runAndLogFailure(`Job ${job.name}`, () => job(context))));
}

/** Awaits `processRecord(context, record)` for every match of `query`. A failure stops no other record. */
export function processEachRecord(context, query, processRecord) {
  return forEachDocument(query, (record) =>
    runAndLogFailure(`${processRecord.name} of ${record.id}`, () => processRecord(context, record)),
  );
}

/**
 * Processes the records of `collectionName` whose `dueAt` has passed. Each is first postponed by `retryDelayMs`,
 * which schedules its retry and keeps an overlapping run from taking it too. `processRecord` ends the retries
 * by clearing `dueAt` or deleting the record.
 */
export function processDueRecords(context, { collectionName, retryDelayMs }, processRecord) {
  const { db, now } = context;
  const collectionRef = db.collection(collectionName);
  const startTime = Date.now();

  async function processDueRecord(_context, { id }) {
    const claimedRecord = await db.runTransaction(async (transaction) => {
      const record = await getDocument(transaction, collectionRef.doc(id));
      if (!record?.dueAt || record.dueAt > now) {
        return null;
      }
      const elapsedMs = Date.now() - startTime;
      transaction.update(collectionRef.doc(id), { dueAt: addMilliseconds(now, elapsedMs + retryDelayMs) });
      return record;
    });
    if (claimedRecord) {
      await processRecord(context, claimedRecord);
    }
  }
  return processEachRecord(context, collectionRef.where('dueAt', '<=', now), processDueRecord);
}
