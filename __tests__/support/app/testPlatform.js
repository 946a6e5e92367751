import { randomUUID } from 'node:crypto';
import { Pressable, TextInput, View } from 'react-native';
import { createEmulatorBackend } from '../../../dev/platform/emulatorBackend.js';
import { serviceStandIns } from '../../../dev/platform/serviceStandIns.js';
import { LOOPBACK_HOST } from '../../../dev/settings.js';
import { externalApps } from '../../../src/platform/externalApps.js';
import { createGeo } from '../../../src/platform/geo.js';
import { createAuthPersistence } from '../../../src/services/authPersistence.js';

// Auth stores its user under the app's name, so a restart must reuse it.
const APP_NAME = randomUUID();

const grantedPermission = { getPermissionStatus: async () => 'granted' };

function MapView({ children, ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {children}
    </View>
  );
}

function MapMarker({ label, onPress }) {
  return <Pressable role="button" aria-label={label} onPress={onPress} />;
}

/** Creates a location adapter that reports `position`, or a denied permission if that is null. */
export function createLocationFake(position) {
  return {
    getPermissionStatus: async () => (position ? 'granted' : 'denied'),
    getPosition: async () => ({ lat: position.lat, lng: position.lng, accuracyMeters: 10 }),
    openSettings: jest.fn(),
  };
}

/** Creates a platform with the real Firebase SDK on the emulators, and fakes for the device. */
export function createTestPlatform() {
  const backend = createEmulatorBackend({
    host: LOOPBACK_HOST,
    persistence: createAuthPersistence(),
    appName: APP_NAME,
  });

  return {
    backend,
    MapView,
    MapMarker,
    MapCircle: View,
    geo: createGeo(backend, async () => []),
    location: createLocationFake(null),
    externalApps,
    enterDisplayMode: jest.fn(),
    applyNativeTheme: jest.fn(),
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    QrScanner: (scannerProps) => <View testID="qrScanner" {...scannerProps} />,
    cameraPermission: grantedPermission,
    reminders: {
      ...grantedPermission,
      replaceAll: jest.fn(),
      clearAll: jest.fn(),
      subscribeToTaps: jest.fn(),
    },
    ...serviceStandIns,
  };
}
