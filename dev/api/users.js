const { randomUUID } = require('node:crypto');
const { addMonths } = require('date-fns/addMonths');

const { getBalance, grantCredits } = require('./credits');

/** A user holds all of their own content. Every list is ordered newest first. */
function createUser({ email, language }) {
  const user = {
    id: randomUUID(),
    email,
    createdAt: new Date(),
    preferences: {
      language,
      replyLanguage: 'auto',
      defaultVoiceId: null,
      customInstructions: '',
    },
    team: null,
    ledger: [],
    passkeys: [],
    conversations: [],
    messages: [],
    creations: [],
    voices: [],
    documents: [],
    prompts: [],
    reports: [],
    replies: new Map(),
    mediaRenderers: new Map(),
    resultsByIdempotencyKey: new Map(),
  };
  grantCredits(user, { plan: 'free', periodEnd: addMonths(new Date(), 1) });
  return user;
}

function getRole(user) {
  if (!user.team) {
    return 'individual';
  }
  return user.team.owner === user ? 'owner' : 'member';
}

function buildAccount({ invites }, user) {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt,
    deletionRequestedAt: null,
    ...user.preferences,
    ...getBalance(user),
    nextPlan: null,
    teamId: user.team?.id ?? null,
    role: getRole(user),
    pendingInvites: invites
      .filter(({ email }) => email === user.email)
      .map(({ id, team, expiresAt }) => ({
        id,
        ownerEmail: team.owner.email,
        expiresAt,
      })),
  };
}

function createSession(state, user) {
  const token = randomUUID();
  state.usersByToken.set(token, user);
  return { token, account: buildAccount(state, user) };
}

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

module.exports = {
  buildAccount,
  createSession,
  createUser,
  getRole,
  normalizeEmail,
};
