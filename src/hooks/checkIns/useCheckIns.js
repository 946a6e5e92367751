import { isPresenceActive } from '@rambla/domain';
import {
  createCheckIn,
  endCheckIn,
  removeVisits,
  watchCheckInHistory,
} from '../../services/checkIns.service.js';
import { useAccount, useUserId } from '../auth/useSession.js';
import { useLiveList } from '../useLiveQuery.js';
import { useNowAtDeadlines } from '../useNow.js';
import { useServiceMutation } from '../useServiceMutation.js';

const PEOPLE_QUERY_NAMES = ['presentCount', 'latestPresences', 'visitorCount'];

/** Returns the user's last check-in while it keeps them present, else null. */
export function useActiveCheckIn() {
  const { lastCheckIn } = useAccount();
  const now = useNowAtDeadlines([lastCheckIn?.expiresAt]);
  return isPresenceActive(lastCheckIn, now) ? lastCheckIn : null;
}

export function useCheckInHistory() {
  return useLiveList('checkInHistory', watchCheckInHistory, { userId: useUserId() });
}

export function useCreateCheckIn() {
  return useServiceMutation(createCheckIn, {
    invalidates: PEOPLE_QUERY_NAMES,
    hasInlineError: true,
    successMessage: 'You are checked in.',
  });
}

export function useEndCheckIn() {
  return useServiceMutation(endCheckIn, {
    invalidates: PEOPLE_QUERY_NAMES,
    successMessage: 'You are checked out.',
  });
}

export function useRemoveVisits() {
  return useServiceMutation(removeVisits, {
    invalidates: PEOPLE_QUERY_NAMES,
    successMessage: 'Your visits were removed.',
  });
}
