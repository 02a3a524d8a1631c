import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { ORB_CANVAS_SIZE } from './orbPaths';

const CENTER = ORB_CANVAS_SIZE / 2;

const Canvas = ({ children }) => (
  <Svg
    width={ORB_CANVAS_SIZE}
    height={ORB_CANVAS_SIZE}
    style={StyleSheet.absoluteFill}
  >
    {children}
  </Svg>
);

export const OrbGlow = ({
  color,
  opacity,
  x = CENTER,
  y = CENTER,
  radius = CENTER,
}) => {
  const gradientId = useId();
  return (
    <Canvas>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </Canvas>
  );
};

export const OrbOutline = ({ path, color, fillOpacity, strokeOpacity }) => (
  <Canvas>
    <Path
      d={path}
      fill={color}
      fillOpacity={fillOpacity}
      stroke={color}
      strokeOpacity={strokeOpacity}
    />
  </Canvas>
);

export const OrbBase = ({ startColor, endColor }) => {
  const gradientId = useId();
  return (
    <Canvas>
      <Defs>
        <LinearGradient id={gradientId} x2="70%" y2="100%">
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${gradientId})`} />
    </Canvas>
  );
};

export const OrbWave = ({ path, color, opacity }) => {
  const gradientId = useId();
  return (
    <Canvas>
      <Defs>
        <LinearGradient id={gradientId} x2="0%" y2="100%">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.62} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </Canvas>
  );
};
