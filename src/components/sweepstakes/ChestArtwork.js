import { range } from 'es-toolkit/math/range';
import { Image } from 'expo-image';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import closedChestImage from '../../../assets/images/chest-closed.svg';
import openChestImage from '../../../assets/images/chest-open.svg';
import { useTheme } from '../../theme/ThemeProvider.js';

const RAY_COUNT = 18;

const getRimPoint = (step) =>
  `${Math.cos((step * Math.PI) / RAY_COUNT) * 100} ${Math.sin((step * Math.PI) / RAY_COUNT) * 100}`;
const RAYS_PATH = range(RAY_COUNT)
  .map((index) => `M0 0L${getRimPoint(index * 2)}L${getRimPoint(index * 2 + 1)}Z`)
  .join('');
const SPARKLES_PATH = ['58 -62', '-62 -44', '72 14', '-66 26']
  .map((point) => `M${point}q1 5 6 6q-5 1 -6 6q-1 -5 -6 -6q5 -1 6 -6Z`)
  .join('');

export function ChestImage({ size, isOpen }) {
  return (
    <Image
      source={isOpen ? openChestImage : closedChestImage}
      alt=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}

/** A square of `size` with rays that shine from behind `children`. */
export function Sunburst({ size, children }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="0" cy="0" r="100" gradientUnits="userSpaceOnUse">
            <Stop offset="0.2" stopColor={colors.accent} stopOpacity="0.6" />
            <Stop offset="1" stopColor={colors.accent} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        <Path d={SPARKLES_PATH} fill={colors.highlight} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
