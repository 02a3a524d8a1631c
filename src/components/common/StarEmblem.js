import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Lattice } from './Lattice';
import { Logo } from './Logo';
import { Star } from './Star';

const STAR_SIZE = 136;
const LATTICE_SIZE = 280;
const MAX_HEIGHT = 240;
const MAX_LATTICE_RADIUS_PERCENT = 48;

/** The illustration of an empty state. Without `icon`, it is the logo on a solid star. */
export const StarEmblem = ({ icon, tint = 'primary' }) => {
  const { colors, tints } = useTheme();
  const { foreground, background } = tints[tint];
  const starColor = icon ? background : foreground;
  const [height, setHeight] = useState(MAX_HEIGHT);
  const radiusPercent = (MAX_LATTICE_RADIUS_PERCENT * height) / MAX_HEIGHT;

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.emblem}
    >
      <View style={styles.lattice}>
        <Lattice
          color={foreground}
          opacity={0.34}
          radius={`${radiusPercent}%`}
        />
      </View>
      <View style={styles.star}>
        <Svg width={STAR_SIZE} height={STAR_SIZE} viewBox="-68 -68 136 136">
          <Star
            radius={66}
            fill={colors.background}
            stroke={foreground}
            strokeOpacity={0.25}
          />
          <Star
            radius={52}
            fill={starColor}
            stroke={starColor}
            strokeWidth={8}
          />
        </Svg>
      </View>
      {icon ? (
        <Icon icon={icon} size={34} tint={tint} />
      ) : (
        <Logo size={62} color="onPrimary" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The emblem shrinks on short screens, and the lattice fades out within its height.
  emblem: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: LATTICE_SIZE,
    minHeight: STAR_SIZE + 16,
    maxHeight: MAX_HEIGHT,
    pointerEvents: 'none',
  },
  lattice: { position: 'absolute', width: LATTICE_SIZE, height: LATTICE_SIZE },
  star: { position: 'absolute' },
});
