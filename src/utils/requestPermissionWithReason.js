import { requestConfirmation } from '../store/overlayStore.js';

/**
 * If the system would still ask for the permission of `adapter`, explains `{ title, message }` first and then asks.
 * App Review requires that the explanation always leads to the system's dialog.
 */
export async function requestPermissionWithReason(adapter, reason) {
  if ((await adapter.getPermissionStatus()) === 'undetermined') {
    await requestConfirmation({ ...reason, confirmLabel: 'Continue', cancelLabel: null });
    await adapter.requestPermission();
  }
}
