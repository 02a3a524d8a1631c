/** Addresses of the operator's legal pages. Welcome links to them when both are set. */
export const LEGAL_URLS = { terms: null, privacyPolicy: null };
