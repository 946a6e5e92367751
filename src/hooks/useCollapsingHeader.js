import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The compact bar replaces the expanded header after this share of the collapse distance.
const COLLAPSE_THRESHOLD = 0.45;

/**
 * Moves a header of `headerHeight`, drawn over a list, up by at most `collapseDistance` as the list scrolls.
 * Spread `listProps` on the list. Call `retainOffset` before replacing the list by another one,
 * which then starts at the offset that keeps the header in position.
 */
export function useCollapsingHeader({ headerHeight, collapseDistance }) {
  const { height: windowHeight } = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollOffset = useSharedValue(0);
  const listRef = useRef(null);
  const retainedOffsetRef = useRef(null);

  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(Math.max(scrollOffset.get(), 0), collapseDistance) }],
  }));
  useAnimatedReaction(
    () => scrollOffset.get() > collapseDistance * COLLAPSE_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(setIsCollapsed, isPastThreshold);
      }
    },
  );

  function retainOffset() {
    retainedOffsetRef.current = Math.min(scrollOffset.get(), collapseDistance);
  }

  function restoreOffset() {
    if (retainedOffsetRef.current !== null) {
      listRef.current.scrollToOffset({ offset: retainedOffsetRef.current, animated: false });
      retainedOffsetRef.current = null;
    }
  }

  const listProps = {
    ref: listRef,
    onScroll,
    onContentSizeChange: restoreOffset,
    scrollEventThrottle: 16,
    // Even a short list must scroll far enough to collapse the header.
    contentContainerStyle: { paddingTop: headerHeight, minHeight: windowHeight + collapseDistance },
  };
  return { isCollapsed, headerStyle, listProps, retainOffset };
}
