import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;

/** Limits `offset` so that content of `length`, scaled by `scale`, still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms `children` by pinch, double tap or accessibility action, and pans while zoomed. */
export const ZoomableView = ({ label, style, children }) => {
  const { t } = useTranslation('gallery');
  const [isZoomed, setIsZoomed] = useState(false);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const toggleZoom = () => {
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
    setIsZoomed(!isZoomed);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      // Keeps the point between the fingers stationary.
      const growth = nextScale / scale.get() - 1;
      offsetX.set(offset => offset + (offset + width / 2 - focalX) * growth);
      offsetY.set(offset => offset + (offset + height / 2 - focalY) * growth);
      scale.set(nextScale);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    // At the original size, a drag scrolls the screen.
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scheduleOnRN(toggleZoom);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[
          { name: 'toggleZoom', label: isZoomed ? t('zoomOut') : t('zoomIn') },
        ]}
        onAccessibilityAction={toggleZoom}
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={[styles.frame, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
