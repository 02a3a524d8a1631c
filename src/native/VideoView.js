import { useImperativeHandle, useMemo, useRef } from 'react';
import Video from 'react-native-video';

import { ServiceError } from '../services/ServiceError';

const PROGRESS_INTERVAL_MS = 100;

/** @param {import('../services/serviceTypes').VideoViewProps} props */
export const VideoView = ({
  ref,
  uri,
  style,
  resizeMode = 'contain',
  isPaused,
  onProgress,
  onEnd,
  onError,
}) => {
  const videoRef = useRef(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => videoRef.current.seek(positionSeconds),
    // Both platforms add their own controls in fullscreen.
    enterFullscreen: () => videoRef.current.setFullScreen(true),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      style={style}
      resizeMode={resizeMode}
      paused={isPaused}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) =>
        onProgress({ positionSeconds: currentTime })
      }
      onEnd={() => onEnd()}
      onError={({ error }) =>
        onError(new ServiceError('playback_failed', { cause: error }))
      }
    />
  );
};
