import { View } from 'react-native';
import { AdPanel } from './AdPanel.js';
import { CheckInInvitation } from './CheckInInvitation.js';
import { DisplayCanvas } from './DisplayCanvas.js';
import { GuestStrip } from './GuestStrip.js';
import { OrderPanel } from './OrderPanel.js';
import { useOrderProgress } from '../../hooks/displays/useDisplayDevice.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const PANEL_HEIGHT = 306;
const SIDEBAR_WIDTH = 314;

export function MainScene({ display }) {
  const styles = useStyles(createStyles);
  const orders = useOrderProgress(display.placeId);

  return (
    <DisplayCanvas display={display}>
      <Row gap="gutter" align="stretch" style={styles.panels}>
        <AdPanel display={display} />
        <View style={styles.orders}>
          <OrderPanel orders={orders} />
          {orders.length === 0 && (
            <Text variant="displayBody" color="textSecondary" align="center" style={styles.noOrders}>
              Order in the Market tab, and follow it here.
            </Text>
          )}
        </View>
      </Row>
      <Row gap="gutter" isFlexible>
        <GuestStrip placeId={display.placeId} />
        <View style={styles.invitation}>
          <CheckInInvitation placeId={display.placeId} />
        </View>
      </Row>
    </DisplayCanvas>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  panels: { height: PANEL_HEIGHT },
  orders: { flex: 1, padding: spacing.gutter, borderRadius: radii.sheet, backgroundColor: colors.surface },
  noOrders: { marginVertical: 'auto' },
  invitation: { width: SIDEBAR_WIDTH },
});
