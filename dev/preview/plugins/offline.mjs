// Set by `updateControls` in ../controls.js.
const OFFLINE_COOKIE = 'previewOffline=true';

function dropOfflineRequest(request, response, next) {
  const isOffline = request.headers.cookie?.includes(OFFLINE_COOKIE);
  if (isOffline && request.url.startsWith('/api/')) {
    response.destroy();
  } else {
    next();
  }
}

/**
 * Fails API requests at the network level while the offline control is on.
 * Static files still load, which allows an offline cold start.
 */
export function createOfflinePlugin() {
  const addMiddleware = server => {
    server.middlewares.use(dropOfflineRequest);
  };
  return {
    name: 'offline-control',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
