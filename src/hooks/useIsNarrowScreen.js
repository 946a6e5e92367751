import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_POINTS = 360;

/** Returns true if a line holds less text than on a usual phone: the screen is small, or its font is large. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_POINTS;
}
