const { Router } = require('express');

const { createSceneSelector, renderImage } = require('../content/images');
const { simulateRequest } = require('./outcomes');

function createImageRouter(providers) {
  const selectScene = createSceneSelector();

  return Router().post(
    '/images/generations',
    simulateRequest(providers, 'image'),
    async (request, response) => {
      const [width, height] = request.body.size.split('x').map(Number);
      const sceneName = selectScene(request.body.prompt);
      const image = await renderImage({ sceneName, width, height });
      response.json({ data: [{ b64_json: image.toString('base64') }] });
    },
  );
}

module.exports = { createImageRouter };
