const express = require('express');

const { TEST_ACCOUNTS } = require('../accounts/testAccounts');
const { CAPABILITIES } = require('../providers/ProviderSimulator');

const GENERATING_CAPABILITIES = CAPABILITIES.filter(
  capability => capability !== 'moderation',
);

/** Returns the HTTP interface to the stand-ins, for the preview and FakeBilling. */
function createControlApp({ providers, mailbox, receipts }) {
  const app = express().use(express.json());
  const getBehaviors = () =>
    Object.fromEntries(
      CAPABILITIES.map(capability => [
        capability,
        providers.getBehavior(capability),
      ]),
    );

  app.get('/test-accounts', (_request, response) => {
    response.json({ items: Object.values(TEST_ACCOUNTS) });
  });

  app.get('/mailbox', ({ query }, response) => {
    response.json({ items: mailbox.listMessages(query.email) });
  });

  app.post('/receipts', ({ body }, response) => {
    response.json(receipts.issueReceipt(body));
  });

  app.get('/receipts/:userId', ({ params }, response) => {
    response.json(receipts.findLatestEntitlement(params.userId));
  });

  app.get('/switches', (_request, response) => response.json(getBehaviors()));

  app.put('/switches', ({ body }, response) => {
    const capabilities = body.capability
      ? [body.capability]
      : GENERATING_CAPABILITIES;
    for (const capability of capabilities) {
      providers.setBehavior(capability, body.behavior);
    }
    response.json(getBehaviors());
  });

  return app;
}

module.exports = { createControlApp };
