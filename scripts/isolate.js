// Runs the script that its arguments name, and removes what that leaves behind.

const { constants } = require('node:os');

const { runIsolated } = require('../dev/stack/runIsolated');
const { runScript } = require('./runScript');

const INTERRUPT_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGQUIT', 'SIGTERM'];
const SIGNAL_EXIT_CODE_OFFSET = 128;

/** The listeners remain, so that a second signal cannot abort the cleanup. */
function waitForSignal() {
  return new Promise(resolve => {
    INTERRUPT_SIGNALS.forEach(signalName => process.on(signalName, resolve));
  });
}

runScript(async () => {
  const status = await runIsolated(process.argv.slice(2), waitForSignal());
  process.exitCode = Number.isInteger(status)
    ? status
    : SIGNAL_EXIT_CODE_OFFSET + constants.signals[status];
});
