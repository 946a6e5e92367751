import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/ThemeProvider.js';

/** A decorative Ionicon. `size` and `color` name theme tokens. */
export function Icon({ name, size = 'icon', color = 'textPrimary' }) {
  const { colors, sizes } = useTheme();
  return <Ionicons name={name} size={sizes[size]} color={colors[color]} aria-hidden />;
}
