import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../../theme/themes.js';

/** `options` are `{ value, label, icon? }`, drawn at equal widths. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: DURATIONS_MS.short }));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * segmentWidth }],
  }));

  return (
    <View style={styles.outline}>
      <Row
        role="radiogroup"
        aria-label={label}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.indicator, { width: segmentWidth }, indicatorStyle]}>
          <View style={styles.indicatorFill} />
        </Animated.View>
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'background' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <Row gap="xs" justify="center">
                {option.icon && <Icon name={option.icon} size="iconSmall" color={color} />}
                <Text
                  variant="captionStrong"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {option.label}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  outline: {
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1 },
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: spacing.xs },
  indicatorFill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.textPrimary },
});
