const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { text } = require('node:stream/consumers');

const { SetupError } = require('./SetupError');
const { PROJECT_DIRECTORY } = require('./paths');

/**
 * Starts a child process in the project directory, with `env` added to this
 * process's variables. It receives SIGTERM when this process exits.
 */
function startProcess(
  command,
  commandArguments,
  { env, ...spawnOptions } = {},
) {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
    ...spawnOptions,
  });
  const terminateChild = () => child.kill();
  process.on('exit', terminateChild);
  const exitStatus = once(child, 'close').then(([exitCode, signalName]) => {
    process.off('exit', terminateChild);
    return exitCode ?? signalName;
  });

  return {
    processId: child.pid,
    stdout: child.stdout,
    stderr: child.stderr,
    exitStatus,
    async stop(signalName = 'SIGTERM') {
      child.kill(signalName);
      await exitStatus;
    },
  };
}

async function requireSuccess({ exitStatus }, command, commandArguments) {
  const status = await exitStatus;
  if (status !== 0) {
    const commandLine = [command, ...commandArguments].join(' ');
    throw new SetupError(`${commandLine} exited with status ${status}.`);
  }
}

/** Runs a command with its output in the terminal. */
async function runCommand(command, commandArguments, env) {
  const child = startProcess(command, commandArguments, { env });
  await requireSuccess(child, command, commandArguments);
}

/** Runs a command and resolves with its standard output. */
async function readCommandOutput(command, commandArguments) {
  const stdio = ['ignore', 'pipe', 'inherit'];
  const child = startProcess(command, commandArguments, { stdio });
  const [output] = await Promise.all([
    text(child.stdout),
    requireSuccess(child, command, commandArguments),
  ]);
  return output;
}

module.exports = { readCommandOutput, runCommand, startProcess };
