import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DELAYED_FADE_IN, DELAYED_PULSE } from '../../theme/motion';

/** Wraps `SkeletonBlock`s. It appears after a delay, so that a fast response causes no flash. */
export const Skeleton = ({ style, children }) => {
  const { t } = useTranslation('common');
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, isMotionReduced ? DELAYED_FADE_IN : DELAYED_PULSE]}
    >
      {children}
    </Animated.View>
  );
};
