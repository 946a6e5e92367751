import { requestChoice } from '../../../src/store/overlayStore.js';

const STORAGE_KEY = 'rambla.dev.locationPermission';
// At the door of the seeded Café Lua.
const POSITION = { lat: -34.9069, lng: -56.2027, accuracyMeters: 20 };

async function choosePermissionStatus() {
  const choice = await requestChoice({
    title: 'Location permission in this preview',
    options: [
      {
        icon: 'navigate-outline',
        label: 'Allow',
        caption: 'You stand at Café Lua, Montevideo',
        status: 'granted',
      },
      { icon: 'close-circle-outline', label: 'Deny', status: 'denied' },
    ],
  });
  if (choice) {
    localStorage.setItem(STORAGE_KEY, choice.status);
  }
}

export const browserLocation = {
  getPermissionStatus: async () => localStorage.getItem(STORAGE_KEY) ?? 'undetermined',
  requestPermission: choosePermissionStatus,
  openSettings: choosePermissionStatus,
  getPosition: async () => POSITION,
};
