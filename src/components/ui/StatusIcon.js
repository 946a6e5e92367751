import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from './Icon.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const RADIUS = 64;
const RING_GAP = 12;

/** An icon in a double ring of a theme `tone`, for results and for empty and error states. */
export function StatusIcon({ icon, tone = 'accent', isFilled }) {
  const { colors, tones } = useTheme();
  const { textColor, border } = tones[tone];
  const fill = isFilled ? colors[textColor] : tones[tone].fill;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={RADIUS * 2} height={RADIUS * 2} style={StyleSheet.absoluteFill}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - 1} stroke={border} fill="none" />
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - RING_GAP} stroke={border} fill={fill} />
      </Svg>
      <Icon
        name={icon}
        size={isFilled ? 'avatarMedium' : 'iconLarge'}
        color={isFilled ? 'background' : textColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: RADIUS * 2, height: RADIUS * 2, alignItems: 'center', justifyContent: 'center' },
});
