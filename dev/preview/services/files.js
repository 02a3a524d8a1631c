import { ServiceError } from '../../../src/services/ServiceError';

const filesByUri = new Map();

/** Returns the `LocalFile` that refers to the browser's `file` until the page unloads. */
export function registerFile(file) {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return {
    uri,
    name: file.name,
    type: file.type || 'application/octet-stream',
    size: file.size,
  };
}

export const files = {
  createFormPart({ uri }) {
    if (!filesByUri.has(uri)) {
      throw new ServiceError('file_unreadable');
    }
    return filesByUri.get(uri);
  },

  async deleteFile(uri) {
    filesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};
