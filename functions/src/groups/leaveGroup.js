import { addMilliseconds, MINUTE_MS } from '@rambla/domain';
import { assignHost, loadMembership, writeMembership } from './memberships.js';
import { getGroupRef, getMembershipsRef } from './references.js';
import { buildGroupConversation } from '../chat/buildConversation.js';
import { deleteMessageHistory } from '../chat/deleteMessages.js';
import { getConversationRef } from '../chat/references.js';
import { deleteDocuments, listDocuments } from '../core/documents.js';
import { processDueRecords } from '../core/jobs.js';

const EMPTY_GROUPS = { collectionName: 'groups', retryDelayMs: 10 * MINUTE_MS };

/** Leaves a group or withdraws a request. A leaving host hands the group to its longest-standing member. */
export async function leaveGroup(context, { groupId }) {
  const { db, userId } = context;
  const oldestMembersQuery = getMembershipsRef(db, groupId)
    .where('state', '==', 'member')
    .orderBy('stateChangedAt')
    .limit(2);

  const isGroupEmpty = await db.runTransaction(async (transaction) => {
    const { group, membership } = await loadMembership(db, transaction, { groupId, userId });
    // A removal stays until the host lifts it.
    if (membership?.state === 'removed') {
      return false;
    }
    const isHost = group.hostId === userId;
    const oldestMembers = isHost ? await listDocuments(oldestMembersQuery, transaction) : [];
    const successor = oldestMembers.find((member) => member.userId !== userId);

    writeMembership(context, transaction, { group, userId, state: null });
    if (successor) {
      assignHost(context, transaction, { group, hostId: successor.userId });
    } else if (isHost) {
      transaction.update(getGroupRef(db, groupId), { dueAt: addMilliseconds(context.now, MINUTE_MS) });
    }
    return isHost && !successor;
  });

  if (isGroupEmpty) {
    await clearEmptyGroup(context, { id: groupId });
  }
}

/** Finishes what a request of leaveGroup had no time for. */
export function clearEmptyGroups(context) {
  return processDueRecords(context, EMPTY_GROUPS, clearEmptyGroup);
}

/** Deletes a group without members. One with subgroups stays in the tree, without host or history. */
async function clearEmptyGroup(context, { id: groupId }) {
  const { db } = context;
  await deleteMessageHistory(context, groupId);
  await deleteDocuments(getMembershipsRef(db, groupId));
  const [subgroup] = await listDocuments(db.collection('groups').where('parentId', '==', groupId).limit(1));

  const batch = db.batch();
  if (subgroup) {
    batch.update(getGroupRef(db, groupId), { hostId: null, dueAt: null });
    batch.set(getConversationRef(db, groupId), buildGroupConversation(context.now));
  } else {
    batch.delete(getGroupRef(db, groupId));
    batch.delete(getConversationRef(db, groupId));
  }
  await batch.commit();
}
