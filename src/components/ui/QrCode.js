import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QR_COLORS } from '../../theme/colors.js';

// Scanners need a margin of about four modules.
const QUIET_ZONE_FRACTION = 0.14;

/** Black on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, size, label }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_FRACTION}
        color={QR_COLORS.foreground}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}
