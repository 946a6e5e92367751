import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, SPACING } from '../../theme/themes.js';
import { Badge } from '../ui/Badge.js';

const DECISION_DISTANCE = 110;
// A flick counts as the distance that it would travel in this time.
const FLICK_SECONDS = 0.15;
const POINTS_PER_DEGREE = 22;
const TIMING = { duration: DURATIONS_MS.short };

/** Lets the user throw `children` to the right, which calls `onDecide('like')`, or to the left for 'pass'. */
export function SwipeableCard({ onDecide, children }) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (Math.abs(distance) < DECISION_DISTANCE) {
        offset.set(withTiming(0, TIMING));
        return;
      }
      const action = distance > 0 ? 'like' : 'pass';
      offset.set(
        withTiming(
          Math.sign(distance) * width * 1.5,
          TIMING,
          (isFinished) => isFinished && scheduleOnRN(onDecide, action),
        ),
      );
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / POINTS_PER_DEGREE}deg` }],
  }));
  const likeStyle = useAnimatedStyle(() => ({ opacity: offset.get() / DECISION_DISTANCE }));
  const passStyle = useAnimatedStyle(() => ({ opacity: -offset.get() / DECISION_DISTANCE }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[StyleSheet.absoluteFill, cardStyle]}>
        {children}
        <Animated.View aria-hidden style={[styles.likeMark, likeStyle]}>
          <Badge tone="success" icon="heart" label="Like" />
        </Animated.View>
        <Animated.View aria-hidden style={[styles.passMark, passStyle]}>
          <Badge tone="danger" icon="close" label="Pass" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  likeMark: { position: 'absolute', top: SPACING.lg, left: SPACING.lg },
  passMark: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
