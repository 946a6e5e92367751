import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from './ListRow.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../../theme/themes.js';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** A list row that is one switch, so that its whole width is the target. */
export function SwitchRow({ title, isOn, isDisabled, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.short }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.onMedia },
});
