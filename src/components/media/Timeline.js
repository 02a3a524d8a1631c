import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../utils/formatDuration';

const SEEK_OFFSETS_SECONDS = { increment: 5, decrement: -5 };
const SEEK_ACTIONS = Object.keys(SEEK_OFFSETS_SECONDS).map(name => ({ name }));

/** Makes `children`, a left-to-right drawing of a clip's progress, seekable. */
export const Timeline = ({
  positionSeconds,
  durationSeconds,
  onSeek,
  style,
  children,
}) => {
  const { t } = useTranslation('voice');
  const [width, setWidth] = useState(1);

  const seekWithinClip = seconds =>
    onSeek(Math.min(Math.max(seconds, 0), durationSeconds));

  const handlePress = ({ nativeEvent }) =>
    seekWithinClip((nativeEvent.locationX / width) * durationSeconds);

  const handleSeekAction = ({ nativeEvent }) =>
    seekWithinClip(
      positionSeconds + SEEK_OFFSETS_SECONDS[nativeEvent.actionName],
    );

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuetext={t('player.positionValue', {
        position: formatDuration(positionSeconds),
        duration: formatDuration(Math.round(durationSeconds)),
      })}
      accessibilityActions={SEEK_ACTIONS}
      onAccessibilityAction={handleSeekAction}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handlePress}
      style={[styles.timeline, style]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be this one.
  timeline: { flex: 1, pointerEvents: 'box-only' },
});
