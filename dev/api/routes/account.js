const { randomUUID } = require('node:crypto');
const { Router } = require('express');
const { strToU8, zipSync } = require('fflate');

const { grantCredits } = require('../credits');
const { ApiError, removeById } = require('../http');
const { buildPage } = require('../pagination');
const { buildAccount } = require('../users');

function createAccountRouter(state) {
  const router = Router();
  const redeemedReceipts = new Set();

  router.delete('/auth/session', ({ token }, response) => {
    state.usersByToken.delete(token);
    response.sendStatus(204);
  });

  router.get('/account', ({ user }, response) => {
    response.json(buildAccount(state, user));
  });

  router.patch('/account', ({ user, body }, response) => {
    Object.assign(user.preferences, body);
    response.json(buildAccount(state, user));
  });

  router.delete('/account', ({ user }, response) => {
    removeById(state.users, user.id);
    response.sendStatus(204);
  });

  router.put('/account/entitlement', ({ user, body }, response) => {
    const entitlement = state.receipts.findLatestEntitlement(user.id);
    if (!entitlement || entitlement.receipt !== body.receipt) {
      throw new ApiError(422, 'invalid_receipt');
    }
    if (!redeemedReceipts.has(body.receipt)) {
      redeemedReceipts.add(body.receipt);
      user.team =
        entitlement.plan === 'business'
          ? { id: randomUUID(), owner: user }
          : null;
      grantCredits(user, entitlement);
    }
    response.json(buildAccount(state, user));
  });

  router.get('/account/ledger', ({ user, query }, response) => {
    response.json(buildPage(user.ledger, ['at'], query));
  });

  router.get('/account/export', ({ user }, response) => {
    const archive = zipSync({
      'account.json': strToU8(JSON.stringify(buildAccount(state, user))),
      'messages.json': strToU8(JSON.stringify(user.messages)),
    });
    response.attachment('khayal-export.zip').send(Buffer.from(archive));
  });

  return router;
}

module.exports = { createAccountRouter };
