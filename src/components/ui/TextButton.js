import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function TextButton({ label, accessibilityLabel, color = 'accentText', isDisabled, onPress }) {
  return (
    <Touchable label={accessibilityLabel} isDisabled={isDisabled} onPress={() => onPress()}>
      <Text variant="button" color={isDisabled ? 'textTertiary' : color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
