import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { sharing } from './sharing';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const EXPORT_DOWNLOAD = {
  url: 'https://api.example.com/account/export',
  headers: {},
  name: 'export.zip',
  type: 'application/zip',
};

const getSharedUrl = () => Share.open.mock.lastCall[0].url;

afterEach(mockDisk.clear);

test('tells the library that cancelling is not a failure', async () => {
  await sharing.shareText('Hello');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Hello',
    failOnCancel: false,
  });
});

test('shares a file from the cache directory under its Urdu name', async () => {
  mockDisk.addFile('/caches/media/a.jpg');

  await sharing.shareFile({
    uri: 'file:///caches/media/a.jpg',
    name: 'سبق اول.jpg',
    type: 'image/jpeg',
  });

  expect(decodeURI(getSharedUrl())).toMatch(
    /^file:\/\/\/caches\/.+\/سبق اول\.jpg$/,
  );
});

test('shares the file that it downloaded', async () => {
  await sharing.shareDownload(EXPORT_DOWNLOAD);

  expect(getSharedUrl()).toBe(`file://${mockDisk.listFilePaths()[0]}`);
});

test('reports a refused download as download_failed', async () => {
  RNFS.downloadFile.mockReturnValueOnce({
    promise: Promise.resolve({ statusCode: 401 }),
  });

  await expect(sharing.shareDownload(EXPORT_DOWNLOAD)).rejects.toMatchObject({
    code: 'download_failed',
  });
});

test('reports a library failure as share_failed', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareText('Hello')).rejects.toMatchObject({
    code: 'share_failed',
  });
});
