import * as Location from 'expo-location';
import { deviceLocation } from '../../src/platform/location.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await deviceLocation.getPermissionStatus()).toBe(expected);
});

test('a fix gives the position with its accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, accuracy: 30 } });

  expect(await deviceLocation.getPosition()).toEqual({ lat: 1, lng: 2, accuracyMeters: 30 });
});

test('a recent fix is used without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 3, longitude: 4, accuracy: 20 },
  });

  expect(await deviceLocation.getPosition()).toEqual({ lat: 3, lng: 4, accuracyMeters: 20 });
});

test('there is no position while location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getPosition()).toBeNull();
});

test('there is no position after 10 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const request = deviceLocation.getPosition();
  jest.advanceTimersByTime(10_000);

  expect(await request).toBeNull();
});
