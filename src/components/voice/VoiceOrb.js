import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { DARK_ORB_COLORS, LIGHT_ORB_COLORS } from '../../theme/orbColors';
import { ORB_ANIMATIONS, ORB_RESIZE_TRANSITION } from './orbAnimations';
import { OrbBase, OrbGlow, OrbOutline, OrbWave } from './OrbLayers';
import {
  INNER_OUTLINE_PATH,
  LOWER_WAVE_PATH,
  ORB_CANVAS_SIZE,
  OUTER_OUTLINE_PATH,
  UPPER_WAVE_PATH,
} from './orbPaths';

const SPHERE_DIAMETER = 192;
const MAX_LOUDNESS_GROWTH = 0.12;
const LOUDNESS_TIMING = { duration: 120 };

/**
 * Each layer is a static drawing in its own view, so only transforms animate.
 *
 * @param {object} props
 * @param {'idle' | 'listening' | 'processing' | 'speaking'} props.status
 * @param {number} props.size
 * @param {import('react-native-reanimated').SharedValue<number>} props.loudness
 */
export const VoiceOrb = ({ status, size, loudness }) => {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const colors = isDark ? DARK_ORB_COLORS : LIGHT_ORB_COLORS;
  const animations = isMotionReduced ? {} : ORB_ANIMATIONS[status];
  const followsLoudness = status === 'listening' && !isMotionReduced;

  const loudnessStyle = useAnimatedStyle(() => {
    const growth = followsLoudness ? loudness.get() * MAX_LOUDNESS_GROWTH : 0;
    return { transform: [{ scale: withTiming(1 + growth, LOUDNESS_TIMING) }] };
  });

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Layer
        style={[
          { transform: [{ scale: size / ORB_CANVAS_SIZE }] },
          !isMotionReduced && ORB_RESIZE_TRANSITION,
        ]}
      >
        <Layer style={animations.orb}>
          <OrbGlow color={colors.start} opacity={0.44} />
          <Layer style={loudnessStyle}>
            <Layer style={animations.outerOutline}>
              <OrbOutline
                path={OUTER_OUTLINE_PATH}
                color={colors.start}
                fillOpacity={0.05}
                strokeOpacity={0.2}
              />
            </Layer>
            <Layer style={animations.innerOutline}>
              <OrbOutline
                path={INNER_OUTLINE_PATH}
                color={colors.start}
                fillOpacity={0.1}
                strokeOpacity={0.36}
              />
            </Layer>
          </Layer>
          <Sphere colors={colors} animations={animations} />
        </Layer>
      </Layer>
    </View>
  );
};

const Sphere = ({ colors, animations }) => (
  <View style={styles.sphere}>
    <Layer>
      <OrbBase startColor={colors.start} endColor={colors.end} />
      <OrbGlow color={colors.accent} opacity={1} x={214} y={226} radius={104} />
    </Layer>
    <Layer style={animations.upperWave}>
      <OrbWave path={UPPER_WAVE_PATH} color={colors.highlight} opacity={0.51} />
    </Layer>
    <Layer style={animations.lowerWave}>
      <OrbWave path={LOWER_WAVE_PATH} color={colors.highlight} opacity={0.38} />
    </Layer>
    <Layer>
      <OrbGlow
        color={colors.highlight}
        opacity={0.9}
        x={108}
        y={78}
        radius={86}
      />
    </Layer>
    <View style={[styles.rim, { borderColor: colors.highlight }]} />
  </View>
);

const Layer = ({ style, children }) => (
  <Animated.View style={[styles.layer, style]}>{children}</Animated.View>
);

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  frame: { ...CENTERED, pointerEvents: 'none' },
  layer: {
    ...CENTERED,
    position: 'absolute',
    width: ORB_CANVAS_SIZE,
    height: ORB_CANVAS_SIZE,
  },
  sphere: {
    ...CENTERED,
    width: SPHERE_DIAMETER,
    height: SPHERE_DIAMETER,
    overflow: 'hidden',
    borderRadius: SPHERE_DIAMETER / 2,
  },
  rim: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: SPHERE_DIAMETER / 2,
    opacity: 0.35,
  },
});
