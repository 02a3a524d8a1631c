import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** On a phone that is short for its text size, decoration gives way so that the main action stays in view. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_WINDOW_HEIGHT;
}
