import {
  applyForRole,
  decideApplication,
  watchOwnApplication,
  watchPendingApplications,
} from '../../services/applications.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function useOwnApplication(placeId) {
  return useLiveQuery('ownApplication', watchOwnApplication, { userId: useUserId(), placeId });
}

export function usePendingApplications() {
  return useLiveList('pendingApplications', watchPendingApplications, {});
}

export function useApplyForRole() {
  return useServiceMutation(applyForRole, { hasInlineError: true, successMessage: 'Application sent.' });
}

export function useDecideApplication() {
  return useServiceMutation(decideApplication);
}
