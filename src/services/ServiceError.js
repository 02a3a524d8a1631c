/** A device service failure. `code` is a key of the `errors` translation namespace. */
export class ServiceError extends Error {
  /**
   * @param {string} code
   * @param {{ cause?: unknown, status?: number }} [details] `status` is the
   *   HTTP status of a refused download.
   */
  constructor(code, { cause, status } = {}) {
    super(`Device service failed with code ${code}`, { cause });
    this.name = 'ServiceError';
    this.code = code;
    this.status = status;
  }
}

/** Runs `operation` and rethrows a library failure as a `ServiceError` with `code`. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : new ServiceError(code, { cause: error });
  }
}
