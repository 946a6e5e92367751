import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import {
  createGroup,
  joinGroup,
  leaveGroup,
  updateGroup,
  watchGroup,
  watchGroupsById,
  watchGroupTree,
  watchMembership,
  watchMemberships,
  watchOwnMemberships,
} from '../../services/groups.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

const TREE_PAGE_SIZE = 40;
// The most values that Firestore accepts in an `in` filter.
const MAX_JOINED_GROUP_COUNT = 30;

export function useGroup(groupId) {
  return useLiveQuery('group', watchGroup, { groupId }, { isEnabled: Boolean(groupId) });
}

export function useGroupTree(placeId) {
  return useLiveList('groupTree', watchGroupTree, { placeId }, { pageSize: TREE_PAGE_SIZE });
}

export function useOwnMemberships(placeId) {
  return useLiveQuery('ownMemberships', watchOwnMemberships, { placeId, userId: useUserId() });
}

/** Returns the user's groups at `placeId`, in the order of the tree. `requiredGroupId` is among them, unless it is null. */
export function useJoinedGroups(placeId, requiredGroupId) {
  const { data: memberships = [] } = useOwnMemberships(placeId);
  const joinedIds = memberships.filter(({ state }) => state === 'member').map(({ groupId }) => groupId);
  const groupIds = uniq([requiredGroupId, ...joinedIds])
    .filter(Boolean)
    .slice(0, MAX_JOINED_GROUP_COUNT);
  const { data: groups = [] } = useLiveQuery(
    'groupsById',
    watchGroupsById,
    { groupIds },
    { isEnabled: groupIds.length > 0 },
  );
  return sortBy(groups, ['treePath']);
}

export function useOwnMembership(groupId) {
  return useLiveQuery('ownMembership', watchMembership, { groupId, userId: useUserId() });
}

/** The memberships of a group in `state`. Unless the rules allow it (`canRead`), the list is empty. */
export function useMemberships(groupId, state, canRead) {
  const query = useLiveList('memberships', watchMemberships, { groupId, state }, { isEnabled: canRead });
  return canRead ? query : { data: [] };
}

export function useCreateGroup() {
  return useServiceMutation(createGroup, { hasInlineError: true });
}

export function useUpdateGroup() {
  return useServiceMutation(updateGroup, { hasInlineError: true, successMessage: 'Group saved.' });
}

export function useJoinGroup() {
  return useServiceMutation(joinGroup);
}

export function useLeaveGroup() {
  return useServiceMutation(leaveGroup);
}
