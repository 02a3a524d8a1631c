import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Changes the system text size until the end of the current test. */
export function setFontScale(fontScale) {
  return act(() =>
    Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale } }),
  );
}
