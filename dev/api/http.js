const multer = require('multer');

class ApiError extends Error {
  constructor(status, code, limit) {
    super(`Refused by the API stand-in: ${code}`);
    Object.assign(this, { status, code, limit });
  }
}

/** Express error handler that sends an `ApiError` as the server's error body. */
function sendApiError(error, _request, response, next) {
  if (!(error instanceof ApiError)) {
    next(error);
    return;
  }
  const { status, code, message, limit } = error;
  if (status === 429) {
    response.set('Retry-After', '60');
  }
  response.status(status).json({ code, message, limit });
}

/** Returns `value`, or throws 404 when there is none. */
function requireFound(value) {
  if (!value) {
    throw new ApiError(404, 'not_found');
  }
  return value;
}

function findById(items, id) {
  return requireFound(items.find(item => item.id === id));
}

function removeById(items, id) {
  items.splice(items.indexOf(findById(items, id)), 1);
}

const parseUpload = multer().single('file');

module.exports = {
  ApiError,
  findById,
  parseUpload,
  removeById,
  requireFound,
  sendApiError,
};
