// Chromium logs every refused or failed request, which tests cause on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Returns an array that receives each console error and uncaught exception. */
export function collectBrowserErrors(context) {
  const errors = [];
  context.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(text)) {
      errors.push(text);
    }
  });
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errors.push(stack || message);
  });
  return errors;
}
