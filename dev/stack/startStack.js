const path = require('node:path');

const { createServerClient } = require('../accounts/createServerClient');
const { createUserFactory } = require('../accounts/createUserFactory');
const { ReceiptIssuer } = require('../billing/ReceiptIssuer');
const { Mailbox } = require('../mailbox/Mailbox');
const { ProviderSimulator } = require('../providers/ProviderSimulator');
const { startHttpServer } = require('../support/httpServer');
const { createControlApp } = require('./createControlApp');
const { prepareCertificate, prepareSecret } = require('./credentials');
const { findFreePort } = require('./prerequisites');
const { buildPreviewUrl, startPreview } = require('./preview');
const { startServiceGroup } = require('./startServiceGroup');

/**
 * Starts a backend, its stand-ins and, optionally, the browser preview.
 *
 * @param {object} options
 * @param {string} options.stateDirectory Holds the certificate, secrets and media.
 * @param {Function} options.startBackend From `./backends`.
 * @param {{ api?: number, control?: number, preview?: number }} [options.ports] Free ports by default.
 * @param {{ buildDirectory?: string }} [options.preview] Omit it to start no preview.
 */
function startStack({ stateDirectory, startBackend, ports = {}, preview }) {
  return startServiceGroup(async services => {
    const certificate = await prepareCertificate(stateDirectory);
    const receiptSecret = prepareSecret(
      path.join(stateDirectory, 'receipt-secret'),
    );
    const standIns = {
      providers: new ProviderSimulator(),
      mailbox: new Mailbox(),
      receipts: new ReceiptIssuer(receiptSecret),
    };
    // The backend needs the preview's origin, for passkeys, before it exists.
    const previewPort = ports.preview ?? (await findFreePort());
    const previewUrl = buildPreviewUrl(previewPort);

    const backend = await startBackend(services, {
      ...standIns,
      apiPort: ports.api ?? 0,
      certificate,
      previewUrl,
      receiptSecret,
      stateDirectory,
    });
    const controlServer = services.add(
      await startHttpServer(createControlApp(standIns), {
        port: ports.control,
        tls: certificate,
      }),
    );
    if (preview) {
      services.add(
        await startPreview({
          ...preview,
          port: previewPort,
          apiUrl: backend.url,
          controlUrl: controlServer.url,
          certificate,
        }),
      );
    }

    const client = createServerClient(backend.url, certificate.ca);
    const createUser = createUserFactory({ client, ...standIns });
    return { ...standIns, backend, certificate, createUser, previewUrl };
  });
}

module.exports = { startStack };
