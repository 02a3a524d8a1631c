import { downloadBlob } from './download';

const CACHE_NAME = 'media';

const openCache = () => caches.open(CACHE_NAME);

const buildCachedFile = (name, blob) => ({
  name,
  uri: URL.createObjectURL(blob),
  size: blob.size,
});

/** @type {import('../../../src/services/createMediaCache').MediaStore} */
export const mediaStore = {
  async listFiles() {
    const cache = await openCache();
    const requests = await cache.keys();
    return Promise.all(
      requests.map(async request => {
        const response = await cache.match(request);
        const name = request.url.split('/').pop();
        return buildCachedFile(name, await response.blob());
      }),
    );
  },

  async hasFile(name) {
    const cache = await openCache();
    return (await cache.match(name)) !== undefined;
  },

  async downloadFile(name, request) {
    const blob = await downloadBlob(request);
    const cache = await openCache();
    await cache.put(name, new Response(blob));
    return buildCachedFile(name, blob);
  },

  async deleteFile(name) {
    const cache = await openCache();
    await cache.delete(name);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
