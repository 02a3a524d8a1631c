import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
import { request } from 'react-native-permissions';

import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { mediaLibrary } from './mediaLibrary';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const VIDEO = { uri: 'file:///caches/a.mp4', kind: 'video', name: 'Kites.mp4' };
const AUDIO = { uri: 'file:///caches/a.m4a', kind: 'audio', name: 'Shop.m4a' };

beforeEach(() => mockDisk.addFile('/caches/a.m4a'));
afterEach(mockDisk.clear);

test('saves a video to the photo library with an explicit type', async () => {
  await mediaLibrary.save(VIDEO);

  expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith(VIDEO.uri, {
    type: 'video',
  });
});

test('rejects when the photo library permission is denied', async () => {
  request.mockResolvedValueOnce('blocked');

  await expect(mediaLibrary.save(VIDEO)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('succeeds when iOS saves the asset but cannot read it back', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce({
    code: 'E_UNABLE_TO_SAVE',
    domain: 'RCTErrorDomain',
  });

  await expect(mediaLibrary.save(VIDEO)).resolves.toBe(true);
});

test('rejects when PhotoKit refuses the asset', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce({
    code: 'E_UNABLE_TO_SAVE',
    domain: 'PHPhotosErrorDomain',
  });

  await expect(mediaLibrary.save(VIDEO)).rejects.toMatchObject({
    code: 'save_failed',
  });
});

test('exports audio from a copy that has the display name', async () => {
  saveDocuments.mockResolvedValueOnce([{ uri: 'content://1', error: null }]);

  await mediaLibrary.save(AUDIO);

  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [expect.stringMatching(/\/Shop\.m4a$/)],
    fileName: 'Shop.m4a',
    mimeType: 'audio/mp4',
    copy: true,
  });
});

test('resolves with false and leaves no copy when the export is cancelled', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  await expect(mediaLibrary.save(AUDIO)).resolves.toBe(false);
  expect(mockDisk.listFilePaths()).toEqual(['/caches/a.m4a']);
});

test('rejects when the export resolves with an error', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: 'No space left on device' }]);

  await expect(mediaLibrary.save(AUDIO)).rejects.toMatchObject({
    code: 'save_failed',
  });
});
