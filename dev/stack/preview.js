const https = require('node:https');

const { LOOPBACK_ADDRESS } = require('../support/httpServer');
const { resolveProjectPath } = require('./paths');

const VITE_OPTIONS = {
  configFile: resolveProjectPath('dev/preview/vite.config.mjs'),
  logLevel: 'warn',
  clearScreen: false,
};

/** WebAuthn needs a host name: it does not accept an IP address as an origin. */
function buildPreviewUrl(port) {
  return `http://localhost:${port}`;
}

async function buildPreview(buildDirectory) {
  const vite = await import('vite');
  await vite.build({
    ...VITE_OPTIONS,
    build: { outDir: buildDirectory, emptyOutDir: true },
  });
}

/**
 * Serves the preview from `buildDirectory`, or without one from source with hot
 * reloading. The HTTPS servers are proxied under same-origin paths, so that the
 * browser does not have to trust the local CA.
 */
async function startPreview(options) {
  const { port, apiUrl, controlUrl, certificate, buildDirectory } = options;
  const proxyOptions = {
    agent: new https.Agent({ ca: certificate.ca, keepAlive: true }),
    rewrite: requestPath => requestPath.replace(/^\/[^/]+/, ''),
  };
  const serverOptions = {
    host: LOOPBACK_ADDRESS,
    port,
    strictPort: true,
    proxy: {
      '/api/': { ...proxyOptions, target: apiUrl },
      '/stand-ins/': { ...proxyOptions, target: controlUrl },
    },
  };

  const vite = await import('vite');
  const server = buildDirectory
    ? await vite.preview({
        ...VITE_OPTIONS,
        build: { outDir: buildDirectory },
        preview: serverOptions,
      })
    : await vite
        .createServer({ ...VITE_OPTIONS, server: serverOptions })
        .then(devServer => devServer.listen());
  return { stop: () => server.close() };
}

module.exports = { buildPreview, buildPreviewUrl, startPreview };
