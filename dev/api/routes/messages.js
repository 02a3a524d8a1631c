const path = require('node:path');
const { Router } = require('express');

const { Reply } = require('../Reply');
const { runIdempotently } = require('../credits');
const { findById, parseUpload, requireFound } = require('../http');
const { addMediaFile } = require('../media');
const { buildPrompt, listMessages } = require('../messages');
const { buildPage } = require('../pagination');
const { transcribeRecording } = require('./voices');

function findReply({ user, params }) {
  return requireFound(user.replies.get(params.id));
}

function createMessageRouter({ providers }) {
  const router = Router();

  function startReply(request, options) {
    return runIdempotently(request, () => {
      const reply = new Reply({ user: request.user, ...options });
      reply.generate(providers);
      return reply;
    });
  }

  router.get('/conversations/:id/messages', (request, response) => {
    const { user, params, query } = request;
    const conversation = findById(user.conversations, params.id);
    const messages = listMessages(user, conversation.id);
    response.json(buildPage(messages, ['turnNumber'], query));
  });

  router.post('/conversations/:id/messages', (request, response) => {
    const { text, attachmentId } = request.body;
    const prompt = buildPrompt(request.user, {
      conversationId: request.params.id,
      text,
      attachmentUrl: attachmentId ? `/media/${attachmentId}.jpg` : null,
    });
    startReply(request, { prompt }).streamTo(response);
  });

  router.post(
    '/conversations/:id/voice-turns',
    parseUpload,
    async (request, response) => {
      const prompt = buildPrompt(request.user, {
        conversationId: request.params.id,
        text: await transcribeRecording(providers),
      });
      startReply(request, { prompt, isSpoken: true }).streamTo(response);
    },
  );

  router.post('/messages/:id/regenerate', (request, response) => {
    const { prompt, isSpoken } = findReply(request);
    startReply(request, { prompt, isSpoken }).streamTo(response);
  });

  router.post('/messages/:id/edit', (request, response) => {
    const { user, params, body } = request;
    const original = findById(user.messages, params.id);
    const prompt = buildPrompt(user, {
      conversationId: original.conversationId,
      turnNumber: original.turnNumber,
      attachmentUrl: original.attachmentUrl,
      text: body.text,
    });
    startReply(request, { prompt }).streamTo(response);
  });

  router.get('/messages/:id/stream', (request, response) => {
    findReply(request).streamTo(response);
  });

  router.post('/messages/:id/stop', (request, response) => {
    findReply(request).finish('stopped');
    response.sendStatus(204);
  });

  router.post('/attachments', parseUpload, ({ user, file }, response) => {
    const url = addMediaFile(user, 'jpg', () => file.buffer);
    response.status(201).json({ id: path.parse(url).name, url });
  });

  return router;
}

module.exports = { createMessageRouter };
