import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useLanguage } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';
import { Lattice } from './Lattice';

/** Fills its parent with the brand gradient and lattice, mirrored in a right-to-left UI. */
export const HeroBackground = ({ latticeCenterX = '90%' }) => {
  const gradientId = useId();
  const { colors } = useTheme();
  const { isRtl } = useLanguage();

  return (
    <View aria-hidden style={[styles.layer, isRtl && styles.mirrored]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0.2} x2={1} y2={0.8}>
            <Stop offset={0} stopColor={colors.heroStart} />
            <Stop offset={1} stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Lattice color={colors.onHero} opacity={0.2} centerX={latticeCenterX} />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
