const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

/** Polls `getResult` until it resolves with a truthy value, and returns that. */
async function waitUntil(description, getResult) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms until ${description}`);
}

module.exports = { waitUntil };
