import RNFS from 'react-native-fs';

import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { createTemporaryPath } from './fileSystem';
import { mediaStore } from './mediaStore';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);

const REQUEST = {
  url: 'https://api.example.com/media/a.m4a',
  headers: { Authorization: 'Bearer token' },
};

const downloadFile = () => mediaStore.downloadFile('a.m4a', REQUEST);

afterEach(mockDisk.clear);

test('stores a download under its name and extension', async () => {
  await expect(downloadFile()).resolves.toEqual({
    name: 'a.m4a',
    uri: 'file:///caches/media/a.m4a',
    size: 10,
  });
});

test('sends the request headers', async () => {
  await downloadFile();

  expect(RNFS.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fromUrl: REQUEST.url, headers: REQUEST.headers }),
  );
});

test('replaces an existing file', async () => {
  mockDisk.addFile('/caches/media/a.m4a', { size: 1 });

  await expect(downloadFile()).resolves.toMatchObject({ size: 10 });
});

test('rejects when the library resolves with an HTTP error', async () => {
  RNFS.downloadFile.mockReturnValueOnce({
    promise: Promise.resolve({ statusCode: 404, bytesWritten: 0 }),
  });

  await expect(downloadFile()).rejects.toMatchObject({
    code: 'download_failed',
    status: 404,
  });
});

test('rejects when iOS reports a resumable download without settling', async () => {
  RNFS.downloadFile.mockImplementationOnce(({ resumable }) => {
    resumable({ jobId: 1 });
    return { promise: new Promise(() => {}) };
  });

  await expect(downloadFile()).rejects.toMatchObject({
    code: 'download_failed',
  });
});

test('deletes the partial file of a failed download', async () => {
  RNFS.downloadFile.mockImplementationOnce(({ toFile }) => {
    mockDisk.addFile(toFile);
    return { promise: Promise.reject(new Error('Connection reset')) };
  });

  await expect(downloadFile()).rejects.toThrow();

  expect(mockDisk.listFilePaths()).toEqual([]);
});

test('lists files oldest first', async () => {
  mockDisk.addFile('/caches/media/new.jpg', { mtime: new Date(2000) });
  mockDisk.addFile('/caches/media/old.jpg', { mtime: new Date(1000) });

  const cachedFiles = await mediaStore.listFiles();

  expect(cachedFiles.map(file => file.name)).toEqual(['old.jpg', 'new.jpg']);
});

test('deleteAllFiles also deletes recordings and picked files', async () => {
  await downloadFile();
  mockDisk.addFile(await createTemporaryPath('recording.m4a'));

  await mediaStore.deleteAllFiles();

  expect(mockDisk.listFilePaths()).toEqual([]);
});
