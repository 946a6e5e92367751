import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** Looks like a text field, shows `text`, and opens a picker when pressed. */
export function PickerBox({ label, text, icon = 'chevron-down', onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable label={`${label}: ${text}`} onPress={onPress} style={styles.box}>
      <Row gap="sm" justify="space-between">
        <Text variant="input">{text}</Text>
        <Icon name={icon} size="iconSmall" color="textTertiary" />
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, sizes }) => ({
  box: { borderBottomWidth: sizes.hairline, borderColor: colors.inputBorder },
});
