import { createMediaCache } from './createMediaCache';

const FILE_SIZE_BYTES = 40;
const MAX_SIZE_BYTES = 100;

const buildRequest = name => ({ url: `/api/media/${name}`, headers: {} });
const buildFile = name => ({
  name,
  uri: `file:///cache/${name}`,
  size: FILE_SIZE_BYTES,
});

function createMemoryStore(initialNames = []) {
  const names = new Set(initialNames);
  return {
    names,
    listFiles: jest.fn(async () => [...names].map(buildFile)),
    hasFile: async name => names.has(name),
    downloadFile: jest.fn(async name => {
      names.add(name);
      return buildFile(name);
    }),
    deleteFile: async name => names.delete(name),
    deleteAllFiles: async () => names.clear(),
  };
}

test('serves a file from an earlier launch without downloading it', async () => {
  const store = createMemoryStore(['a.jpg']);

  const uri = await createMediaCache(store).resolveUri(buildRequest('a.jpg'));

  expect(uri).toBe('file:///cache/a.jpg');
  expect(store.downloadFile).not.toHaveBeenCalled();
});

test('shares one download between concurrent requests', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store);

  await Promise.all([
    cache.resolveUri(buildRequest('a.jpg')),
    cache.resolveUri(buildRequest('a.jpg')),
  ]);

  expect(store.downloadFile).toHaveBeenCalledTimes(1);
});

test('returns the URI synchronously once the file is cached', async () => {
  const cache = createMediaCache(createMemoryStore());
  expect(cache.getCachedUri('/media/a.jpg')).toBeNull();

  await cache.resolveUri(buildRequest('a.jpg'));

  expect(cache.getCachedUri('/media/a.jpg')).toBe('file:///cache/a.jpg');
});

test('evicts the least recently used file above the size limit', async () => {
  const store = createMemoryStore(['a.jpg', 'b.jpg']);
  const cache = createMediaCache(store, MAX_SIZE_BYTES);
  await cache.resolveUri(buildRequest('a.jpg'));

  await cache.resolveUri(buildRequest('c.jpg'));

  expect([...store.names]).toEqual(['a.jpg', 'c.jpg']);
});

test('keeps a single file that exceeds the size limit', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store, FILE_SIZE_BYTES - 1);

  await cache.resolveUri(buildRequest('a.mp4'));

  expect([...store.names]).toEqual(['a.mp4']);
});

test('downloads a file again after the operating system purged it', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store);
  await cache.resolveUri(buildRequest('a.jpg'));
  store.names.clear();

  await cache.resolveUri(buildRequest('a.jpg'));

  expect([...store.names]).toEqual(['a.jpg']);
});

test.each(['downloadFile', 'listFiles'])(
  'recovers on the next request after %s fails',
  async method => {
    const store = createMemoryStore();
    store[method].mockRejectedValueOnce(new Error('I/O error'));
    const cache = createMediaCache(store);
    await expect(cache.resolveUri(buildRequest('a.jpg'))).rejects.toMatchObject(
      { code: 'download_failed' },
    );

    const uri = await cache.resolveUri(buildRequest('a.jpg'));

    expect(uri).toBe('file:///cache/a.jpg');
  },
);

test('remove deletes only the named file', async () => {
  const store = createMemoryStore(['a.jpg', 'b.jpg']);

  await createMediaCache(store).remove('/api/media/a.jpg');

  expect([...store.names]).toEqual(['b.jpg']);
});

test('clear discards a download that finishes afterwards', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store);
  store.downloadFile.mockImplementationOnce(async name => {
    await cache.clear();
    store.names.add(name);
    return buildFile(name);
  });

  await expect(cache.resolveUri(buildRequest('a.jpg'))).rejects.toMatchObject({
    code: 'download_failed',
  });

  expect(store.names.size).toBe(0);
});
