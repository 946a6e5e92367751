import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatLink } from '../../utils/links.js';
import { Heading } from '../ui/Heading.js';
import { QrCode } from '../ui/QrCode.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const QR_SIZE = 112;

/** A QR code of the link to a place. */
export function CheckInInvitation({ placeId }) {
  const { radii } = useTheme();

  return (
    <Row gap="lg">
      <View style={{ overflow: 'hidden', borderRadius: radii.thumbnail }}>
        <QrCode value={formatLink('places', placeId)} size={QR_SIZE} label="Check-in QR code" />
      </View>
      <Column gap="xs">
        <Heading variant="heading" text={'Scan to\ncheck in'} accentWord="check in" />
        <Text variant="input" color="textSecondary">
          with your camera
        </Text>
      </Column>
    </Row>
  );
}
