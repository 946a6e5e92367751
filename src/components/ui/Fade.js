import { LinearGradient } from 'expo-linear-gradient';
import { applyOpacity } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const GRADIENTS_BY_EDGE = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 }, position: { top: 0, left: 0, right: 0 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 }, position: { bottom: 0, left: 0, right: 0 } },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, position: { top: 0, bottom: 0, left: 0 } },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 }, position: { top: 0, bottom: 0, right: 0 } },
};

/** An overlay of `height` or `width` at one `edge` of its parent, fading from a theme `color` to transparent. */
export function Fade({ edge, height, width, color = 'background', opacity = 1 }) {
  const { colors } = useTheme();
  const { position, ...direction } = GRADIENTS_BY_EDGE[edge];

  return (
    <LinearGradient
      {...direction}
      colors={[applyOpacity(colors[color], opacity), applyOpacity(colors[color], 0)]}
      style={{ position: 'absolute', ...position, height, width, pointerEvents: 'none' }}
    />
  );
}
