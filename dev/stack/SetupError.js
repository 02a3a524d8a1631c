/** A failure that a developer fixes from its message, without a stack trace. */
class SetupError extends Error {}

module.exports = { SetupError };
