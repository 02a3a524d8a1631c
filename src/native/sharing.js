import Share from 'react-native-share';

import { runWithErrorCode } from '../services/ServiceError';
import { downloadToPath } from './download';
import {
  convertPathToUri,
  createNamedCopy,
  createTemporaryPath,
} from './fileSystem';

async function openShareSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

/**
 * A shared file is a temporary copy under its display name, because the
 * library's `filename` option applies only to `data:` URLs. The copy remains
 * until it expires: the receiving app reads it after the sheet has closed.
 *
 * @type {import('../services/serviceTypes').SharingService}
 */
export const sharing = {
  shareText: text =>
    runWithErrorCode('share_failed', () => openShareSheet({ message: text })),

  shareFile: ({ uri, name, type }) =>
    runWithErrorCode('share_failed', async () => {
      await openShareSheet({ url: await createNamedCopy(uri, name), type });
    }),

  shareDownload: ({ url, headers, name, type }) =>
    runWithErrorCode('share_failed', async () => {
      const path = await createTemporaryPath(name);
      await downloadToPath({ url, headers }, path);
      await openShareSheet({ url: convertPathToUri(path), type });
    }),
};
