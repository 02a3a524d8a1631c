const { createApiStandIn } = require('../api/createApiStandIn');
const { startSmtpServer } = require('../mailbox/startSmtpServer');
const { CAPABILITIES } = require('../providers/ProviderSimulator');
const { createProviderApp } = require('../providers/createProviderApp');
const { startHttpServer } = require('../support/httpServer');
const { executeSql } = require('./database');
const { hasFfmpeg } = require('./prerequisites');
const { startServer } = require('./server');
const {
  buildLocalSettings,
  buildProviderSettings,
  listSimulatedCapabilities,
} = require('./serverSettings');

/**
 * Returns a `startBackend` function for `startStack` that runs the Rust server
 * with the SMTP and provider stand-ins. `settings` needs `DATABASE_URL`, and
 * overrides the local defaults; a `<CAPABILITY>_BASE_URL` replaces that stand-in.
 */
function createServerBackend({ binaryPath, settings, onLogEntry }) {
  return async function startBackend(services, context) {
    const smtpServer = services.add(await startSmtpServer(context.mailbox));
    const providerServer = services.add(
      await startHttpServer(createProviderApp(context.providers)),
    );
    const simulatedCapabilities = listSimulatedCapabilities({
      settings,
      hasFfmpeg: hasFfmpeg(),
    });
    const server = services.add(
      await startServer({
        binaryPath,
        onLogEntry,
        settings: {
          ...buildLocalSettings({ ...context, smtpUrl: smtpServer.url }),
          ...settings,
          ...buildProviderSettings(providerServer.url, simulatedCapabilities),
          BILLING_RECEIPT_SECRET: context.receiptSecret,
        },
      }),
    );
    const { rowCount } = await executeSql(
      settings.DATABASE_URL,
      'SELECT FROM users LIMIT 1',
    );
    return { ...server, simulatedCapabilities, hasUsers: rowCount > 0 };
  };
}

/** A `startBackend` function for `startStack` that runs the in-memory API. */
async function startStandaloneBackend(services, context) {
  const { app, catalog } = createApiStandIn(context);
  catalog.capabilities.video = hasFfmpeg();
  const { url } = services.add(
    await startHttpServer(app, {
      port: context.apiPort,
      tls: context.certificate,
    }),
  );
  const simulatedCapabilities = CAPABILITIES.filter(
    capability => catalog.capabilities[capability] !== false,
  );
  return { url, simulatedCapabilities, hasUsers: false };
}

module.exports = { createServerBackend, startStandaloneBackend };
