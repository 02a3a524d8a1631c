const { Router } = require('express');

const { findConversation } = require('../content/conversations');
const { buildReply, splitSentences } = require('../content/replies');
const { parseChatRequest } = require('./chatRequest');
const { PROVIDER_ERRORS, simulateRequest } = require('./outcomes');

const SCANNED_PAGE_TEXT = `Admissions are open until 15 March. The lab opens at 9:40.

داخلے 15 مارچ تک کھلے ہیں۔ فیس 2750 روپے ہے۔`;

const FINAL_EVENTS = {
  done: { choices: [{ index: 0, delta: {}, finish_reason: 'stop' }] },
  blocked: {
    choices: [{ index: 0, delta: {}, finish_reason: 'content_filter' }],
  },
  failed: { error: PROVIDER_ERRORS.failed.error },
};

/** Answers the server's background tasks, recognized by their instructions. */
function buildCompletion({ instructions, question, language }) {
  if (instructions.startsWith('Write a title')) {
    const [userText] = question.split('\n\nAssistant:');
    return findConversation({ question: userText, language }).title;
  }
  if (instructions.startsWith('Summarize')) {
    return splitSentences(question).slice(0, 2).join(' ');
  }
  if (instructions.startsWith('Classify the image')) {
    return 'safe';
  }
  // Prompt translation and query rewriting return their input.
  return question;
}

function buildStreamedText(chatRequest) {
  return chatRequest.instructions.startsWith('Transcribe')
    ? SCANNED_PAGE_TEXT
    : buildReply(chatRequest);
}

function createChatRouter(providers, capability) {
  async function streamReply(request, response, next) {
    if (!request.body.stream) {
      next();
      return;
    }
    const writeEvent = data =>
      response.write(`data: ${JSON.stringify(data)}\n\n`);

    response.type('text/event-stream');
    const outcome = await providers.streamText(
      capability,
      buildStreamedText(parseChatRequest(request.body)),
      content => writeEvent({ choices: [{ index: 0, delta: { content } }] }),
    );
    writeEvent(FINAL_EVENTS[outcome]);
    response.end('data: [DONE]\n\n');
  }

  function sendCompletion(request, response) {
    const content = buildCompletion(parseChatRequest(request.body));
    const message = { role: 'assistant', content };
    response.json({ choices: [{ index: 0, message, finish_reason: 'stop' }] });
  }

  // The chat switch applies to replies only, so that a background title
  // request cannot consume a switch that a test set for its next reply.
  const completionHandlers =
    capability === 'chat'
      ? [sendCompletion]
      : [simulateRequest(providers, capability), sendCompletion];

  return Router().post('/chat/completions', streamReply, completionHandlers);
}

module.exports = { createChatRouter };
