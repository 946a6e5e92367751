import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

const ICON_COLORS = {
  outline: 'textPrimary',
  floating: 'textPrimary',
  plain: 'textSecondary',
  onMedia: 'onMedia',
  accent: 'onAccent',
};

/** A circular button. `floating` is for a map and `onMedia` for a photo. */
export function IconButton({ icon, label, variant = 'outline', badgeCount, isDisabled, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      label={badgeCount ? `${label}, ${badgeCount} new` : label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    borderRadius: radii.full,
  },
  outline: { borderWidth: sizes.hairline, borderColor: colors.border },
  floating: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  onMedia: { backgroundColor: colors.backdrop },
  accent: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
});
