const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { createSceneSelector } = require('../../providers/content/images');
const { CREATION_KINDS } = require('../creationKinds');
const {
  chargeCredits,
  getBalance,
  getPlan,
  refundCharge,
  runIdempotently,
} = require('../credits');
const { ApiError, findById, removeById } = require('../http');
const { buildPage } = require('../pagination');
const { listVoices } = require('./voices');

const ERROR_CODES = { failed: 'generation_failed', blocked: 'content_blocked' };

function addCreations(user, { kind, prompt, params }) {
  if (kind === 'video' && !getPlan(user).includesVideo) {
    throw new ApiError(402, 'plan_required');
  }
  const { reason, getCost } = CREATION_KINDS[kind];
  const voice = params.voiceId && findById(listVoices(user), params.voiceId);
  const requestId = randomUUID();
  const cost = getCost({ prompt, params });
  const creations = Array.from({ length: params.imageCount ?? 1 }, () => ({
    id: randomUUID(),
    userId: user.id,
    requestId,
    kind,
    prompt,
    params,
    cost,
    status: 'queued',
    errorCode: null,
    fileUrl: null,
    thumbUrl: null,
    durationSeconds: null,
    waveform: null,
    voiceProfileId: voice?.kind === 'cloned' ? voice.id : null,
    voiceName: voice?.name ?? null,
    hidden: false,
    createdAt: new Date(),
  }));
  const jobIds = creations.map(({ id }) => id);
  chargeCredits(user, { reason, jobIds, costPerJob: cost });
  user.creations.unshift(...creations);
  return creations;
}

function matchesFilter({ kind, status }, query) {
  const isUnfinished = status === 'queued' || status === 'running';
  return (
    (!query.kind || query.kind === kind) &&
    (query.unfinished !== 'true' || isUnfinished)
  );
}

function createCreationRouter({ providers }) {
  const router = Router();
  const selectScene = createSceneSelector();

  async function runJob(user, creation) {
    const { id, kind, prompt } = creation;
    creation.status = 'running';
    creation.status = await providers.runRequest(
      kind === 'audio' ? 'speech' : kind,
    );
    if (creation.status === 'done') {
      const { buildOutput } = CREATION_KINDS[kind];
      Object.assign(creation, buildOutput(user, creation, selectScene(prompt)));
    } else {
      creation.errorCode = ERROR_CODES[creation.status];
      refundCharge(user, id);
    }
  }

  router.get('/creations', ({ user, query }, response) => {
    const creations = user.creations.filter(creation =>
      matchesFilter(creation, query),
    );
    response.json(buildPage(creations, ['createdAt'], query));
  });

  router.post('/creations', (request, response) => {
    const { user, body } = request;
    const items = runIdempotently(request, () => addCreations(user, body));
    const { creditBalance } = getBalance(user);
    response.status(201).json({ items, creditBalance });
    items
      .filter(({ status }) => status === 'queued')
      .forEach(creation => runJob(user, creation));
  });

  router.get('/creations/:id', ({ user, params }, response) => {
    response.json(findById(user.creations, params.id));
  });

  router.delete('/creations/:id', ({ user, params }, response) => {
    removeById(user.creations, params.id);
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createCreationRouter };
