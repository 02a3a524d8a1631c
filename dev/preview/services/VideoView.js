import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { ServiceError } from '../../../src/services/ServiceError';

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

  const reportError = cause =>
    onError(new ServiceError('playback_failed', { cause }));

  const handlePlayRejection = useEffectEvent(error => {
    // `AbortError` means that `pause` was called before playback started.
    if (error.name !== 'AbortError') {
      reportError(error);
    }
  });

  useImperativeHandle(ref, () => ({
    seekTo(positionSeconds) {
      videoRef.current.currentTime = positionSeconds;
    },
    enterFullscreen: () => videoRef.current.requestFullscreen(),
  }));

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      videoRef.current.play().catch(error => handlePlayRejection(error));
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className={`video-${resizeMode}`}
        src={uri}
        playsInline
        onTimeUpdate={({ target }) =>
          onProgress({ positionSeconds: target.currentTime })
        }
        onEnded={() => onEnd()}
        onError={({ target }) => reportError(target.error)}
      />
    </View>
  );
};
