import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** Changes `value` by one, from 0 to `max`. `label` names what is counted; `text` replaces the plain number. */
export function Stepper({ label, value, max, text = value, isDisabled, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`One less: ${label}`}
        variant="plain"
        isDisabled={isDisabled || value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="subtitle" aria-live="polite" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {text}
      </Text>
      <IconButton
        icon="add"
        label={`One more: ${label}`}
        variant="plain"
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  stepper: { borderRadius: radii.full, borderWidth: sizes.hairline, borderColor: colors.border },
});
