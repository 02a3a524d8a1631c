const { once } = require('node:events');
const http = require('node:http');
const https = require('node:https');

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Serves `app` on the loopback interface, over TLS when `tls` (`{ cert, key }`)
 * is given. Port 0 selects a free port.
 */
async function startHttpServer(app, { port = 0, tls } = {}) {
  const server = tls ? https.createServer(tls, app) : http.createServer(app);
  // After a blocked event loop, an idle timeout would reset a connection that a
  // client in the same process has already reused.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  const protocol = tls ? 'https' : 'http';

  return {
    url: `${protocol}://${LOOPBACK_ADDRESS}:${server.address().port}`,
    closeConnections: () => server.closeAllConnections(),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { LOOPBACK_ADDRESS, startHttpServer };
