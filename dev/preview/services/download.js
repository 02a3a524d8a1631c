import {
  runWithErrorCode,
  ServiceError,
} from '../../../src/services/ServiceError';

export function downloadBlob({ url, headers }) {
  return runWithErrorCode('download_failed', async () => {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (!response.ok) {
      throw new ServiceError('download_failed', { status: response.status });
    }
    return response.blob();
  });
}
