import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';
import { UserAvatarStack } from '../account/UserAvatar.js';
import { Row } from '../ui/Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../ui/Text.js';

/** "24 here" after a dot. It renders nothing for a `count` of 0 or undefined. */
export function PresentCount({ count, suffix = 'here' }) {
  const styles = useStyles(createStyles);

  if (!count) {
    return null;
  }
  return (
    <Row gap="xs">
      <View style={styles.dot} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {count} {suffix}
      </Text>
    </Row>
  );
}

/** Some avatars of `presences` and "24 here now". The text is empty while `count` is undefined. */
export function PresenceSummary({ presences = [], count }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="sm" style={styles.summary}>
      <UserAvatarStack userIds={presences.map(({ userId }) => userId)} />
      {count === 0 && <Text color="textSecondary">Nobody here now</Text>}
      {count > 0 && <Text variant="button">{count} here now</Text>}
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full, backgroundColor: colors.successText },
  summary: { flexShrink: 1, minHeight: sizes.avatarSmall },
});
