import {
  createGroup,
  joinGroup,
  leaveGroup,
  updateGroup,
  watchGroup,
  watchGroupTree,
  watchMembership,
  watchMemberships,
  watchOwnMemberships,
} from '../../services/groups.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

const TREE_PAGE_SIZE = 40;

export function useGroup(groupId) {
  return useLiveQuery('group', watchGroup, { groupId }, { isEnabled: Boolean(groupId) });
}

export function useGroupTree(placeId) {
  return useLiveList('groupTree', watchGroupTree, { placeId }, { pageSize: TREE_PAGE_SIZE });
}

export function useOwnMemberships(placeId) {
  return useLiveQuery('ownMemberships', watchOwnMemberships, { placeId, userId: useUserId() });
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
