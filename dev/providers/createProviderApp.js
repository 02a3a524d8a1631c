const express = require('express');

const {
  createCloningRouter,
  createSpeechRouter,
  createTranscriptionRouter,
} = require('./routes/audio');
const { createChatRouter } = require('./routes/chat');
const { createImageRouter } = require('./routes/images');
const { createModerationRouter } = require('./routes/moderation');
const { createVideoRouter } = require('./routes/videos');

/**
 * Returns a stand-in for every AI provider. It speaks the OpenAI-compatible
 * protocol under one base URL per capability, `/<capability>/v1`.
 *
 * @param {import('./ProviderSimulator').ProviderSimulator} providers
 */
function createProviderApp(providers) {
  return express()
    .use(express.json({ limit: '50mb' }))
    .use('/chat/v1', createChatRouter(providers, 'chat'))
    .use('/vision/v1', createChatRouter(providers, 'vision'))
    .use('/moderation/v1', createModerationRouter(providers))
    .use('/image/v1', createImageRouter(providers))
    .use('/video/v1', createVideoRouter(providers))
    .use('/speech/v1', createSpeechRouter(providers))
    .use('/transcription/v1', createTranscriptionRouter(providers))
    .use('/cloning/v1', createCloningRouter(providers))
    .use('/cloning/v1', createSpeechRouter(providers));
}

module.exports = { createProviderApp };
