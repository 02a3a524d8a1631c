const express = require('express');

const { version } = require('../../package.json');
const catalogData = require('../../server/data/catalog.json');
const { ApiError, sendApiError } = require('./http');
const { createAccountRouter } = require('./routes/account');
const { createSignInRouter, requireSession } = require('./routes/auth');
const { createConversationRouter } = require('./routes/conversations');
const { createCreationRouter } = require('./routes/creations');
const { createDocumentRouter } = require('./routes/documents');
const { createMediaRouter } = require('./routes/media');
const { createMessageRouter } = require('./routes/messages');
const {
  createPasskeyRouter,
  createPasskeySignInRouter,
} = require('./routes/passkeys');
const { createPromptRouter } = require('./routes/prompts');
const { createReportRouter } = require('./routes/reports');
const { createTeamRouter } = require('./routes/team');
const { createVoiceRouter } = require('./routes/voices');

/**
 * Returns the app's routes over in-memory state, for screen tests and for work
 * without Rust or PostgreSQL. It enforces only the rules that screens react to.
 */
function createApiStandIn({ providers, mailbox, receipts }) {
  const catalog = {
    ...structuredClone(catalogData),
    capabilities: {
      vision: true,
      image: true,
      video: true,
      speech: true,
      transcription: true,
      cloning: true,
      passkeys: true,
      billing: true,
    },
  };
  const state = {
    providers,
    mailbox,
    receipts,
    users: [],
    invites: [],
    usersByToken: new Map(),
  };

  const app = express()
    .use(express.json({ limit: '1mb' }))
    .get('/health', (_request, response) => response.json({ version }))
    .get('/catalog', (_request, response) => response.json(catalog))
    .use(createSignInRouter(state))
    .use(createPasskeySignInRouter(state))
    .use(requireSession(state))
    .use(createAccountRouter(state))
    .use(createPasskeyRouter())
    .use(createTeamRouter(state))
    .use(createConversationRouter())
    .use(createMessageRouter(state))
    .use(createCreationRouter(state))
    .use(createVoiceRouter(state))
    .use(createDocumentRouter(state))
    .use(createMediaRouter())
    .use(createPromptRouter())
    .use(createReportRouter())
    .use((_request, _response, next) => next(new ApiError(404, 'not_found')))
    .use(sendApiError);

  return { app, catalog, users: state.users };
}

module.exports = { createApiStandIn };
