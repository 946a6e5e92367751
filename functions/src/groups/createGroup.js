import { DomainError, MAX_GROUP_DEPTH } from '@rambla/domain';
import { assignHost, loadMembership, writeMembership } from './memberships.js';
import { getGroupRef } from './references.js';
import { buildGroupConversation } from '../chat/buildConversation.js';
import { getConversationRef } from '../chat/references.js';
import { getRequiredDocuments } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

const ROOT = { depth: 0, treePath: '' };

export async function createGroup(context, { groupId, placeId, parentId, name, description, privacy }) {
  const { db, userId, now } = context;
  const groupRef = getGroupRef(db, groupId);

  await db.runTransaction(async (transaction) => {
    const [, existingGroup] = await getRequiredDocuments(transaction, [getPlaceRef(db, placeId)], [groupRef]);
    if (existingGroup) {
      return;
    }
    const parent = parentId ? await loadParent(context, transaction, { placeId, parentId }) : ROOT;
    // Ordering by this path lists each group after its parent, and siblings by age.
    const treePath = `${parent.treePath}/${now.getTime()}-${groupRef.id}`;
    const fields = {
      placeId,
      parentId,
      name,
      description,
      privacy,
      depth: parent.depth + 1,
      treePath,
      memberCount: null,
      createdAt: now,
    };
    const group = { ...fields, id: groupRef.id, memberIds: [], messageCount: 0 };

    transaction.create(groupRef, fields);
    transaction.create(getConversationRef(db, group.id), buildGroupConversation(now));
    writeMembership(context, transaction, { group, userId, state: 'member' });
    assignHost(context, transaction, { group, hostId: userId });
  });
  return { groupId };
}

async function loadParent({ db, userId }, transaction, { placeId, parentId }) {
  const { group: parent, membership } = await loadMembership(db, transaction, { groupId: parentId, userId });
  if (parent.placeId !== placeId || membership?.state !== 'member') {
    throw new DomainError('forbidden');
  }
  if (parent.depth >= MAX_GROUP_DEPTH) {
    throw new DomainError('group_too_deep', { maxDepth: MAX_GROUP_DEPTH });
  }
  return parent;
}
