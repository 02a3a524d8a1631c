import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import {
  runWithErrorCode,
  ServiceError,
} from '../../../src/services/ServiceError';
import { encodePhoto } from './photoEncoding';

const FACING_MODES = { back: 'environment', front: 'user' };

export const CameraView = ({
  ref,
  style,
  position,
  isActive,
  onReady,
  onError,
}) => {
  const videoRef = useRef(null);

  const reportError = useEffectEvent(error =>
    onError(new ServiceError('camera_unavailable', { cause: error })),
  );

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      runWithErrorCode('capture_failed', () => encodePhoto(videoRef.current)),
  }));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const video = videoRef.current;
    const tracksPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: FACING_MODES[position] } })
      .then(stream => {
        video.srcObject = stream;
        return stream.getTracks();
      })
      .catch(error => {
        reportError(error);
        return [];
      });
    return () => {
      tracksPromise.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [isActive, position]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="video-cover"
        autoPlay
        muted
        playsInline
        onLoadedData={() => onReady({ hasFlash: position === 'back' })}
      />
    </View>
  );
};
