import { REPORT_REASON_LABELS } from '@rambla/domain';
import {
  createReport,
  listPostsToReview,
  resolveReport,
  reviewPost,
  setSuspension,
  watchOpenReports,
  watchSuspendedUsers,
} from '../../services/moderation.service.js';
import { showMenu } from '../../store/overlayStore.js';
import { useLiveList } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

/** Returns the menu action that asks for a reason and reports the target. */
export function useReportAction(targetType, targetId) {
  const { mutate } = useServiceMutation(createReport, {
    successMessage: 'Thank you. A moderator will look at it.',
  });

  function askForReason() {
    const actions = Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => ({
      label,
      onPress: () => mutate({ targetType, targetId, reason }),
    }));
    showMenu({ title: 'What is the problem?', actions });
  }
  return { icon: 'flag-outline', label: `Report ${targetType}`, onPress: askForReason };
}

export function usePostsToReview(placeId) {
  return useServiceQuery('postsToReview', listPostsToReview, { placeId }, { staleTime: 0 });
}

export function useReviewPost() {
  return useServiceMutation(reviewPost, { invalidates: ['postsToReview'] });
}

export function useOpenReports() {
  return useLiveList('openReports', watchOpenReports, {});
}

export function useResolveReport() {
  return useServiceMutation(resolveReport, { invalidates: ['user'] });
}

export function useSuspendedUsers() {
  return useLiveList('suspendedUsers', watchSuspendedUsers, {});
}

export function useSetSuspension() {
  return useServiceMutation(setSuspension, { invalidates: ['user'] });
}
