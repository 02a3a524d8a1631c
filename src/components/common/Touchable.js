import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { PRESS_TRANSITION } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `pressedStyle` replaces the default dimming. */
export const Touchable = ({
  isDisabled = false,
  hasPressScale = true,
  style,
  pressedStyle = styles.dimmed,
  onPressIn,
  onPressOut,
  onLongPress,
  ...pressableProps
}) => {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const isScalable = hasPressScale && !isMotionReduced;

  const handlePressIn = event => {
    setIsPressed(true);
    onPressIn?.(event);
  };

  const handlePressOut = event => {
    setIsPressed(false);
    onPressOut?.(event);
  };

  const handleLongPress = event => {
    haptics.trigger('impactMedium');
    onLongPress(event);
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onLongPress={onLongPress && handleLongPress}
      style={[
        style,
        isPressed && pressedStyle,
        isScalable && PRESS_TRANSITION,
        isScalable && isPressed && styles.scaled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.98 }] },
});
