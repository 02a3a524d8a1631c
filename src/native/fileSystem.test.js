import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import {
  createTemporaryPath,
  deleteExpiredTemporaryFiles,
  files,
} from './fileSystem';

jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);

const DAY_MS = 24 * 60 * 60 * 1000;

const getFileName = path => path.split('/').pop();

afterEach(() => {
  mockDisk.clear();
  jest.useRealTimers();
});

test('replaces path and URI delimiters in a file name', async () => {
  const path = await createTemporaryPath('../50% off: #1?.pdf');

  expect(getFileName(path)).toBe('.._50_ off_ _1_.pdf');
});

test('keeps the extension when it truncates a long name', async () => {
  const path = await createTemporaryPath(`${'س'.repeat(300)}.pdf`);

  expect(getFileName(path)).toBe(`${'س'.repeat(56)}.pdf`);
});

test('deletes a file by its percent-encoded URI', async () => {
  mockDisk.addFile('/caches/سبق اول.pdf');

  await files.deleteFile(encodeURI('file:///caches/سبق اول.pdf'));

  expect(mockDisk.listFilePaths()).toEqual([]);
});

test('deletes only the temporary files that have expired', async () => {
  jest.useFakeTimers();
  mockDisk.addFile(await createTemporaryPath('old.jpg'));
  jest.advanceTimersByTime(4 * DAY_MS);
  mockDisk.addFile(await createTemporaryPath('new.jpg'));

  await deleteExpiredTemporaryFiles();

  expect(mockDisk.listFilePaths().map(getFileName)).toEqual(['new.jpg']);
});

test('creates the form part that React Native uploads', () => {
  const part = { uri: 'file:///a.pdf', name: 'a.pdf', type: 'application/pdf' };

  expect(files.createFormPart({ ...part, size: 10 })).toEqual(part);
});
