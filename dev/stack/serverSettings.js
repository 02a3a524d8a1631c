const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { CAPABILITIES } = require('../providers/ProviderSimulator');
const { LOOPBACK_ADDRESS } = require('../support/httpServer');
const { prepareSecret } = require('./credentials');

const FFMPEG_CAPABILITIES = ['video', 'speech', 'transcription', 'cloning'];

/** Returns the capabilities for which `settings` names no real engine. */
function listSimulatedCapabilities({ settings, hasFfmpeg }) {
  return CAPABILITIES.filter(
    capability =>
      !settings[`${capability.toUpperCase()}_BASE_URL`] &&
      (hasFfmpeg || !FFMPEG_CAPABILITIES.includes(capability)),
  );
}

/** Returns the settings that point `capabilities` at the provider stand-in. */
function buildProviderSettings(providerUrl, capabilities) {
  const settings = {};
  for (const capability of capabilities) {
    const prefix = capability.toUpperCase();
    settings[`${prefix}_BASE_URL`] = `${providerUrl}/${capability}/v1`;
    settings[`${prefix}_MODEL`] = 'stand-in';
  }
  if (capabilities.includes('moderation')) {
    settings.MODERATION_PROTOCOL = 'moderations';
  }
  if (capabilities.includes('speech')) {
    settings.STOCK_VOICES_PATH = require.resolve(
      '../providers/content/stockVoices.json',
    );
  }
  return settings;
}

/** Returns the settings of a local server, other than its providers. */
function buildLocalSettings(options) {
  const { stateDirectory, certificate, apiPort, previewUrl, smtpUrl } = options;
  return {
    LISTEN_ADDRESS: `${LOOPBACK_ADDRESS}:${apiPort}`,
    TLS_CERTIFICATE_PATH: certificate.certificatePath,
    TLS_KEY_PATH: certificate.keyPath,
    SESSION_SECRET: prepareSecret(path.join(stateDirectory, 'session-secret')),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Khayal <no-reply@example.com>',
    MEDIA_STORAGE_URL: pathToFileURL(path.join(stateDirectory, 'media')).href,
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_ORIGINS: previewUrl,
    // Every local client has the same IP address.
    CODE_REQUESTS_PER_IP_PER_HOUR: '100000',
  };
}

module.exports = {
  buildLocalSettings,
  buildProviderSettings,
  listSimulatedCapabilities,
};
