import { applyNativeTheme } from './appearance.js';
import { DateTimeInput } from './DateTimeInput.js';
import { enterDisplayMode } from './displayMode.js';
import { externalApps } from './externalApps.js';
import { createGeo } from './geo.js';
import { imagePicker } from './imagePicker.js';
import { deviceLocation } from './location.js';
import { MapCircle, MapMarker, MapView } from './MapView.js';
import { cameraPermission, QrScanner } from './QrScanner.js';
import { reminders } from './reminders.js';
import { unpackTileLayers } from './tiles.js';

export function createDeviceAdapters(backend) {
  return {
    MapView,
    MapMarker,
    MapCircle,
    geo: createGeo(backend, unpackTileLayers),
    imagePicker,
    location: deviceLocation,
    externalApps,
    DateTimeInput,
    QrScanner,
    cameraPermission,
    reminders,
    enterDisplayMode,
    applyNativeTheme,
  };
}
