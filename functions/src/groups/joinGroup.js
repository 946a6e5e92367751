import { DomainError } from '@rambla/domain';
import { addGroupNotification, assignHost, loadMembership, writeMembership } from './memberships.js';

/** Joins a public group, or asks the host of a private one. Whoever joins a group without a host becomes it. */
export async function joinGroup(context, { groupId }) {
  const { db, userId } = context;

  await db.runTransaction(async (transaction) => {
    const { group, membership } = await loadMembership(db, transaction, { groupId, userId });
    if (membership?.state === 'removed') {
      throw new DomainError('removed_from_group');
    }
    if (membership) {
      return;
    }
    // A host without members: the last member has left, and leaveGroup is still deleting the history.
    if (group.hostId && group.memberIds.length === 0) {
      throw new DomainError('not_found');
    }

    const needsApproval = group.privacy === 'private' && group.hostId !== null;
    writeMembership(context, transaction, { group, userId, state: needsApproval ? 'requested' : 'member' });
    if (needsApproval) {
      addGroupNotification(context, transaction, {
        group,
        recipientId: group.hostId,
        type: 'group_join_requested',
      });
    }
    if (!group.hostId) {
      assignHost(context, transaction, { group, hostId: userId });
    }
  });
}
