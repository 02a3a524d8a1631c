import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';

/** Returns the distance between the lowest control and the bottom of the window. */
export function useBottomClearance() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  // The inset of iOS includes a gap. That of Android ends at the navigation bar.
  const gap = Platform.OS === 'android' ? spacing.sm : 0;
  return Math.max(insets.bottom + gap, spacing.xl);
}
