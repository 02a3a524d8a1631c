const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute path of `relativePath` in the repository. */
function resolveProjectPath(relativePath) {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

module.exports = { PROJECT_DIRECTORY, resolveProjectPath };
