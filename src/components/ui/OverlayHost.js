import { PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { ChoiceDialog, ConfirmationDialog } from './Dialogs.js';
import { Toast } from './Toast.js';
import { useOverlayStore } from '../../store/overlayStore.js';

/** Draws sheets, the current dialog and the current toast above `children`. */
export function OverlayHost({ children }) {
  const { dialog, toast, modalSheetIds } = useOverlayStore();

  return (
    <>
      <PortalProvider>
        {/* TalkBack ignores the sheet's accessibilityViewIsModal. */}
        <View
          importantForAccessibility={modalSheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
        {dialog?.kind === 'confirmation' && <ConfirmationDialog key={dialog.props.title} {...dialog.props} />}
        {dialog?.kind === 'choice' && <ChoiceDialog key={dialog.props.title} {...dialog.props} />}
      </PortalProvider>
      {toast && <Toast toast={toast} />}
    </>
  );
}
