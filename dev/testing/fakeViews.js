import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Creates a `CameraView` that exposes `handle` as its ref and is ready at once. */
export const createFakeCameraView = handle =>
  function FakeCameraView({ ref, ...props }) {
    const reportReady = useEffectEvent(position =>
      props.onReady({ hasFlash: position === 'back' }),
    );

    useImperativeHandle(ref, () => handle);
    useEffect(() => {
      reportReady(props.position);
    }, [props.position]);

    return <View testID="camera-view" {...props} />;
  };

/** Creates a `VideoView` that exposes `handle` as its ref. */
export const createFakeVideoView = handle =>
  function FakeVideoView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);

    return <View testID="video-view" {...props} />;
  };
