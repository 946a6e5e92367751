import { LinearGradient } from 'expo-linear-gradient';
import { applyOpacity } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.js';

/** An overlay of `height` at the top or bottom `edge` of its parent, fading from a theme `color` to transparent. */
export function Fade({ edge, height, color = 'background', opacity = 1 }) {
  const { colors } = useTheme();
  const opacities = edge === 'top' ? [opacity, 0] : [0, opacity];

  return (
    <LinearGradient
      colors={opacities.map((stopOpacity) => applyOpacity(colors[color], stopOpacity))}
      style={{ position: 'absolute', [edge]: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  );
}
