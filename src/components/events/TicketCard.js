import { formatInTimeZone } from '@rambla/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { TicketBadge } from './TicketBadge.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { FEATURE_GRADIENT, QR_COLORS } from '../../theme/colors.js';
import { FixedTheme, useStyles } from '../../theme/ThemeProvider.js';
import { joinDetails, splitAddress } from '../../utils/formatText.js';
import { DATE_FORMAT, formatPlaceTime, TIME_FORMAT } from '../../utils/formatTime.js';
import { Divider } from '../ui/Divider.js';
import { QrCode } from '../ui/QrCode.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const QR_SIZE = 236;

export function TicketCard({ ticket }) {
  const styles = useStyles(createStyles);
  const holderName = useOwnProfile().displayName;
  const { title, placeName, address, startsAt, timeZone } = ticket.event;

  return (
    <View style={styles.card}>
      <LinearGradient colors={FEATURE_GRADIENT}>
        <Column gap="xs" style={styles.header}>
          <Text role="heading" variant="heading" color="onMedia">
            {title}
          </Text>
          <Text variant="caption" color="onMedia">
            {joinDetails(placeName, splitAddress(address).title)}
          </Text>
        </Column>
      </LinearGradient>
      <FixedTheme themeName="light">
        <Column gap="xs" style={styles.body}>
          <Row gap="md" align="flex-start" justify="space-between" isWrapping>
            <TicketFact label="Date" value={formatInTimeZone(startsAt, timeZone, DATE_FORMAT)} />
            <TicketFact label="Starts" value={formatPlaceTime(startsAt, timeZone, TIME_FORMAT)} />
            <TicketFact label="Ticket" value={ticket.ticketTypeName} />
          </Row>
          <Row gap="sm" style={styles.dividerRow}>
            <View style={styles.notch} />
            <Column isFlexible>
              <Divider />
            </Column>
            <View style={styles.notch} />
          </Row>
          <Column gap="sm" align="center">
            <View style={ticket.status !== 'valid' && styles.invalidCode}>
              <QrCode value={ticket.code} size={QR_SIZE} label="Ticket QR code" />
            </View>
            <Text variant="code" selectable>
              {ticket.code.match(/.{4}/g).join(' ')}
            </Text>
            <Row gap="sm" justify="center" isWrapping>
              <Text color="textSecondary" align="center">
                {holderName}
              </Text>
              <TicketBadge ticket={ticket} />
            </Row>
          </Column>
        </Column>
      </FixedTheme>
    </View>
  );
}

function TicketFact({ label, value }) {
  return (
    <Column gap="xxs">
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <Text variant="subtitle">{value}</Text>
    </Column>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  header: { padding: spacing.gutter, paddingTop: sizes.header },
  body: { padding: spacing.gutter, backgroundColor: QR_COLORS.background },
  // Half of each notch lies outside the card, which cuts it off.
  dividerRow: { marginHorizontal: -1.5 * spacing.gutter },
  notch: {
    width: spacing.gutter,
    height: spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  invalidCode: { opacity: 0.25 },
});
