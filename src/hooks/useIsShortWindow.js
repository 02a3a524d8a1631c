import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** On a short phone, decoration gives way so that the main action stays in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
