import { useEffect, useState } from 'react';
import { moveCamera, useHomeMapStore } from '../../store/homeMapStore.js';
import { createCameraAt, DEFAULT_CAMERA } from '../../utils/mapCamera.js';
import { useAccount } from '../auth/useSession.js';

/** Returns where the home map should point. It starts at the last check-in, or else at the phone's `position`. */
export function useHomeCamera(position) {
  const { lastCheckIn } = useAccount();
  const requestedCamera = useHomeMapStore((state) => state.camera);
  const [checkInCamera] = useState(() => lastCheckIn && createCameraAt(lastCheckIn));
  const camera = requestedCamera ?? checkInCamera;

  useEffect(() => {
    if (!camera && position) {
      moveCamera(createCameraAt(position));
    }
  }, [camera, position]);

  return camera ?? DEFAULT_CAMERA;
}
