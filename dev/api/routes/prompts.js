const { randomUUID } = require('node:crypto');
const { Router } = require('express');
const builtInPromptData = require('../../../server/data/prompts.json');
const { findById, removeById } = require('../http');

const BUILT_IN_PROMPTS = builtInPromptData.map(prompt => ({
  ...prompt,
  ownerId: null,
}));

function createPromptRouter() {
  const router = Router();

  router.get('/prompts', ({ user, query }, response) => {
    const items = [
      ...(query.builtIn === 'true' ? [] : user.prompts),
      ...(query.builtIn === 'false' ? [] : BUILT_IN_PROMPTS),
    ];
    response.json({ items, nextCursor: null });
  });

  router.post('/prompts', ({ user, body }, response) => {
    const prompt = { ...body, id: randomUUID(), ownerId: user.id };
    user.prompts.unshift(prompt);
    response.status(201).json(prompt);
  });

  router.patch('/prompts/:id', ({ user, params, body }, response) => {
    response.json(Object.assign(findById(user.prompts, params.id), body));
  });

  router.delete('/prompts/:id', ({ user, params }, response) => {
    removeById(user.prompts, params.id);
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createPromptRouter };
