const { randomUUID } = require('node:crypto');

const catalog = require('../../server/data/catalog.json');
const { ApiError, findById } = require('./http');

/** Returns the `{ plan, creditBalance, periodEnd }` that `user` spends from. */
function getBalance(user) {
  return (user.team?.owner ?? user).balance;
}

function getPlan(user) {
  return findById(catalog.plans, getBalance(user).plan);
}

function addLedgerEntry(user, entry) {
  const balance = getBalance(user);
  balance.creditBalance += entry.delta;
  user.ledger.unshift({
    id: randomUUID(),
    userId: user.id,
    teamId: user.team?.id ?? null,
    plan: balance.plan,
    jobId: null,
    refundedReason: null,
    at: new Date(),
    ...entry,
  });
}

function grantCredits(user, { plan, periodEnd }) {
  user.balance = { plan, periodEnd, creditBalance: 0 };
  addLedgerEntry(user, {
    reason: 'grant',
    delta: getPlan(user).monthlyCredits,
  });
}

function chargeCredits(user, { reason, jobIds, costPerJob }) {
  if (getBalance(user).creditBalance < costPerJob * jobIds.length) {
    throw new ApiError(402, 'insufficient_credits');
  }
  const at = new Date();
  for (const jobId of jobIds) {
    addLedgerEntry(user, { reason, jobId, at, delta: -costPerJob });
  }
}

function refundCharge(user, jobId) {
  const charge = user.ledger.find(entry => entry.jobId === jobId);
  addLedgerEntry(user, {
    reason: 'refund',
    refundedReason: charge.reason,
    jobId,
    delta: -charge.delta,
  });
}

/** Calls `createResult` unless `request` repeats an `Idempotency-Key`. */
function runIdempotently(request, createResult) {
  const results = request.user.resultsByIdempotencyKey;
  const key = request.get('Idempotency-Key') ?? randomUUID();
  if (!results.has(key)) {
    results.set(key, createResult());
  }
  return results.get(key);
}

module.exports = {
  chargeCredits,
  getBalance,
  getPlan,
  grantCredits,
  refundCharge,
  runIdempotently,
};
