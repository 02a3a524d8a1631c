const { Router } = require('express');

const { PROVIDER_ERRORS } = require('./outcomes');

function createModerationRouter(providers) {
  return Router().post('/moderations', async (_request, response) => {
    const outcome = await providers.runRequest('moderation');
    if (outcome === 'failed') {
      const { status, error } = PROVIDER_ERRORS.failed;
      response.status(status).json({ error });
      return;
    }
    response.json({ results: [{ flagged: outcome === 'blocked' }] });
  });
}

module.exports = { createModerationRouter };
