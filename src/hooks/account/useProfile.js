import { MINUTE_MS } from '@rambla/domain';
import { createProfile, getUser, updateProfile } from '../../services/account.service.js';
import { useOwnProfile } from '../auth/useSession.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const USER_STALE_TIME_MS = 10 * MINUTE_MS;

/** The one cached lookup that gives a name and photo to every record that stores a user id. */
export function useUser(userId) {
  const ownProfile = useOwnProfile();
  const isOwnUser = userId === ownProfile.id;
  const { data, error, refetch } = useServiceQuery(
    'user',
    getUser,
    { userId },
    { enabled: Boolean(userId) && !isOwnUser, staleTime: USER_STALE_TIME_MS },
  );
  return { data: isOwnUser ? ownProfile : data, error, refetch };
}

export function useCreateProfile() {
  return useServiceMutation(createProfile, { hasInlineError: true });
}

export function useUpdateProfile() {
  return useServiceMutation(updateProfile, { hasInlineError: true, successMessage: 'Profile saved.' });
}
