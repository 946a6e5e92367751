import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';

/** For text in a shape of fixed size, such as the tab bar or a map pin. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

const FONT_SCALE_LIMIT = 2;

/** `variant` names a text style of the theme, and `color` one of its colors. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular,
  isStruck,
  style,
  ...textProps
}) {
  const { typography, colors } = useTheme();
  const ownStyle = { color: colors[color], textAlign: align, flexShrink: 1 };

  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      style={[
        typography[variant],
        ownStyle,
        isTabular && { fontVariant: ['tabular-nums'] },
        isStruck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    />
  );
}
