import { MINUTE_MS, SECOND_MS } from '@rambla/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { convertToPermissionStatus } from './permissions.js';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** A new fix can take seconds indoors, so a recent and precise one is used first. */
async function requestFix() {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: 50 })) ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
  );
}

export const deviceLocation = {
  getPermissionStatus: async () => convertToPermissionStatus(await Location.getForegroundPermissionsAsync()),

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  openSettings,

  /** Resolves to `{ lat, lng, accuracyMeters }`, or to null if location services are off or find no fix in time. */
  async getPosition() {
    try {
      const { coords } = await withTimeout(requestFix, POSITION_TIMEOUT_MS);
      return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
    } catch {
      return null;
    }
  },
};
