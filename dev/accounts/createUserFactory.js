const { randomUUID } = require('node:crypto');

const { TestUser } = require('./TestUser');

/**
 * Returns `createUser({ plan, language, email })`, which signs in with a mailed
 * code and buys `plan` unless the account already has it.
 */
function createUserFactory({ client, mailbox, receipts }) {
  return async function createUser({
    plan = 'free',
    language = 'en',
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
  } = {}) {
    await client.post('/auth/code', { email, language });
    const code = await mailbox.waitForCode(email);
    const session = await client.post('/auth/verify', { email, code });
    const user = new TestUser(client, session);

    if (plan !== 'free' && plan !== session.account.plan) {
      const entitlement = receipts.issueReceipt({ userId: user.id, plan });
      await user.request('PUT', '/account/entitlement', entitlement);
    }
    return user;
  };
}

module.exports = { createUserFactory };
