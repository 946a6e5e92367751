import { View } from 'react-native';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

/** A decorative bar filled to `fraction`, from 0 to 1. The text beside it states the value. */
export function ProgressBar({ fraction, color = 'accent', isThick }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <View style={[styles.track, isThick && styles.thickTrack]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  track: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
  thickTrack: { height: spacing.sm },
  fill: { flex: 1, borderRadius: radii.full },
});
