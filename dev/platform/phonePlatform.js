import Constants from 'expo-constants';
import { createEmulatorBackend } from './emulatorBackend.js';
import { serviceStandIns } from './serviceStandIns.js';
import { createDeviceAdapters } from '../../src/platform/deviceAdapters.js';
import { createAuthPersistence } from '../../src/services/authPersistence.js';

export function createDevPlatform() {
  // The emulators run on the machine that serves the bundle.
  const [host] = Constants.expoConfig.hostUri.split(':');
  const backend = createEmulatorBackend({ host, persistence: createAuthPersistence() });
  return { backend, ...createDeviceAdapters(backend), ...serviceStandIns };
}
