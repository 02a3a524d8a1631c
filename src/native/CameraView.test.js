import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { CameraView } from './CameraView';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const BACK_CAMERA = { id: 'back', hasFlash: true };
const FRONT_CAMERA = { id: 'front', hasFlash: false };

const capturePhotoToFile = jest.fn(async () => {
  mockDisk.addFile('/tmp/capture.jpeg');
  return { filePath: '/tmp/capture.jpeg' };
});

async function renderCameraView(device) {
  getDefaultCameraDevice.mockResolvedValue(device);
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  await render(<CameraView position="back" isActive {...props} />);
  const capturePhoto = () =>
    props.ref.current.capturePhoto({ isFlashEnabled: true });
  return { ...props, capturePhoto };
}

afterEach(mockDisk.clear);

test('requests JPEG in place of the native format', async () => {
  await renderCameraView(BACK_CAMERA);

  expect(usePhotoOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({ containerFormat: 'jpeg' }),
  );
});

test('reports the flash once the session has started', async () => {
  const { onReady } = await renderCameraView(BACK_CAMERA);

  Camera.mock.lastCall[0].onStarted();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
});

test('returns a captured photo with a file URI', async () => {
  const { capturePhoto } = await renderCameraView(BACK_CAMERA);

  await expect(capturePhoto()).resolves.toMatchObject({
    uri: expect.stringMatching(/^file:\/\/\/caches\//),
    type: 'image/jpeg',
  });
});

test.each([
  [BACK_CAMERA, 'on'],
  [FRONT_CAMERA, 'off'],
])(
  'with the flash enabled, %j uses flashMode %s',
  async (device, flashMode) => {
    const { capturePhoto } = await renderCameraView(device);

    await capturePhoto();

    expect(capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {});
  },
);

test('rejects a failed capture with capture_failed', async () => {
  const { capturePhoto } = await renderCameraView(BACK_CAMERA);
  capturePhotoToFile.mockRejectedValueOnce(new Error('Session is not running'));

  await expect(capturePhoto()).rejects.toMatchObject({
    code: 'capture_failed',
  });
});

test('reports camera_unavailable when no camera exists', async () => {
  const { onError } = await renderCameraView(undefined);

  expect(onError.mock.lastCall[0].code).toBe('camera_unavailable');
});
