import { DELETED_USER, DomainError, MINUTE_MS } from '@rambla/domain';
import { listDeletionBlockers } from './deletionBlockers.js';
import { PERSONAL_DELETION_STEPS } from './personalDeletionSteps.js';
import { getUserRef } from './references.js';
import { WORK_DELETION_STEPS } from './workDeletionSteps.js';
import { processDueRecords } from '../core/jobs.js';

const DELETIONS = { collectionName: 'accountDeletions', retryDelayMs: 10 * MINUTE_MS };

/**
 * Replaces the profile by "Deleted user", which ends the account's access at once and renames it wherever a
 * record stores its id. finishAccountDeletions removes the rest.
 */
export async function deleteAccount(context) {
  const { db, userId, now } = context;
  if ((await listDeletionBlockers(context)).length > 0) {
    throw new DomainError('deletion_blocked');
  }
  const { id, ...deletedProfile } = DELETED_USER;

  const batch = db.batch();
  batch.set(getUserRef(db, userId), deletedProfile);
  batch.set(db.collection(DELETIONS.collectionName).doc(userId), { dueAt: now });
  await batch.commit();
}

export function finishAccountDeletions(context) {
  return processDueRecords(context, DELETIONS, eraseAccountData);
}

/** Each step can run twice, so an interrupted deletion simply starts again. */
async function eraseAccountData(context, { id: userId }) {
  const { db, auth } = context;
  for (const runStep of [...PERSONAL_DELETION_STEPS, ...WORK_DELETION_STEPS]) {
    await runStep({ ...context, userId });
  }
  for (const collectionName of ['notifications', 'private']) {
    await db.recursiveDelete(getUserRef(db, userId).collection(collectionName));
  }

  const { users: authUsers } = await auth.getUsers([{ uid: userId }]);
  if (authUsers.length > 0) {
    await auth.deleteUser(userId);
  }
  await db.collection(DELETIONS.collectionName).doc(userId).delete();
}
