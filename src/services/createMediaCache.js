import { runWithErrorCode, ServiceError } from './ServiceError';

const DEFAULT_MAX_SIZE_BYTES = 200 * 1024 * 1024;

/**
 * @typedef {{ name: string, uri: string, size: number }} CachedFile
 *
 * @typedef {object} MediaStore
 * @property {() => Promise<CachedFile[]>} listFiles Oldest first.
 * @property {(name: string) => Promise<boolean>} hasFile
 * @property {(name: string, request: import('./serviceTypes').DownloadRequest) => Promise<CachedFile>} downloadFile
 * @property {(name: string) => Promise<void>} deleteFile
 * @property {() => Promise<void>} deleteAllFiles
 */

/** The server names each media file by a unique id, so the name is the cache key. */
const getFileName = url => url.split('?')[0].split('/').pop();

/**
 * Creates a cache over `store` that evicts the least recently used files once
 * their total size exceeds `maxSizeBytes`.
 *
 * @param {MediaStore} store
 * @returns {import('./serviceTypes').MediaCacheService}
 */
export function createMediaCache(store, maxSizeBytes = DEFAULT_MAX_SIZE_BYTES) {
  // Iteration order is least recently used first.
  const filesByName = new Map();
  const requestsByName = new Map();
  let clearCount = 0;
  let indexPromise = null;

  function markAsUsed(file) {
    filesByName.delete(file.name);
    filesByName.set(file.name, file);
  }

  function loadIndex() {
    indexPromise ??= store.listFiles().then(
      files => files.forEach(markAsUsed),
      error => {
        indexPromise = null;
        throw error;
      },
    );
    return indexPromise;
  }

  async function deleteFile(name) {
    filesByName.delete(name);
    await store.deleteFile(name);
  }

  /** Keeps the most recent file even if it alone exceeds `maxSizeBytes`. */
  async function evictFiles() {
    const files = [...filesByName.values()];
    let totalBytes = files.reduce((sum, file) => sum + file.size, 0);
    const deletions = [];
    while (totalBytes > maxSizeBytes && files.length > 1) {
      const oldestFile = files.shift();
      totalBytes -= oldestFile.size;
      deletions.push(deleteFile(oldestFile.name));
    }
    await Promise.all(deletions);
  }

  async function loadFile(name, request) {
    const initialClearCount = clearCount;
    await loadIndex();
    const indexedFile = filesByName.get(name);
    // The operating system can purge cache files while the app is running.
    const file =
      indexedFile && (await store.hasFile(name))
        ? indexedFile
        : await store.downloadFile(name, request);

    if (clearCount !== initialClearCount) {
      await store.deleteFile(name);
      throw new ServiceError('download_failed');
    }
    markAsUsed(file);
    await evictFiles();
    return file.uri;
  }

  function resolveUri(request) {
    const name = getFileName(request.url);
    if (!requestsByName.has(name)) {
      const uriPromise = runWithErrorCode('download_failed', () =>
        loadFile(name, request),
      ).finally(() => requestsByName.delete(name));
      requestsByName.set(name, uriPromise);
    }
    return requestsByName.get(name);
  }

  async function clear() {
    clearCount += 1;
    await Promise.allSettled([indexPromise]);
    filesByName.clear();
    await store.deleteAllFiles();
  }

  return {
    getCachedUri: url => filesByName.get(getFileName(url))?.uri ?? null,
    resolveUri,
    remove: url => deleteFile(getFileName(url)),
    clear,
  };
}
