const { randomBytes, randomUUID } = require('node:crypto');
const { Router } = require('express');

const { ApiError, removeById } = require('../http');
const { createSession } = require('../users');

const RELYING_PARTY = { id: 'localhost', name: 'Khayal' };
const ES256_ALGORITHM_ID = -7;

function buildChallenge(options) {
  const challenge = randomBytes(32).toString('base64url');
  return { challengeId: randomUUID(), publicKey: { challenge, ...options } };
}

function buildPasskey({ id, createdAt, lastUsedAt }) {
  return { id, createdAt, lastUsedAt };
}

/** Identifies the user by credential id alone: no signature is verified. */
function createPasskeySignInRouter(state) {
  const router = Router();

  router.post('/auth/passkey/options', (_request, response) => {
    response.json(
      buildChallenge({
        rpId: RELYING_PARTY.id,
        allowCredentials: [],
        userVerification: 'required',
      }),
    );
  });

  router.post('/auth/passkey/verify', ({ body }, response) => {
    const isPresented = ({ credentialId }) =>
      credentialId === body.credential.id;
    const user = state.users.find(({ passkeys }) => passkeys.some(isPresented));
    if (!user) {
      throw new ApiError(401, 'unauthorized');
    }
    user.passkeys.find(isPresented).lastUsedAt = new Date();
    response.json(createSession(state, user));
  });

  return router;
}

function createPasskeyRouter() {
  const router = Router();

  router.get('/account/passkeys', ({ user }, response) => {
    response.json({ items: user.passkeys.map(buildPasskey), nextCursor: null });
  });

  router.post('/account/passkeys/options', ({ user }, response) => {
    response.json(
      buildChallenge({
        rp: RELYING_PARTY,
        user: {
          id: Buffer.from(user.id).toString('base64url'),
          name: user.email,
          displayName: user.email,
        },
        pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM_ID }],
        authenticatorSelection: { residentKey: 'required' },
      }),
    );
  });

  router.post('/account/passkeys', ({ user, body }, response) => {
    const passkey = {
      id: randomUUID(),
      credentialId: body.credential.id,
      createdAt: new Date(),
      lastUsedAt: null,
    };
    user.passkeys.unshift(passkey);
    response.status(201).json(buildPasskey(passkey));
  });

  router.delete('/account/passkeys/:id', ({ user, params }, response) => {
    removeById(user.passkeys, params.id);
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createPasskeyRouter, createPasskeySignInRouter };
