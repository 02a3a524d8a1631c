const PROVIDER_ERRORS = {
  failed: {
    status: 500,
    error: { code: 'server_error', message: 'The switch is set to "failed"' },
  },
  blocked: {
    status: 400,
    error: {
      code: 'moderation_blocked',
      message: 'The switch is set to "blocked"',
    },
  },
};

/** Returns middleware that answers with an error unless the outcome is `done`. */
function simulateRequest(providers, capability) {
  return async (_request, response, next) => {
    const outcome = await providers.runRequest(capability);
    if (outcome === 'done') {
      next();
      return;
    }
    const { status, error } = PROVIDER_ERRORS[outcome];
    response.status(status).json({ error });
  };
}

module.exports = { PROVIDER_ERRORS, simulateRequest };
