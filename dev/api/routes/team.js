const { randomUUID } = require('node:crypto');
const { addDays } = require('date-fns/addDays');
const { Router } = require('express');

const { getBalance, getPlan } = require('../credits');
const { ApiError, findById, removeById, requireFound } = require('../http');
const { buildAccount, getRole, normalizeEmail } = require('../users');

const INVITE_LIFETIME_DAYS = 7;

function buildMember(user) {
  const creditsUsed = user.ledger
    .filter(({ teamId, reason }) => teamId && reason !== 'grant')
    .reduce((total, { delta }) => total - delta, 0);
  const { id: userId, email } = user;
  return { userId, email, role: getRole(user), creditsUsed };
}

function buildInvite({ id, email, expiresAt }) {
  return { id, email, expiresAt };
}

function createTeamRouter(state) {
  const router = Router();
  const listMembers = team => [
    team.owner,
    ...state.users.filter(user => user.team === team && user !== team.owner),
  ];
  const listInvites = team =>
    state.invites.filter(invite => invite.team === team);

  router.get('/team', ({ user }, response) => {
    const team = requireFound(user.team);
    const isOwner = team.owner === user;
    const members = listMembers(team);
    const { creditBalance, periodEnd } = getBalance(user);
    response.json({
      id: team.id,
      ownerId: team.owner.id,
      ownerEmail: team.owner.email,
      isActive: true,
      seatLimit: getPlan(user).seatLimit,
      creditBalance,
      periodEnd,
      memberIds: members.map(({ id }) => id),
      members: (isOwner ? members : [user]).map(buildMember),
      invites: isOwner ? listInvites(team).map(buildInvite) : [],
    });
  });

  router.post('/team/invites', ({ user, body }, response) => {
    if (getRole(user) !== 'owner') {
      throw new ApiError(403, 'forbidden');
    }
    const { team } = user;
    const { seatLimit } = getPlan(user);
    const email = normalizeEmail(body.email);
    const seats = [...listMembers(team), ...listInvites(team)];
    if (seats.some(seat => seat.email === email)) {
      throw new ApiError(409, 'already_invited');
    }
    if (seats.length >= seatLimit) {
      throw new ApiError(409, 'seat_limit_reached', seatLimit);
    }
    const expiresAt = addDays(new Date(), INVITE_LIFETIME_DAYS);
    const invite = { id: randomUUID(), team, email, expiresAt };
    state.invites.push(invite);
    response.status(201).json(buildInvite(invite));
  });

  router.post('/team/invites/:id/accept', ({ user, params }, response) => {
    user.team = findById(state.invites, params.id).team;
    removeById(state.invites, params.id);
    response.json(buildAccount(state, user));
  });

  router.delete('/team/invites/:id', ({ params }, response) => {
    removeById(state.invites, params.id);
    response.sendStatus(204);
  });

  router.delete('/team/members/:userId', ({ user, params }, response) => {
    findById(listMembers(requireFound(user.team)), params.userId).team = null;
    response.sendStatus(204);
  });

  return router;
}

module.exports = { createTeamRouter };
