const { Router } = require('express');
const multer = require('multer');

const { getSpeechDuration, renderSpeech } = require('../content/speech');
const { simulateRequest } = require('./outcomes');

function createSpeechRouter(providers) {
  return Router().post(
    '/audio/speech',
    simulateRequest(providers, 'speech'),
    ({ body }, response) =>
      response.type('wav').send(renderSpeech(getSpeechDuration(body.input))),
  );
}

function createTranscriptionRouter(providers) {
  return Router().post(
    '/audio/transcriptions',
    multer().single('file'),
    simulateRequest(providers, 'transcription'),
    (_request, response) => response.json({ text: providers.transcript }),
  );
}

function createCloningRouter(providers) {
  return Router()
    .post(
      '/audio/voices',
      multer().single('audio_sample'),
      simulateRequest(providers, 'cloning'),
      ({ body }, response) =>
        response.json({ success: true, voice: { name: body.name } }),
    )
    .delete('/audio/voices/:name', (_request, response) =>
      response.json({ success: true }),
    );
}

module.exports = {
  createCloningRouter,
  createSpeechRouter,
  createTranscriptionRouter,
};
