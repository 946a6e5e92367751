/** Converts an Expo permission response to 'granted', 'denied', or 'undetermined' while the system would still ask. */
export function convertToPermissionStatus({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
