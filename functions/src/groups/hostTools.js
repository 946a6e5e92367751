import { DomainError } from '@rambla/domain';
import { addGroupNotification, assignHost, loadMembership, writeMembership } from './memberships.js';
import { getGroupRef, getMembershipsRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument } from '../core/documents.js';

/** Calls `addWrites(transaction, group)` if the caller hosts the group and another user has `expectedState` in it. */
function changeMembership({ db, userId }, { groupId, memberId }, expectedState, addWrites) {
  return db.runTransaction(async (transaction) => {
    const { group, membership } = await loadMembership(db, transaction, { groupId, userId: memberId });
    assertOwner(userId, group.hostId);
    if (membership?.state !== expectedState || memberId === userId) {
      throw new DomainError('state_changed');
    }
    addWrites(transaction, group);
  });
}

export function approveMember(context, input) {
  return changeMembership(context, input, 'requested', (transaction, group) => {
    writeMembership(context, transaction, { group, userId: input.memberId, state: 'member' });
    addGroupNotification(context, transaction, {
      group,
      recipientId: input.memberId,
      type: 'group_join_approved',
    });
  });
}

export function declineMember(context, input) {
  return changeMembership(context, input, 'requested', (transaction, group) => {
    writeMembership(context, transaction, { group, userId: input.memberId, state: null });
  });
}

export function removeMember(context, input) {
  return changeMembership(context, input, 'member', (transaction, group) => {
    writeMembership(context, transaction, { group, userId: input.memberId, state: 'removed' });
    addGroupNotification(context, transaction, {
      group,
      recipientId: input.memberId,
      type: 'group_member_removed',
    });
  });
}

export function liftRemoval(context, input) {
  return changeMembership(context, input, 'removed', (transaction, group) => {
    writeMembership(context, transaction, { group, userId: input.memberId, state: null });
  });
}

export function handOverGroup(context, input) {
  return changeMembership(context, input, 'member', (transaction, group) => {
    transaction.update(getMembershipsRef(context.db, group.id).doc(context.userId), { role: 'member' });
    assignHost(context, transaction, { group, hostId: input.memberId });
  });
}

export async function updateGroup({ db, userId }, { groupId, name, description }) {
  const groupRef = getGroupRef(db, groupId);
  const group = await getRequiredDocument(db, groupRef);
  assertOwner(userId, group.hostId);
  await groupRef.update({ name, description });
}
