import { Pressable } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';

/** A pressable with a role, a minimum target size and pressed feedback. */
export function Touchable({ role = 'button', label, isDisabled, style, pressedStyle, ...pressableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
      {...pressableProps}
    />
  );
}

const createStyles = ({ sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
