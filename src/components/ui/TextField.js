import { countGraphemes } from '@rambla/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './Field.js';
import { TextInput } from './TextInput.js';
import { useStyles } from '../../theme/ThemeProvider.js';

const MULTILINE_MIN_HEIGHT = 104;

/** The text field `name` of a form. With `lengthLimit` it shows a count; longer text is refused, never cut. */
export function TextField({ control, name, label, hint, lengthLimit, ...inputProps }) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const detail =
    lengthLimit && `${countGraphemes(value).toLocaleString('en')} of ${lengthLimit.toLocaleString('en')}`;

  return (
    <Field label={label} detail={detail} hint={hint} error={error}>
      <TextInput
        ref={ref}
        label={label}
        value={String(value)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  input: { borderBottomWidth: sizes.hairline, borderColor: colors.inputBorder },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, paddingVertical: spacing.sm, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
});
