import { without } from 'es-toolkit/array/without';
import { create } from 'zustand';
import { registerUserStore } from './stores.js';

/** The toast and the dialog that OverlayHost shows above every screen, and the sheets that block the screen. */
export const useOverlayStore = registerUserStore(
  create(() => ({ toast: null, dialog: null, modalSheetIds: [] })),
);

/** Records that a modal sheet is open, and returns the function that records its closing. */
export function registerModalSheet() {
  const sheetId = Symbol('sheet');
  useOverlayStore.setState(({ modalSheetIds }) => ({ modalSheetIds: [...modalSheetIds, sheetId] }));
  return () =>
    useOverlayStore.setState(({ modalSheetIds }) => ({ modalSheetIds: without(modalSheetIds, sheetId) }));
}

export function showToast(message, tone = 'success') {
  useOverlayStore.setState({ toast: { message, tone } });
}

export function hideToast() {
  useOverlayStore.setState({ toast: null });
}

function openDialog(kind, props) {
  return new Promise((resolve) => {
    const onResult = (result) => {
      useOverlayStore.setState({ dialog: null });
      resolve(result);
    };
    useOverlayStore.setState({ dialog: { kind, props: { ...props, onResult } } });
  });
}

/** Asks `{ title, message, confirmLabel, cancelLabel?, isDestructive? }` and resolves to true if confirmed. */
export function requestConfirmation(question) {
  return openDialog('confirmation', question);
}

/** Offers `options`, each `{ icon, label, caption?, isDestructive? }`, and resolves to the chosen one or null. */
export function requestChoice({ title, options }) {
  return openDialog('choice', { title, options });
}

/** Offers `actions`, options with an `onPress`, and runs the chosen one. Falsy entries are skipped. */
export async function showMenu({ title, actions }) {
  const action = await requestChoice({ title, options: actions.filter(Boolean) });
  action?.onPress();
}
