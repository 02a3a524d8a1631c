const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { ApiError, removeById } = require('../http');

function createReportRouter() {
  return Router().post('/reports', ({ user, body }, response) => {
    if (user.reports.some(({ targetId }) => targetId === body.targetId)) {
      throw new ApiError(409, 'duplicate_report');
    }
    const isMessage = body.targetType === 'message';
    removeById(isMessage ? user.messages : user.creations, body.targetId);
    const report = {
      id: randomUUID(),
      userId: user.id,
      note: null,
      status: 'open',
      createdAt: new Date(),
      ...body,
    };
    user.reports.unshift(report);
    response.status(201).json(report);
  });
}

module.exports = { createReportRouter };
