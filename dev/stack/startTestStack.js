const {
  createTemporaryDirectory,
  removeDirectory,
} = require('../support/temporaryDirectory');
const { createServerBackend } = require('./backends');
const { createTemporaryDatabase } = require('./database');
const { startServiceGroup } = require('./startServiceGroup');
const { startStack } = require('./startStack');

/**
 * Starts the Rust server and its stand-ins on free ports, with a database and
 * a directory of their own, which `stop` deletes.
 */
function startTestStack({ binaryPath, settings, onLogEntry, preview }) {
  return startServiceGroup(async services => {
    const database = await createTemporaryDatabase();
    services.add({ stop: database.drop });
    const stateDirectory = await createTemporaryDirectory();
    services.add({ stop: () => removeDirectory(stateDirectory) });

    const startBackend = createServerBackend({
      binaryPath,
      onLogEntry,
      settings: { ...settings, DATABASE_URL: database.url },
    });
    const stack = services.add(
      await startStack({ stateDirectory, startBackend, preview }),
    );
    return { ...stack, databaseUrl: database.url };
  });
}

module.exports = { startTestStack };
