// An in-memory react-native-fs that applies the stricter platform's rules:
// writes need an existing directory and never replace a file.
const entriesByPath = new Map();

const getDirectory = path => path.slice(0, path.lastIndexOf('/'));

function getEntry(path) {
  if (!entriesByPath.has(path)) {
    throw new Error(`File does not exist: ${path}`);
  }
  return entriesByPath.get(path);
}

function createDirectory(path) {
  if (path !== '' && !entriesByPath.has(path)) {
    createDirectory(getDirectory(path));
    entriesByPath.set(path, { isDirectory: true, mtime: new Date() });
  }
}

function createFile(path, { size = 10, mtime = new Date() } = {}) {
  getEntry(getDirectory(path));
  if (entriesByPath.has(path)) {
    throw new Error(`File already exists: ${path}`);
  }
  entriesByPath.set(path, { size, mtime });
}

/** Test controls for the mocked file system. */
export const mockDisk = {
  addFile(path, attributes) {
    createDirectory(getDirectory(path));
    createFile(path, attributes);
  },
  listFilePaths: () =>
    [...entriesByPath.keys()].filter(path => !getEntry(path).isDirectory),
  clear: () => entriesByPath.clear(),
};

export default {
  CachesDirectoryPath: '/caches',
  exists: async path => entriesByPath.has(path),
  mkdir: async path => createDirectory(path),
  stat: async path => getEntry(path),
  copyFile: async (source, target) => createFile(target, getEntry(source)),

  async moveFile(source, target) {
    createFile(target, getEntry(source));
    entriesByPath.delete(source);
  },

  readDir: async directory =>
    [...entriesByPath]
      .filter(([path]) => getDirectory(path) === directory)
      .map(([path, entry]) => ({
        ...entry,
        path,
        name: path.split('/').pop(),
      })),

  async unlink(target) {
    getEntry(target);
    [...entriesByPath.keys()]
      .filter(path => path === target || path.startsWith(`${target}/`))
      .forEach(path => entriesByPath.delete(path));
  },

  downloadFile: jest.fn(({ toFile }) => {
    createFile(toFile);
    return { promise: Promise.resolve({ statusCode: 200 }) };
  }),
};
