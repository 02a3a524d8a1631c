/**
 * A failed request. `code` is the server's error code, or one of
 * `network_error`, `timeout`, `cancelled` and `unknown_error`.
 */
export class RequestError extends Error {
  constructor({ code, status, limit, retryAfterSeconds }) {
    super(`Request failed with code "${code}"`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.limit = limit;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** `body` has no `code` when the response comes from a proxy. */
export function buildResponseError({ status, body, retryAfterHeader }) {
  return new RequestError({
    code: body?.code ?? 'unknown_error',
    status,
    limit: body?.limit,
    retryAfterSeconds: Number(retryAfterHeader) || undefined,
  });
}

/** Accepts any rejection value, including that of an aborted RTK Query request. */
export function getErrorCode(error) {
  if (error?.name === 'AbortError') {
    return 'cancelled';
  }
  return error?.code ?? 'unknown_error';
}

export function isPaymentRequired(error) {
  return error?.status === 402;
}

/** Converts `error` to a plain object that the store can hold. */
export function serializeError(error) {
  const { status, limit, retryAfterSeconds } = error;
  return { code: getErrorCode(error), status, limit, retryAfterSeconds };
}
