const getPort = require('get-port');
const which = require('which');

const { LOOPBACK_ADDRESS } = require('../support/httpServer');
const { SetupError } = require('./SetupError');
const { readEnvironment } = require('./environment');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const RUST_BUILD_TOOLS = {
  cargo: 'Rust from https://rustup.rs',
  cc: 'a C compiler',
  make: 'make',
};

function findExecutable(command) {
  return which.sync(command, { nothrow: true });
}

function hasFfmpeg() {
  return ['ffmpeg', 'ffprobe'].every(findExecutable);
}

/** `products` maps each command to the product that provides it. */
function requireCommands(products) {
  for (const [command, product] of Object.entries(products)) {
    if (!findExecutable(command)) {
      throw new SetupError(`${command} is not on PATH. Install ${product}.`);
    }
  }
}

function requireRustBuildTools() {
  requireCommands(RUST_BUILD_TOOLS);
}

function findChromium() {
  const { CHROMIUM_PATH } = readEnvironment();
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      `${commands[0]} was not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Resolves with `preferredPort` if it is free, and otherwise with any free port. */
function findFreePort(preferredPort) {
  return getPort({ host: LOOPBACK_ADDRESS, port: preferredPort });
}

async function requireFreePort(port, variableName) {
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${variableName} must be a number from 1 to 65535.`);
  }
  if ((await findFreePort(port)) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} in .env.`,
    );
  }
}

module.exports = {
  findChromium,
  findFreePort,
  hasFfmpeg,
  requireCommands,
  requireFreePort,
  requireRustBuildTools,
};
