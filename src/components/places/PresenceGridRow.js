import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUser } from '../../hooks/account/useProfile.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { getFirstName } from '../../utils/formatText.js';
import { VirtualBadge } from '../checkIns/VirtualBadge.js';
import { Avatar } from '../ui/Avatar.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export const GRID_COLUMN_COUNT = 4;

/** One row of the grid of people who are at a place. */
export function PresenceGridRow({ presences }) {
  const styles = useStyles(createStyles);

  return (
    <Row align="flex-start" style={styles.row}>
      {presences.map((presence) => (
        <PresenceCell key={presence.id} presence={presence} />
      ))}
    </Row>
  );
}

function PresenceCell({ presence: { userId, virtual } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: user } = useUser(userId);
  const isOwnUser = userId === useUserId();
  const displayName = isOwnUser ? 'You' : (user?.displayName ?? '…');

  return (
    <Touchable
      label={`${displayName}, ${virtual ? 'here virtually' : 'here'}`}
      onPress={() => navigation.navigate('UserProfile', { userId })}
      style={styles.cell}
    >
      <View style={[styles.ring, isOwnUser && styles.ownRing]}>
        <Avatar user={user} size="avatarMedium" />
      </View>
      <View style={styles.badgeAnchor}>{virtual && <VirtualBadge style={styles.badge} />}</View>
      <Text variant="captionStrong" numberOfLines={1}>
        {getFirstName(displayName)}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  cell: { width: `${100 / GRID_COLUMN_COUNT}%`, alignItems: 'center', gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: sizes.stroke,
    borderColor: colors.background,
  },
  ownRing: { borderColor: colors.accent },
  badgeAnchor: { alignSelf: 'stretch', alignItems: 'center' },
  badge: { position: 'absolute', bottom: 0 },
});
