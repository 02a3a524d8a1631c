const express = require('express');

const { FIXTURES } = require('./fixtures');

/** Returns the HTTP interface through which `hooks.py` creates fixtures. */
function createFixtureApp(stack) {
  const app = express();
  for (const [operationId, prepareFixture] of Object.entries(FIXTURES)) {
    app.post(`/${operationId}`, async (_request, response) => {
      const user = await stack.createUser({ plan: 'business' });
      const fixture = await prepareFixture(user, stack);
      const file = fixture.file?.toString('base64');
      response.json({ token: user.token, ...fixture, file });
    });
  }
  return app;
}

module.exports = { createFixtureApp };
