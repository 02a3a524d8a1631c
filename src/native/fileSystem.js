import { nanoid } from '@reduxjs/toolkit';
import RNFS from 'react-native-fs';

const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/temporary`;

// Long enough for the photo of an unsent message to survive a restart.
const TEMPORARY_FILE_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

// 60 code points stay below the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

// react-native-fs parses a path as a URI on Android, so URI delimiters are
// as invalid as path separators.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%\t\r\n]/g;

export const convertPathToUri = path => `file://${encodeURI(path)}`;

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Returns a unique path that ends in `name`, inside a directory that exists. */
export async function createTemporaryPath(name) {
  const directory = `${TEMPORARY_DIRECTORY}/${nanoid()}`;
  await RNFS.mkdir(directory);
  // Truncating the start preserves the extension.
  const fileName = [...name.replace(RESERVED_CHARACTERS, '_')]
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
  return `${directory}/${fileName}`;
}

/** Copies `uri` to a temporary file named `name` and returns the copy's URI. */
export async function createNamedCopy(uri, name) {
  const path = await createTemporaryPath(name);
  await RNFS.copyFile(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

/** @returns {Promise<import('../services/serviceTypes').LocalFile>} */
export async function describeFile(path, { name, type }) {
  const { size } = await RNFS.stat(path);
  return { uri: convertPathToUri(path), name, type, size };
}

/** Moves a library's output file into the directory that sign-out deletes. */
export async function importFile(sourcePath, { name, type }) {
  const path = await createTemporaryPath(name);
  await RNFS.moveFile(sourcePath, path);
  return describeFile(path, { name, type });
}

export const importPhoto = sourcePath =>
  importFile(sourcePath, { name: 'photo.jpg', type: 'image/jpeg' });

/** Deletes the file or directory at `path`, if it exists. */
export async function deletePath(path) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android reports a missing file without an error code.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

export const deleteTemporaryFiles = () => deletePath(TEMPORARY_DIRECTORY);

export async function deleteExpiredTemporaryFiles() {
  await RNFS.mkdir(TEMPORARY_DIRECTORY);
  const entries = await RNFS.readDir(TEMPORARY_DIRECTORY);
  const expiredEntries = entries.filter(
    entry => Date.now() - entry.mtime > TEMPORARY_FILE_LIFETIME_MS,
  );
  await Promise.all(expiredEntries.map(entry => deletePath(entry.path)));
}

/** @type {import('../services/serviceTypes').FileService} */
export const files = {
  createFormPart: ({ uri, name, type }) => ({ uri, name, type }),

  deleteFile: uri =>
    deletePath(convertUriToPath(uri)).catch(error =>
      console.warn('Temporary file deletion failed', error),
    ),
};
