import RNFS from 'react-native-fs';

import { runWithErrorCode, ServiceError } from '../services/ServiceError';
import { deletePath } from './fileSystem';

const INACTIVITY_TIMEOUT_MS = 30_000;

const runDownload = ({ url, headers }, path) =>
  new Promise((resolve, reject) => {
    RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      readTimeout: INACTIVITY_TIMEOUT_MS,
      // iOS never settles the promise of an interrupted download that it could
      // resume. It calls this function instead.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(resolve, reject);
  });

/**
 * Downloads `request` to `path`, and leaves no partial file after a failure.
 *
 * @param {import('../services/serviceTypes').DownloadRequest} request
 */
export function downloadToPath(request, path) {
  return runWithErrorCode('download_failed', async () => {
    try {
      // react-native-fs resolves on HTTP errors too.
      const { statusCode } = await runDownload(request, path);
      if (statusCode !== 200) {
        throw new ServiceError('download_failed', { status: statusCode });
      }
    } catch (error) {
      await deletePath(path);
      throw error;
    }
  });
}
