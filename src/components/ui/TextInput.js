import { TextInput as NativeTextInput } from 'react-native';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

/** A text input in the theme's font and colors, without a frame. */
export function TextInput({ label, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const theme = useTheme();

  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={theme.name}
      placeholderTextColor={theme.colors.textTertiary}
      selectionColor={theme.colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = ({ colors, sizes, typography }) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off its baseline.
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
  },
});
