import { useNavigation } from '@react-navigation/native';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Avatar } from '../ui/Avatar.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** The box above a timeline. It opens the composer for a present user; for anyone else it is locked and leads to the check-in. */
export function PostPrompt({ place, onCheckIn }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const isOffline = useIsOffline();
  const isPresent = useActiveCheckIn()?.placeId === place.id;
  const canPost = isPresent && !isOffline;
  const onlinePrompt = isPresent ? 'Post to everyone here' : 'Check in to post';
  const prompt = isOffline ? 'Posting needs a connection' : onlinePrompt;

  return (
    <Row gap="md" style={styles.row}>
      <Avatar user={profile} />
      <Touchable
        label={prompt}
        isDisabled={isOffline}
        onPress={isPresent ? () => navigation.navigate('CreatePost', { place }) : onCheckIn}
        style={[styles.box, !canPost && styles.lockedBox]}
      >
        <Row gap="sm" justify="space-between">
          <Text color="textTertiary">{prompt}</Text>
          <Icon name={canPost ? 'image-outline' : 'lock-closed-outline'} color="textSecondary" />
        </Row>
      </Touchable>
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  row: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  box: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lockedBox: { borderStyle: 'dashed', backgroundColor: colors.background },
});
