const { randomUUID } = require('node:crypto');
const { addMonths } = require('date-fns/addMonths');
const jwt = require('jsonwebtoken');

/** Stands in for an app store: signs receipts and remembers each user's latest. */
class ReceiptIssuer {
  #secret;
  #latestEntitlements = new Map();

  /** @param {string} secret The server's `BILLING_RECEIPT_SECRET`. */
  constructor(secret) {
    this.#secret = secret;
  }

  /** Returns the entitlement `{ plan, periodEnd, receipt }` for one month. */
  issueReceipt({ userId, plan }) {
    const exp = Math.floor(addMonths(new Date(), 1).getTime() / 1000);
    const claims = { sub: userId, jti: randomUUID(), plan, exp };
    const entitlement = {
      plan,
      periodEnd: new Date(exp * 1000).toISOString(),
      receipt: jwt.sign(claims, this.#secret),
    };
    this.#latestEntitlements.set(userId, entitlement);
    return entitlement;
  }

  findLatestEntitlement(userId) {
    return this.#latestEntitlements.get(userId) ?? null;
  }
}

module.exports = { ReceiptIssuer };
