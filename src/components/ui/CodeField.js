import { normalizeDigits } from '@rambla/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { TextInput } from './TextInput.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/**
 * The numeric code `name` of a form, drawn as one box for each digit. One transparent input covers the boxes,
 * so paste and one-time-code autofill work. `onComplete` is called when the last digit is entered.
 */
export function CodeField({ control, name, label, digitCount, onComplete }) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  function handleChangeText(text) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, digitCount);
    onChange(digits);
    if (digits.length === digitCount && digits !== value) {
      onComplete?.();
    }
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: digitCount }, (_value, index) => (
            <View key={index} style={[styles.box, index === activeIndex && styles.activeBox]}>
              <Text variant="heading" isTabular allowFontScaling={false}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error?.message} />
    </Column>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  box: {
    flex: 1,
    height: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: sizes.hairline,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: sizes.stroke, borderColor: colors.accent },
  // iOS does not deliver touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
});
