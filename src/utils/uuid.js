const UUID_V4_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';
const DIGITS_BY_PLACEHOLDER = { x: '0123456789abcdef', y: '89ab' };

/** Returns a version 4 UUID. Hermes has no `crypto`, so it is an identifier and never a secret. */
export function generateUuid() {
  return UUID_V4_TEMPLATE.replace(/[xy]/g, placeholder => {
    const digits = DIGITS_BY_PLACEHOLDER[placeholder];
    return digits[Math.floor(Math.random() * digits.length)];
  });
}
