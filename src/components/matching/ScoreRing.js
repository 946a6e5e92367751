import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/Text.js';

const SIDE = 66;
const STROKE_WIDTH = 4;
const RADIUS = (SIDE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: SIDE / 2, cy: SIDE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A match `score` from 0 to 100. */
export function ScoreRing({ score }) {
  const { colors } = useTheme();

  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...RING_PROPS} stroke={colors.border} />
          <Circle
            {...RING_PROPS}
            stroke={colors.accent}
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="subtitle" aria-label={`${score}% match`} allowFontScaling={false} isTabular>
        {score}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
