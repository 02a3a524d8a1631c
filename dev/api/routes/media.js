const path = require('node:path');
const { Router } = require('express');

const { requireFound } = require('../http');

function createMediaRouter() {
  return Router().get('/media/:fileName', async (request, response) => {
    const render = requireFound(request.user.mediaRenderers.get(request.path));
    response.type(path.extname(request.path)).send(await render());
  });
}

module.exports = { createMediaRouter };
