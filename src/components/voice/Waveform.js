import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { resamplePeaks, takeLatestPeaks } from '../../utils/waveform';

const BAR_WIDTH = 3;
const BAR_STRIDE = 6;

function buildBarPath(amplitude, index, height) {
  const x = index * BAR_STRIDE + BAR_WIDTH / 2;
  // The round caps add `BAR_WIDTH` to the length.
  const length = Math.max(amplitude * (height - BAR_WIDTH), 1);
  return `M${x} ${(height - length) / 2}v${length}`;
}

/**
 * Draws `peaks`, on any scale, across the available width. Bars up to
 * `progress` (0 to 1) have the colour of `tint`. With `isLive`, `peaks` range
 * from 0 to 1 and scroll in from the right, one per bar.
 */
export const Waveform = ({
  peaks,
  height = 36,
  tint = 'primary',
  progress = 1,
  isLive = false,
}) => {
  const { colors, tints } = useTheme();
  const [width, setWidth] = useState(0);

  const barCount = Math.floor((width + BAR_STRIDE - BAR_WIDTH) / BAR_STRIDE);
  const fitPeaks = isLive ? takeLatestPeaks : resamplePeaks;
  const barPaths = fitPeaks(peaks, barCount).map((amplitude, index) =>
    buildBarPath(amplitude, index, height),
  );
  const playedCount = Math.round(progress * barCount);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }]}
    >
      <Svg
        width={width}
        height={height}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={barPaths.slice(0, playedCount).join('')}
          stroke={tints[tint].foreground}
        />
        <Path
          d={barPaths.slice(playedCount).join('')}
          stroke={colors.borderStrong}
          strokeOpacity={0.55}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
});
