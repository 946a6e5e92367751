import { View } from 'react-native';
import { QuotedMessage } from './QuotedMessage.js';
import { useMessageMenu } from '../../hooks/chat/useMessageMenu.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { describeMessage } from '../../utils/describeMessage.js';
import { PhotoGrid } from '../photos/PhotoGrid.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const PHOTO_WIDTH = 216;

/** The photo, quote and text of `message`, under a `header` element. Pressing it opens its menu. */
export function MessageBubble({ message, quotedMessage, header, isOwn, isHost }) {
  const { body, photoUrl, replyToId, isDeleted, hasFailed } = message;
  const styles = useStyles(createStyles);
  const showMessageMenu = useMessageMenu(message, isHost);
  const isFilled = isOwn && !isDeleted && !hasFailed;
  const plainColor = isDeleted ? 'textTertiary' : 'textPrimary';

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.content}>
      {photoUrl && (
        <View style={styles.photo}>
          <PhotoGrid photoUrls={[photoUrl]} onLongPress={showMessageMenu} />
        </View>
      )}
      {Boolean(body || isDeleted || replyToId || header) && (
        <Touchable
          onPress={showMessageMenu}
          onLongPress={showMessageMenu}
          style={[
            styles.bubble,
            isOwn ? styles.own : styles.other,
            isFilled && styles.filled,
            hasFailed && styles.failed,
          ]}
        >
          {header}
          {replyToId && <QuotedMessage messageId={replyToId} loadedMessage={quotedMessage} />}
          <Text color={isFilled ? 'onAccent' : plainColor}>{describeMessage(message)}</Text>
        </Touchable>
      )}
    </Column>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }) => ({
  content: { maxWidth: '80%' },
  photo: { width: PHOTO_WIDTH },
  bubble: {
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: { borderBottomRightRadius: radii.badge },
  other: { borderBottomLeftRadius: radii.badge },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  failed: { borderColor: tones.danger.border, backgroundColor: tones.danger.fill },
});
