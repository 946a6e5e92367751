import { useQuery } from '@tanstack/react-query';
import { usePlatform } from './usePlatform.js';

/** The permission of the platform's `adapterName`, read again on return from the background, where it can change. */
export function usePermission(adapterName) {
  const adapter = usePlatform()[adapterName];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', adapterName],
    queryFn: adapter.getPermissionStatus,
    staleTime: 0,
    networkMode: 'always',
  });

  async function requestPermission() {
    await adapter.requestPermission();
    await refetch();
  }
  return { status, requestPermission };
}
