import { noop } from 'es-toolkit/function/noop';
import { browserLocalPersistence } from 'firebase/auth';
import { createPreviewPermission } from './browser/createPreviewPermission.js';
import { DateTimeInput } from './browser/DateTimeInput.js';
import { imagePicker } from './browser/imagePicker.js';
import { MapCircle, MapMarker, MapView } from './browser/LeafletMap.js';
import { browserLocation } from './browser/location.js';
import { QrScanner } from './browser/QrScanner.js';
import { loadTileLayers } from './browser/tiles.js';
import { createEmulatorBackend } from './emulatorBackend.js';
import { serviceStandIns } from './serviceStandIns.js';
import { createGeo } from '../../src/platform/geo.js';
import { showToast } from '../../src/store/overlayStore.js';
import './browser/preview.css';

export function createDevPlatform() {
  const backend = createEmulatorBackend({
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });

  return {
    backend,
    MapView,
    MapMarker,
    MapCircle,
    geo: createGeo(backend, loadTileLayers),
    imagePicker,
    location: browserLocation,
    DateTimeInput,
    QrScanner,
    cameraPermission: createPreviewPermission('Camera'),
    reminders: {
      ...createPreviewPermission('Notification'),
      replaceAll: async (reminders) => console.debug('Reminders', reminders),
      clearAll: noop,
      subscribeToTaps: noop,
    },
    enterDisplayMode: noop,
    applyNativeTheme: noop,
    externalApps: {
      openUrl: (url) => showToast(`A phone would open ${url}`, 'neutral'),
      shareText: (text) => showToast(`A phone would share: ${text}`, 'neutral'),
      callNumber: (phoneNumber) => showToast(`A phone would call ${phoneNumber}.`, 'neutral'),
      openMaps: ({ lat, lng }) => showToast(`A phone would open its maps app at ${lat}, ${lng}.`, 'neutral'),
    },
    ...serviceStandIns,
  };
}
