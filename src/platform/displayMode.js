import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Locks the screen to landscape and keeps it on. Returns the function that undoes both. */
export function enterDisplayMode() {
  activateKeepAwakeAsync();
  lockAsync(OrientationLock.LANDSCAPE);

  return () => {
    deactivateKeepAwake();
    lockAsync(OrientationLock.PORTRAIT_UP);
  };
}
