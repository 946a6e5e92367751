import { DomainError, MAX_GROUP_MEMBER_COUNT } from '@rambla/domain';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { getGroupRef, getMembershipsRef } from './references.js';
import { grantRole } from '../account/roles.js';
import { getChatStateRef, getConversationRef } from '../chat/references.js';
import { getRequiredDocuments } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';

/** Reads a group, with the `memberIds` of its conversation, and the membership of `userId` in it or null. */
export async function loadMembership(db, transaction, { groupId, userId }) {
  const [group, { memberIds, messageCount }, membership] = await getRequiredDocuments(
    transaction,
    [getGroupRef(db, groupId), getConversationRef(db, groupId)],
    [getMembershipsRef(db, groupId).doc(userId)],
  );
  return { group: { ...group, memberIds, messageCount }, membership };
}

/**
 * Sets the membership `state` of `userId`, or deletes it if that is null. It is the only writer of the
 * conversation's `memberIds`, which the rules check, so the two always agree.
 */
export function writeMembership({ db, now }, transaction, { group, userId, state }) {
  const memberIds = state === 'member' ? union(group.memberIds, [userId]) : without(group.memberIds, userId);
  if (memberIds.length > MAX_GROUP_MEMBER_COUNT) {
    throw new DomainError('group_full', { maxMemberCount: MAX_GROUP_MEMBER_COUNT });
  }

  const membershipRef = getMembershipsRef(db, group.id).doc(userId);
  if (state) {
    transaction.set(membershipRef, {
      groupId: group.id,
      placeId: group.placeId,
      userId,
      state,
      role: 'member',
      stateChangedAt: now,
    });
  } else {
    transaction.delete(membershipRef);
  }
  transaction.update(getConversationRef(db, group.id), { memberIds });
  if (state === 'member' && group.messageCount > 0) {
    // What was written before a member joined is not unread.
    transaction.set(
      getChatStateRef(db, userId),
      { readCounts: { [group.id]: group.messageCount } },
      { merge: true },
    );
  }
  if (group.privacy === 'public') {
    transaction.update(getGroupRef(db, group.id), { memberCount: memberIds.length });
  }
}

/** Makes the member `hostId` the host of `group`, and tells them unless they are the caller. */
export function assignHost(context, transaction, { group, hostId }) {
  const { db, userId } = context;
  transaction.update(getGroupRef(db, group.id), { hostId });
  transaction.update(getMembershipsRef(db, group.id).doc(hostId), { role: 'host' });
  grantRole(db, transaction, { userId: hostId, role: 'host' });
  if (hostId !== userId) {
    addGroupNotification(context, transaction, { group, recipientId: hostId, type: 'group_handed_over' });
  }
}

export function addGroupNotification(context, transaction, { group, recipientId, type }) {
  const values = { groupId: group.id, groupName: group.name };
  addNotification(context, transaction, { recipientId, type, actorId: context.userId, values });
}
