import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** An option that can be selected. `role` is checkbox or radio. */
export function Chip({ label, icon, role, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'textSecondary';

  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress}>
      <Row gap="sm" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="iconSmall" color={color} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Wraps chips. The rows need no gap, since a chip's target is taller than its drawing. */
export function ChipGroup({ children, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <Row isWrapping style={styles.group} {...viewProps}>
      {children}
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  group: { columnGap: spacing.sm },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
