import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

/** Reads and writes one document in a transaction: the least that an action can do. */
export function incrementCounter(db) {
  const counterRef = db.doc('benchmarks/counter');
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(counterRef);
    transaction.set(counterRef, { count: (snapshot.get('count') ?? 0) + 1 });
  });
}

/** The baseline of the action benchmarks. */
export const runBareTransaction = onCall(() => incrementCounter(getFirestore()));
