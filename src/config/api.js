/** The HTTPS address of the server that release builds use, without a trailing slash. */
export const API_BASE_URL = 'https://api.khayal.example';

/** Limits a whole JSON request, and the inactivity of an upload or a reply stream. */
export const REQUEST_TIMEOUT_MS = 30_000;
