import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Mask,
  Path,
  Pattern,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const TILE_SIZE = 56;
const TILE_PATH =
  'M28 0L36.2 8.2L47.8 8.2L47.8 19.8L56 28L47.8 36.2L47.8 47.8L36.2 47.8L28 56L19.8 47.8L8.2 47.8L8.2 36.2L0 28L8.2 19.8L8.2 8.2L19.8 8.2ZM28 16.4L31.4 19.8L36.2 19.8L36.2 24.6L39.6 28L36.2 31.4L36.2 36.2L31.4 36.2L28 39.6L24.6 36.2L19.8 36.2L19.8 31.4L16.4 28L19.8 24.6L19.8 19.8L24.6 19.8Z';

/** Fills its parent with the star lattice in the CSS colour `color`, fading out from `centerX`. */
export const Lattice = ({
  color,
  opacity = 0.3,
  centerX = '50%',
  radius = '60%',
}) => {
  const id = useId();

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}tile`}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={color} strokeWidth={1} />
          </Pattern>
          <RadialGradient
            id={`${id}fade`}
            cx={centerX}
            fx={centerX}
            cy="50%"
            fy="50%"
            r={radius}
          >
            <Stop offset={0.25} stopColor="white" stopOpacity={opacity} />
            <Stop offset={1} stopColor="white" stopOpacity={0} />
          </RadialGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={`url(#${id}tile)`}
          mask={`url(#${id}mask)`}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
