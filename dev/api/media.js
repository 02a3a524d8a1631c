const { randomUUID } = require('node:crypto');

const {
  getSpeechDuration,
  renderSpeech,
} = require('../providers/content/speech');

/**
 * Returns the URL of a new media file. `render` produces its bytes on the first
 * download, so tests that download nothing encode nothing.
 */
function addMediaFile(user, extension, render) {
  const url = `/media/${randomUUID()}.${extension}`;
  let content;
  user.mediaRenderers.set(url, () => (content ??= render()));
  return url;
}

function addSpeechFile(user, text) {
  return addMediaFile(user, 'wav', () => renderSpeech(getSpeechDuration(text)));
}

module.exports = { addMediaFile, addSpeechFile };
