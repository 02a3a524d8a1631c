const fs = require('node:fs/promises');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { withTemporaryDirectory } = require('../support/temporaryDirectory');
const { dropDatabase } = require('./database');
const { startProcess } = require('./processes');

const SHUTDOWN_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 50;
/** A process that drops root, such as PostgreSQL, must reach its subdirectory. */
const DIRECTORY_MODE = 0o711;

/** Returns whether the process group exists. */
function signalProcessGroup(groupId, signal) {
  try {
    return process.kill(-groupId, signal);
  } catch (error) {
    // macOS reports EPERM for a group that holds only zombie processes.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') {
      throw error;
    }
    return false;
  }
}

/** SIGINT precedes SIGKILL so that PostgreSQL releases its shared memory. */
async function stopProcessGroup(groupId) {
  const deadline = Date.now() + SHUTDOWN_TIMEOUT_MS;
  signalProcessGroup(groupId, 'SIGINT');
  while (signalProcessGroup(groupId, 0) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
  }
  signalProcessGroup(groupId, 'SIGKILL');
}

async function dropListedDatabases(listPath) {
  const list = await fs.readFile(listPath, 'utf8');
  await Promise.all(list.split('\n').filter(Boolean).map(dropDatabase));
}

/**
 * Runs Node in a process group and a `TMPDIR` of its own, until it exits or
 * `interruption` resolves. Then removes the processes, temporary files and
 * temporary databases that remain.
 *
 * @returns {Promise<number | string>} The exit status, or `interruption`'s value.
 */
function runIsolated(nodeArguments, interruption) {
  return withTemporaryDirectory(async directory => {
    const databaseListPath = path.join(directory, 'databases.txt');
    await fs.writeFile(databaseListPath, '');
    await fs.chmod(directory, DIRECTORY_MODE);
    const child = startProcess(process.execPath, nodeArguments, {
      detached: true,
      env: { TMPDIR: directory, KHAYAL_DATABASE_LIST_PATH: databaseListPath },
    });

    const status = await Promise.race([child.exitStatus, interruption]);
    await stopProcessGroup(child.processId);
    await dropListedDatabases(databaseListPath);
    return status;
  });
}

module.exports = { runIsolated };
