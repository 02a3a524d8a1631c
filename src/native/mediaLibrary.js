import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';

import { runWithErrorCode, ServiceError } from '../services/ServiceError';
import { createNamedCopy, files } from './fileSystem';
import { permissions } from './permissions';

const ASSET_TYPES = { image: 'photo', video: 'video' };

/**
 * After a successful save, iOS reads the asset back, which add-only access
 * forbids. Only that rejection lacks an underlying PhotoKit error, and so has
 * React Native's error domain.
 */
const isReadBackError = error =>
  error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';

async function saveToPhotoLibrary(uri, kind) {
  if ((await permissions.request('photoLibrary')) !== 'granted') {
    throw new ServiceError('permission_denied');
  }
  try {
    await CameraRoll.saveAsset(uri, { type: ASSET_TYPES[kind] });
  } catch (error) {
    if (!isReadBackError(error)) {
      throw error;
    }
  }
  return true;
}

async function saveAudioDocument(uri, name) {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: 'audio/mp4',
      copy: true,
    });
    if (error) {
      throw new Error(`saveDocuments failed: ${error}`);
    }
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return false;
    }
    throw error;
  }
}

/** @type {import('../services/serviceTypes').MediaLibraryService} */
export const mediaLibrary = {
  save: ({ uri, kind, name }) =>
    runWithErrorCode('save_failed', async () => {
      if (kind !== 'audio') {
        return saveToPhotoLibrary(uri, kind);
      }
      // iOS ignores `fileName` and proposes the name of the source file.
      const copyUri = await createNamedCopy(uri, name);
      try {
        return await saveAudioDocument(copyUri, name);
      } finally {
        await files.deleteFile(copyUri);
      }
    }),
};
