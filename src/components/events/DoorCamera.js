import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { usePermission } from '../../hooks/usePermission.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { EmptyView } from '../ui/EmptyView.js';
import { IconButton } from '../ui/IconButton.js';

/** The viewfinder. While a result shows (`isCompact`), it shrinks to a strip and keeps scanning. */
export function DoorCamera({ isCompact, onCode, onTypeCode }) {
  const styles = useStyles(createStyles);
  const { QrScanner, cameraPermission } = usePlatform();
  const { status: permissionStatus, requestPermission } = usePermission('cameraPermission');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permissionStatus === 'undetermined') {
    return (
      <EmptyView
        icon="scan-outline"
        title="Scan tickets"
        message="Rambla uses the camera only to read QR codes."
        action={{ label: 'Continue', onPress: requestPermission }}
      />
    );
  }
  if (permissionStatus === 'denied') {
    return (
      <EmptyView
        icon="videocam-off-outline"
        tone="warning"
        title="The camera is off"
        message="Allow it in your phone’s settings, or type each ticket’s code."
        action={{ label: 'Type a code', onPress: onTypeCode }}
        secondaryAction={{ label: 'Open settings', onPress: cameraPermission.openSettings }}
      />
    );
  }
  return (
    <View style={[styles.viewfinder, isCompact ? styles.compact : styles.expanded]}>
      {permissionStatus === 'granted' && isFocused && <QrScanner isTorchOn={isTorchOn} onCode={onCode} />}
      {!isCompact && (
        <View style={styles.aimingArea}>
          <View style={styles.aimingFrame} />
        </View>
      )}
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          variant="onMedia"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  viewfinder: {
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  compact: { height: sizes.avatarLarge },
  expanded: { flex: 1, marginBottom: spacing.md },
  aimingArea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  aimingFrame: {
    width: '70%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: sizes.stroke,
    borderColor: colors.onMedia,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.gutter },
});
