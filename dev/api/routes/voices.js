const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { costs } = require('../../../server/data/catalog.json');
const { renderSpeech } = require('../../providers/content/speech');
const stockVoices = require('../../providers/content/stockVoices.json');
const { chargeCredits, getPlan, runIdempotently } = require('../credits');
const { ApiError, findById, parseUpload, removeById } = require('../http');
const { addMediaFile } = require('../media');

const PREVIEW_SECONDS = 3;
const SAMPLE_SECONDS = 45;

function listVoices(user, language = user.preferences.language) {
  const localizedStockVoices = stockVoices.map(voice => ({
    id: voice.id,
    kind: 'stock',
    name: voice[language].name,
    description: voice[language].description,
    previewUrl: `/voice-previews/${voice.id}-${language}.wav`,
    isLocked: false,
    sampleSeconds: null,
    consentAt: null,
  }));
  return [...localizedStockVoices, ...user.voices];
}

async function callProvider(providers, capability) {
  if ((await providers.runRequest(capability)) !== 'done') {
    throw new ApiError(503, 'provider_failed');
  }
}

async function transcribeRecording(providers) {
  await callProvider(providers, 'transcription');
  if (!providers.transcript) {
    throw new ApiError(422, 'no_speech');
  }
  return providers.transcript;
}

function addClonedVoice(user, { name, consent }) {
  const { clonedVoiceLimit } = getPlan(user);
  if (clonedVoiceLimit === 0) {
    throw new ApiError(402, 'plan_required');
  }
  if (consent !== 'true') {
    throw new ApiError(422, 'validation_failed');
  }
  if (user.voices.length >= clonedVoiceLimit) {
    throw new ApiError(422, 'voice_limit_reached', clonedVoiceLimit);
  }
  const voice = {
    id: randomUUID(),
    kind: 'cloned',
    name,
    description: null,
    previewUrl: addMediaFile(user, 'wav', () => renderSpeech(PREVIEW_SECONDS)),
    isLocked: false,
    sampleSeconds: SAMPLE_SECONDS,
    consentAt: new Date(),
  };
  chargeCredits(user, {
    reason: 'clone',
    jobIds: [voice.id],
    costPerJob: costs.voiceClone,
  });
  user.voices.unshift(voice);
  return voice;
}

function createVoiceRouter({ providers }) {
  const router = Router();

  router.get('/voices', ({ user, query }, response) => {
    const items = listVoices(user, query.language);
    response.json({ items, nextCursor: null });
  });

  router.post('/voices', parseUpload, async (request, response) => {
    await callProvider(providers, 'cloning');
    const voice = runIdempotently(request, () =>
      addClonedVoice(request.user, request.body),
    );
    response.status(201).json(voice);
  });

  router.patch('/voices/:id', ({ user, params, body }, response) => {
    response.json(Object.assign(findById(user.voices, params.id), body));
  });

  router.delete('/voices/:id', ({ user, params }, response) => {
    removeById(user.voices, params.id);
    response.sendStatus(204);
  });

  router.get('/voice-previews/:fileName', (_request, response) => {
    response.type('wav').send(renderSpeech(PREVIEW_SECONDS));
  });

  router.post('/transcriptions', parseUpload, async (_request, response) => {
    response.json({ text: await transcribeRecording(providers) });
  });

  return router;
}

module.exports = { createVoiceRouter, listVoices, transcribeRecording };
