import { SECOND_MS } from '@rambla/domain';
import { useQuery } from '@tanstack/react-query';
import { requestPermissionWithReason } from '../../utils/requestPermissionWithReason.js';
import { usePlatform } from '../usePlatform.js';

const POSITION_STALE_TIME_MS = 30 * SECOND_MS;

const PERMISSION_REASON = {
  title: 'Use your location?',
  message:
    'Rambla uses it to show the places around you and to confirm that you are at one. It is never stored.',
};

/**
 * Returns the phone's `position`, null if it is not allowed or not available, and `permissionStatus`.
 * Only `requestPosition` asks for the permission; it resolves to a new position or null.
 */
export function usePosition() {
  const { location } = usePlatform();

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    async queryFn() {
      const permissionStatus = await location.getPermissionStatus();
      return {
        permissionStatus,
        position: permissionStatus === 'granted' ? await location.getPosition() : null,
      };
    },
    staleTime: POSITION_STALE_TIME_MS,
    networkMode: 'always',
  });

  async function requestPosition() {
    await requestPermissionWithReason(location, PERMISSION_REASON);
    const result = await refetch();
    return result.data?.position ?? null;
  }

  return {
    position: data?.position ?? null,
    permissionStatus: data?.permissionStatus,
    isLocating: isFetching,
    requestPosition,
  };
}
