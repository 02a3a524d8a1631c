const { randomUUID } = require('node:crypto');
const { Router } = require('express');
const multer = require('multer');

const { createSceneSelector } = require('../content/images');
const { renderVideo } = require('../content/videos');
const { PROVIDER_ERRORS } = require('./outcomes');

function createVideoRouter(providers) {
  const router = Router();
  const selectScene = createSceneSelector();
  const jobs = new Map();

  router.post('/videos', multer().none(), async (request, response) => {
    const job = { id: randomUUID(), status: 'in_progress', ...request.body };
    jobs.set(job.id, job);
    response.json({ id: job.id, status: 'queued' });

    const outcome = await providers.runRequest('video');
    job.status = outcome === 'done' ? 'completed' : 'failed';
    job.error = PROVIDER_ERRORS[outcome]?.error;
  });

  router.param('id', (request, response, next, id) => {
    request.job = jobs.get(id);
    if (request.job) {
      next();
    } else {
      response.status(404).json({ error: { message: `Unknown job ${id}` } });
    }
  });

  router.get('/videos/:id', ({ job }, response) => response.json(job));

  router.get('/videos/:id/content', async ({ job }, response) => {
    const [width, height] = job.size.split('x').map(Number);
    const video = await renderVideo({
      sceneName: selectScene(job.prompt),
      width,
      height,
      durationSeconds: Number(job.seconds),
    });
    response.type('mp4').send(video);
  });

  router.delete('/videos/:id', ({ job }, response) => {
    jobs.delete(job.id);
    response.json({ id: job.id, deleted: true });
  });

  return router;
}

module.exports = { createVideoRouter };
