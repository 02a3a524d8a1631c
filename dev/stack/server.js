const readline = require('node:readline');
const { text } = require('node:stream/consumers');

const { SetupError } = require('./SetupError');
const { readEnvironment } = require('./environment');
const { requireRustBuildTools } = require('./prerequisites');
const { readCommandOutput, runCommand, startProcess } = require('./processes');

const CRATE_ARGUMENTS = ['--manifest-path', 'server/Cargo.toml', '--locked'];

function runCargo(subcommand, cargoArguments, env) {
  requireRustBuildTools();
  const allArguments = [subcommand, ...CRATE_ARGUMENTS, ...cargoArguments];
  return runCommand('cargo', allArguments, env);
}

/**
 * Resolves with `KHAYAL_SERVER_BINARY` if it is set. Otherwise builds the
 * server, with Cargo's progress in the terminal, and resolves with its path.
 */
async function buildServer({ profile = 'dev' } = {}) {
  const { KHAYAL_SERVER_BINARY } = readEnvironment();
  if (KHAYAL_SERVER_BINARY) {
    return KHAYAL_SERVER_BINARY;
  }
  requireRustBuildTools();
  const cargoMessages = await readCommandOutput('cargo', [
    'build',
    ...CRATE_ARGUMENTS,
    `--profile=${profile}`,
    '--message-format=json-render-diagnostics',
  ]);
  return cargoMessages
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .find(({ target }) => target?.name === 'khayal-server').executable;
}

/** Starts `khayal-server serve` with `settings`, and resolves once it listens. */
async function startServer({ binaryPath, settings, onLogEntry }) {
  const server = startProcess(binaryPath, ['serve'], {
    env: {
      ...settings,
      // A configuration error is reported as its message, without a backtrace.
      RUST_LIB_BACKTRACE: '0',
      // The listener's log entry announces the address, at any configured level.
      RUST_LOG: `${
        settings.RUST_LOG ?? 'info'
      },khayal_server::http::listener=info`,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const failure = Promise.all([server.exitStatus, text(server.stderr)]).then(
    ([status, errorOutput]) =>
      new SetupError(
        `khayal-server exited with status ${status}. ${errorOutput.trim()}`,
      ),
  );

  const address = await new Promise((resolve, reject) => {
    failure.then(reject, reject);
    readline.createInterface(server.stdout).on('line', line => {
      const logEntry = JSON.parse(line);
      onLogEntry?.(logEntry);
      if (logEntry.fields.message === 'listening') {
        resolve(logEntry.fields.address);
      }
    });
  });
  const { processId, stop } = server;
  return { url: `https://${address}`, processId, failure, stop };
}

module.exports = { buildServer, runCargo, startServer };
