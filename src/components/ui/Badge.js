import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

const MAX_SHOWN_COUNT = 99;

/** A status label in a theme `tone`. It is opaque, so that it can overlap a photo. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles(createStyles);
  const { textColor, fill, border } = useTheme().tones[tone];

  return (
    <View style={[styles.backing, style]}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
        {icon && <Icon name={icon} size="iconTiny" color={textColor} />}
        <Text
          variant="label"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
      </Row>
    </View>
  );
}

/** A number in a disc. It renders nothing for a `count` of 0 or undefined. */
export function CountBadge({ count, isNeutral, style }) {
  const styles = useStyles(createStyles);

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, isNeutral && styles.neutralCount, style]}>
      <Text
        variant="footnoteStrong"
        color={isNeutral ? 'background' : 'onAccent'}
        isTabular
        allowFontScaling={false}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  backing: { borderRadius: radii.badge, backgroundColor: colors.background },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    borderWidth: sizes.hairline,
  },
  count: {
    minWidth: sizes.countBadge,
    height: sizes.countBadge,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  neutralCount: { backgroundColor: colors.textPrimary },
});
