import RNFS from 'react-native-fs';

import { downloadToPath } from './download';
import {
  convertPathToUri,
  deletePath,
  deleteTemporaryFiles,
} from './fileSystem';

const MEDIA_DIRECTORY = `${RNFS.CachesDirectoryPath}/media`;

const getPath = name => `${MEDIA_DIRECTORY}/${name}`;

const buildCachedFile = (name, size) => ({
  name,
  uri: convertPathToUri(getPath(name)),
  size,
});

/** @type {import('../services/createMediaCache').MediaStore} */
export const mediaStore = {
  async listFiles() {
    await RNFS.mkdir(MEDIA_DIRECTORY);
    const entries = await RNFS.readDir(MEDIA_DIRECTORY);
    return entries
      .sort((first, second) => first.mtime - second.mtime)
      .map(({ name, size }) => buildCachedFile(name, size));
  },

  hasFile: name => RNFS.exists(getPath(name)),

  async downloadFile(name, request) {
    // Android writes in place. A file that a killed process leaves incomplete
    // keeps this suffix, so it is never served and is evicted like any other.
    const partialPath = getPath(`${name}.partial`);
    await RNFS.mkdir(MEDIA_DIRECTORY);
    await downloadToPath(request, partialPath);
    // iOS refuses to move a file onto an existing one.
    await deletePath(getPath(name));
    await RNFS.moveFile(partialPath, getPath(name));
    const { size } = await RNFS.stat(getPath(name));
    return buildCachedFile(name, size);
  },

  deleteFile: name => deletePath(getPath(name)),

  async deleteAllFiles() {
    await Promise.all([deletePath(MEDIA_DIRECTORY), deleteTemporaryFiles()]);
  },
};
