import { requestConfirmation } from '../store/overlayStore.js';

/** If the system would still ask for the permission of `adapter`, explains `{ title, message }` first and then asks. */
export async function requestPermissionWithReason(adapter, reason) {
  const isUndetermined = (await adapter.getPermissionStatus()) === 'undetermined';
  if (
    isUndetermined &&
    (await requestConfirmation({ ...reason, confirmLabel: 'Continue', cancelLabel: 'Not now' }))
  ) {
    await adapter.requestPermission();
  }
}
