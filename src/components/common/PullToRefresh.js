import { RefreshControl } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/**
 * A list's `refreshControl`, which spins until the promise of `onRefresh` settles.
 * On Android the scroll view passes itself as `children`, so other props are forwarded.
 */
export const PullToRefresh = ({ onRefresh, ...refreshControlProps }) => {
  const { colors } = useTheme();
  const [refresh, { isRunning }] = useAsyncAction(onRefresh);

  return (
    <RefreshControl
      {...refreshControlProps}
      refreshing={isRunning}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
};
