const { SetupError } = require('../dev/stack/SetupError');

/** Runs `main`, and prints a `SetupError` as its message alone. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}

module.exports = { runScript };
