import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { PHOTO_MAX_DIMENSION, PHOTO_QUALITY } from '../constants/photos';
import { runWithErrorCode, ServiceError } from '../services/ServiceError';
import {
  convertUriToPath,
  deletePath,
  importFile,
  importPhoto,
} from './fileSystem';

// react-native-image-picker re-encodes every format except these as JPEG,
// whatever `type` it reports.
const PRESERVED_IMAGE_TYPES = ['image/png', 'image/gif'];

const COPY_FILE_NAME = 'file';

async function pickPhoto() {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_MAX_DIMENSION,
    maxHeight: PHOTO_MAX_DIMENSION,
    // A quality below 1 forces re-encoding, which converts HEIC.
    quality: PHOTO_QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }

  const [{ uri, type }] = assets;
  const path = convertUriToPath(uri);
  if (PRESERVED_IMAGE_TYPES.includes(type)) {
    const image = await Images.loadFromFileAsync(path);
    await image.saveToFileAsync(path, 'jpg', PHOTO_QUALITY * 100);
  }
  return importPhoto(path);
}

/** An upload from a `content://` URI can be truncated, so the app uploads a copy. */
async function copyPickedFile({ uri, name, type, size }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android refuses to copy an empty file.
    const code = size === 0 ? 'empty_file' : 'file_unreadable';
    throw new ServiceError(code, { cause: copy.copyError });
  }

  const copyPath = convertUriToPath(copy.localUri);
  const file = await importFile(copyPath, {
    name: name ?? COPY_FILE_NAME,
    type: type ?? 'application/octet-stream',
  });
  // `keepLocalCopy` creates a directory for each call.
  await deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return file;
}

async function pickFile(fileTypes) {
  try {
    const [pickedFile] = await pick({ type: fileTypes });
    return await copyPickedFile(pickedFile);
  } catch (error) {
    // A double tap starts a second picker, which fails with `IN_PROGRESS`.
    const { OPERATION_CANCELED, IN_PROGRESS } = errorCodes;
    if (error.code === OPERATION_CANCELED || error.code === IN_PROGRESS) {
      return null;
    }
    throw error;
  }
}

/** @type {import('../services/serviceTypes').PickerService} */
export const pickers = {
  pickPhoto: () => runWithErrorCode('file_unreadable', pickPhoto),

  pickDocument: () =>
    runWithErrorCode('file_unreadable', () =>
      pickFile([types.pdf, types.docx, types.plainText]),
    ),

  // Both platforms classify an audio-only WebM or MP4 file as video.
  pickAudio: () =>
    runWithErrorCode('file_unreadable', () =>
      pickFile([types.audio, types.video]),
    ),
};
