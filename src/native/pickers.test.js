import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { pickers } from './pickers';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  types: {},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

afterEach(mockDisk.clear);

describe('pickPhoto', () => {
  function selectImage(path, type) {
    mockDisk.addFile(path, { size: 900 });
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: `file://${path}`, type }],
    });
  }

  test('passes the options that make the library convert HEIC', async () => {
    selectImage('/tmp/a.jpg', 'image/jpg');

    await pickers.pickPhoto();

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
  });

  test('describes a converted photo as JPEG despite its old extension', async () => {
    selectImage('/tmp/a.heic', 'image/heic');

    await expect(pickers.pickPhoto()).resolves.toEqual({
      uri: expect.stringMatching(/^file:\/\/.+\/photo\.jpg$/),
      name: 'photo.jpg',
      type: 'image/jpeg',
      size: 900,
    });
  });

  test('re-encodes a PNG as JPEG', async () => {
    const saveToFileAsync = jest.fn();
    Images.loadFromFileAsync.mockResolvedValueOnce({ saveToFileAsync });
    selectImage('/tmp/a.png', 'image/png');

    await pickers.pickPhoto();

    expect(saveToFileAsync).toHaveBeenCalledWith('/tmp/a.png', 'jpg', 80);
  });

  test('resolves with null when cancelled', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    await expect(pickers.pickPhoto()).resolves.toBeNull();
  });

  test('rejects when the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

    await expect(pickers.pickPhoto()).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('pickDocument', () => {
  const COPY = { status: 'success', localUri: 'file:///caches/uuid/file' };

  function selectDocument(fields, copy = COPY) {
    mockDisk.addFile('/caches/uuid/file', { size: 4096 });
    pick.mockResolvedValueOnce([
      { uri: 'content://1', name: null, type: null, size: null, ...fields },
    ]);
    keepLocalCopy.mockResolvedValueOnce([copy]);
  }

  test('returns a measured local copy under the original name', async () => {
    selectDocument({ name: 'سبق اول.pdf', type: 'application/pdf', size: 1 });

    await expect(pickers.pickDocument()).resolves.toEqual({
      uri: expect.stringMatching(/^file:\/\/\/caches\/temporary\/[!-~]+$/),
      name: 'سبق اول.pdf',
      type: 'application/pdf',
      size: 4096,
    });
  });

  test('substitutes a name and type that the provider omits', async () => {
    selectDocument({});

    await expect(pickers.pickDocument()).resolves.toMatchObject({
      name: 'file',
      type: 'application/octet-stream',
    });
  });

  test.each([
    [0, 'empty_file'],
    [100, 'file_unreadable'],
  ])('rejects a failed copy of %d bytes with %s', async (size, code) => {
    selectDocument({ size }, { status: 'error', copyError: 'No data' });

    await expect(pickers.pickDocument()).rejects.toMatchObject({ code });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves with null on %s',
    async code => {
      pick.mockRejectedValueOnce({ code });

      await expect(pickers.pickDocument()).resolves.toBeNull();
    },
  );
});
