const HTTPS_OR_SAME_ORIGIN = /^(https:\/\/|\/(?!\/))/i;

/**
 * Returns the URL and headers that request `path` from the server.
 * Throws if `baseUrl` could send `token` over plain HTTP.
 */
export function buildAuthorizedSource({ baseUrl, path, token }) {
  if (!HTTPS_OR_SAME_ORIGIN.test(baseUrl)) {
    throw new Error(`baseUrl must use HTTPS, but is "${baseUrl}"`);
  }
  return {
    url: baseUrl + path,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
}
