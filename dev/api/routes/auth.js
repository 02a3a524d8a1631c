const { randomInt } = require('node:crypto');
const { Router } = require('express');

const { ApiError } = require('../http');
const { createSession, createUser, normalizeEmail } = require('../users');

function createSignInRouter(state) {
  const router = Router();
  const codeRequestsByEmail = new Map();

  router.post('/auth/code', ({ body }, response) => {
    const email = normalizeEmail(body.email);
    const code = String(randomInt(100_000, 1_000_000));
    codeRequestsByEmail.set(email, { code, language: body.language });
    state.mailbox.addMessage({
      to: email,
      subject: 'Your Khayal sign-in code',
      text: `Your code is ${code}.`,
    });
    response.sendStatus(204);
  });

  router.post('/auth/verify', ({ body }, response) => {
    const email = normalizeEmail(body.email);
    const codeRequest = codeRequestsByEmail.get(email);
    if (!codeRequest || codeRequest.code !== body.code) {
      throw new ApiError(401, 'invalid_code');
    }
    codeRequestsByEmail.delete(email);
    let user = state.users.find(candidate => candidate.email === email);
    if (!user) {
      user = createUser({ email, language: codeRequest.language });
      state.users.push(user);
    }
    response.json(createSession(state, user));
  });

  return router;
}

/** Returns middleware that sets `request.token` and `request.user`, or throws 401. */
function requireSession(state) {
  return (request, _response, next) => {
    request.token = request.get('Authorization')?.replace('Bearer ', '');
    request.user = state.usersByToken.get(request.token);
    if (!state.users.includes(request.user)) {
      throw new ApiError(401, 'unauthorized');
    }
    next();
  };
}

module.exports = { createSignInRouter, requireSession };
