import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../../theme/themes.js';

const TIMING = { duration: DURATIONS_MS.short };

/** `options` are `{ value, label, shortLabel?, icon? }`. A narrow screen shows `shortLabel` and no icon. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowScreen();
  const [layoutsByValue, setLayoutsByValue] = useState({});

  function renderSegment(option) {
    const isSelected = option.value === value;
    const color = isSelected ? 'background' : 'textSecondary';
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onLayout={({ nativeEvent: { layout } }) =>
          setLayoutsByValue((layouts) => ({ ...layouts, [option.value]: layout }))
        }
        onPress={() => onChange(option.value)}
        style={styles.segment}
      >
        <Row gap="xs" justify="center">
          {option.icon && !isNarrow && <Icon name={option.icon} size="iconSmall" color={color} />}
          <Text
            variant="captionStrong"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {(isNarrow && option.shortLabel) || option.label}
          </Text>
        </Row>
      </Touchable>
    );
  }

  return (
    <View style={styles.outline}>
      <Row role="radiogroup" aria-label={label}>
        {layoutsByValue[value] && <Indicator layout={layoutsByValue[value]} />}
        {options.map(renderSegment)}
      </Row>
    </View>
  );
}

function Indicator({ layout: { x, width } }) {
  const styles = useStyles(createStyles);
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(x, TIMING),
    width: withTiming(width, TIMING),
  }));

  return (
    <Animated.View style={[styles.indicator, positionStyle]}>
      <View style={styles.indicatorFill} />
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  outline: {
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1 },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  indicatorFill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.textPrimary },
});
