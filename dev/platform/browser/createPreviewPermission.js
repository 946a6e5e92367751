import { requestChoice } from '../../../src/store/overlayStore.js';

/** Stands in for the system's permission dialog. The answer is kept in localStorage, as `rambla.dev.permission.<name>`. */
export function createPreviewPermission(name, { initialStatus = 'granted', grantedCaption } = {}) {
  const storageKey = `rambla.dev.permission.${name}`;

  async function choosePermissionStatus() {
    const choice = await requestChoice({
      title: `${name} permission in this preview`,
      options: [
        { icon: 'checkmark-circle-outline', label: 'Allow', caption: grantedCaption, status: 'granted' },
        { icon: 'close-circle-outline', label: 'Deny', status: 'denied' },
      ],
    });
    if (choice) {
      localStorage.setItem(storageKey, choice.status);
    }
  }

  return {
    getPermissionStatus: async () => localStorage.getItem(storageKey) ?? initialStatus,
    requestPermission: choosePermissionStatus,
    openSettings: choosePermissionStatus,
  };
}
