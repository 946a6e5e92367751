import { SECOND_MS } from '@rambla/domain';
import { withTimeout } from 'es-toolkit/promise';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { convertToPermissionStatus } from './permissions.js';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

export const deviceLocation = {
  getPermissionStatus: async () => convertToPermissionStatus(await Location.getForegroundPermissionsAsync()),

  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  openSettings,

  /** Resolves to `{ lat, lng, accuracyMeters }`, or to null if location services are off or find no fix in time. */
  async getPosition() {
    try {
      const request = Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      });
      const { coords } = await withTimeout(() => request, POSITION_TIMEOUT_MS);
      return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
    } catch {
      return null;
    }
  },
};
