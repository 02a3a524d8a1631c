import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { PHOTO_QUALITY } from '../constants/photos';
import { runWithErrorCode, ServiceError } from '../services/ServiceError';
import { importPhoto } from './fileSystem';

async function findCameraDevice(position) {
  const device = await getDefaultCameraDevice(position);
  if (device === undefined) {
    throw new Error(`No camera exists at position ${position}`);
  }
  return device;
}

/** @param {import('../services/serviceTypes').CameraViewProps} props */
export const CameraView = ({
  ref,
  style,
  position,
  isActive,
  onReady,
  onError,
}) => {
  const [device, setDevice] = useState(null);
  const photoOutput = usePhotoOutput({
    // The default format on iOS is HEIC, which the server refuses.
    containerFormat: 'jpeg',
    quality: PHOTO_QUALITY,
    targetResolution: CommonResolutions.FHD_4_3,
  });

  const reportError = cause =>
    onError(new ServiceError('camera_unavailable', { cause }));
  const handleLookupError = useEffectEvent(reportError);

  useEffect(() => {
    findCameraDevice(position).then(setDevice, error =>
      handleLookupError(error),
    );
  }, [position]);

  useImperativeHandle(ref, () => ({
    capturePhoto: ({ isFlashEnabled }) =>
      runWithErrorCode('capture_failed', async () => {
        // The library throws for 'on' when the device has no flash.
        const flashMode = isFlashEnabled && device.hasFlash ? 'on' : 'off';
        const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return importPhoto(photo.filePath);
      }),
  }));

  if (device === null) {
    return <View style={style} />;
  }
  return (
    <Camera
      // `onStarted` fires once per session, so each device gets its own.
      key={device.id}
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={reportError}
    />
  );
};
