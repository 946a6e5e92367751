import { hasBlockBetween } from '@rambla/domain';
import { useUser } from '../../hooks/account/useProfile.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useQuotedMessage } from '../../hooks/chat/useMessages.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { describeMessage } from '../../utils/describeMessage.js';
import { getFirstName } from '../../utils/formatText.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** The message that a reply answers. */
export function QuotedMessage({ messageId, loadedMessage }) {
  const styles = useStyles(createStyles);
  const message = useQuotedMessage(messageId, loadedMessage);
  const { data: sender } = useUser(message?.senderId);
  const isShown = !hasBlockBetween(useAccount(), sender?.id) && sender;

  return (
    <Column style={styles.quote}>
      <Text variant="captionStrong" numberOfLines={1}>
        {isShown ? getFirstName(sender.displayName) : 'Reply'}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {isShown ? describeMessage(message) : 'Earlier message'}
      </Text>
    </Column>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderLeftWidth: sizes.stroke,
    borderColor: colors.successText,
    backgroundColor: colors.background,
  },
});
