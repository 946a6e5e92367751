import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';

/** For text in a shape of fixed size, such as the tab bar or a map pin. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const FontScaleLimitContext = createContext(2);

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
      maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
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
