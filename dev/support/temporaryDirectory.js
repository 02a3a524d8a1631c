const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

function createTemporaryDirectory() {
  return fs.mkdtemp(path.join(os.tmpdir(), 'khayal-'));
}

function removeDirectory(directory) {
  return fs.rm(directory, { recursive: true, force: true });
}

/** Calls `callback` with a new directory, and removes the directory afterwards. */
async function withTemporaryDirectory(callback) {
  const directory = await createTemporaryDirectory();
  try {
    return await callback(directory);
  } finally {
    await removeDirectory(directory);
  }
}

module.exports = {
  createTemporaryDirectory,
  removeDirectory,
  withTemporaryDirectory,
};
