import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

const LABEL_COLORS = {
  accent: 'onAccent',
  neutral: 'background',
  outline: 'textPrimary',
  floating: 'textPrimary',
  danger: 'dangerText',
  disabled: 'textTertiary',
};

/** `variant` is accent, neutral, outline, floating or danger. A button that `needsConnection` is disabled offline. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'accent',
  isSmall,
  isFlexible,
  isBusy,
  isDisabled,
  needsConnection,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isUnavailable = (useIsOffline() && needsConnection) || isDisabled;
  const appearance = isUnavailable ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={Boolean(isUnavailable || isBusy)}
      onPress={() => onPress()}
      style={[styles.button, isSmall && styles.small, isFlexible && styles.flexible, styles[appearance]]}
      pressedStyle={styles.pressed}
    >
      <Row gap="sm" justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size="iconSmall" color={labelColor} />}
        <Text
          variant="button"
          color={labelColor}
          align="center"
          {...(isSmall && { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT })}
        >
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const createStyles = ({ colors, floatingShadow, tones, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flexible: { flex: 1 },
  accent: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.textPrimary },
  outline: { borderWidth: sizes.hairline, borderColor: colors.border },
  danger: {
    borderWidth: sizes.hairline,
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.fill,
  },
  floating: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  disabled: { backgroundColor: colors.mutedFill },
  pressed: { opacity: 0.9, transform: [{ scale: 0.98 }] },
  hidden: { opacity: 0 },
});
