import { useNavigation } from '@react-navigation/native';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useProviderRequests } from '../../hooks/bookings/useBookings.js';
import { useSellerOrders } from '../../hooks/market/useOrders.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { CountBadge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

// A tool without `roles` is offered to everyone.
const TOOLS = [
  {
    roles: ['seller'],
    icon: 'receipt-outline',
    title: 'Seller orders',
    caption: 'Today’s queue',
    routeName: 'SellerOrders',
  },
  {
    roles: ['provider'],
    icon: 'calendar-outline',
    title: 'Calendars',
    caption: 'Agenda, requests',
    routeName: 'OwnCalendars',
  },
  {
    roles: ['organiser', 'door_staff'],
    icon: 'ticket-outline',
    title: 'Events',
    caption: 'Tickets and door',
    routeName: 'OwnEvents',
  },
  { icon: 'bicycle-outline', title: 'Courier jobs', caption: 'Deliver and earn', routeName: 'CourierJobs' },
  {
    icon: 'tv-outline',
    title: 'Venue displays',
    caption: 'Ads and prizes',
    routeName: 'OperatedPlaces',
  },
  {
    roles: ['admin'],
    icon: 'gift-outline',
    title: 'Sweepstakes',
    caption: 'Global draws',
    routeName: 'GlobalSweepstakes',
  },
  {
    roles: ['admin'],
    icon: 'file-tray-outline',
    title: 'Applications',
    caption: 'Couriers, operators',
    routeName: 'Applications',
  },
  {
    roles: ['admin'],
    icon: 'flag-outline',
    title: 'Reports',
    caption: 'Review and remove',
    routeName: 'Reports',
  },
  {
    roles: ['admin'],
    icon: 'ban-outline',
    title: 'Suspended',
    caption: 'Reinstate accounts',
    routeName: 'SuspendedUsers',
  },
];

export function WorkTools() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { roles } = useOwnProfile();
  const tools = TOOLS.filter((tool) => !tool.roles || tool.roles.some((role) => roles.includes(role)));
  const waitingCounts = {
    SellerOrders: useSellerOrders('new', { isEnabled: roles.includes('seller') }).data?.length,
    OwnCalendars: useProviderRequests({ isEnabled: roles.includes('provider') }).data?.length,
  };

  return (
    <>
      <SectionHeader title="Work tools" />
      <Row gap="md" align="stretch" paddingTop="sm" hasGutter isWrapping>
        {tools.map(({ icon, title, caption, routeName }) => (
          <Touchable key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.tool}>
            <Card style={styles.card}>
              <Row justify="space-between">
                <Icon name={icon} color="accentText" />
                <CountBadge count={waitingCounts[routeName]} />
              </Row>
              <Column gap="xxs">
                <Text variant="subtitle">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {caption}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const createStyles = () => ({
  tool: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
});
