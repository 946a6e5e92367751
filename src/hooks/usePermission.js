import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../usePlatform.js';

/** The status is read again on return from the background, where the user may have changed it. */
export function useCameraPermission() {
  const { cameraPermission } = usePlatform();
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: cameraPermission.getPermissionStatus,
    staleTime: 0,
    networkMode: 'always',
  });

  async function requestPermission() {
    await cameraPermission.requestPermission();
    await refetch();
  }
  return { permissionStatus, requestPermission };
}
