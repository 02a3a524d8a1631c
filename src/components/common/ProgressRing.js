import { StyleSheet, View } from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
} from 'react-native-circular-progress';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { SPIN } from '../../theme/motion';

const INDETERMINATE_PERCENT = 28;

/**
 * Fills clockwise to `progress` (0 to 1), or spins when `progress` is undefined.
 * Without `label` it is decorative.
 */
export const ProgressRing = ({
  size = 20,
  strokeWidth = 2.5,
  progress,
  color = 'primary',
  trackColor = 'border',
  label,
  children,
}) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  const isIndeterminate = progress === undefined;
  const percent = isIndeterminate ? undefined : Math.round(progress * 100);
  const Ring =
    isIndeterminate || isMotionReduced
      ? CircularProgress
      : AnimatedCircularProgress;
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuenow': percent,
  };

  return (
    <View
      {...accessibilityProps}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          isIndeterminate && !isMotionReduced && SPIN,
        ]}
      >
        <Ring
          size={size}
          width={strokeWidth}
          fill={percent ?? INDETERMINATE_PERCENT}
          tintColor={colors[color]}
          backgroundColor={colors[trackColor]}
          rotation={0}
          lineCap="round"
          duration={600}
        />
      </Animated.View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
