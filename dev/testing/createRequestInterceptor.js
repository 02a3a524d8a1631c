import { ApiError } from '../api/http';

/** @param {string} route For example `GET /creations/:id`, or `*` for every route. */
function buildRoutePattern(route) {
  const source = route === '*' ? '.*' : route.replace(/:\w+/g, '[^/]+');
  return new RegExp(`^${source}$`);
}

/**
 * Records the app's requests and injects faults. Each fault method returns a
 * function that removes the fault.
 */
export function createRequestInterceptor() {
  const requests = [];
  const faults = new Set();

  function addFault(route, remainingCount, handleRequest) {
    const pattern = buildRoutePattern(route);
    const fault = { pattern, remainingCount, handleRequest };
    faults.add(fault);
    return () => faults.delete(fault);
  }

  function interceptRequest(request, _response, next) {
    const { method, path, headers } = request;
    requests.push({
      method,
      path,
      headers,
      query: { ...request.query },
      // Multipart fields are parsed later, by the route.
      get body() {
        return request.body;
      },
    });

    const fault = [...faults].find(({ pattern }) =>
      pattern.test(`${method} ${path}`),
    );
    if (!fault) {
      next();
      return;
    }
    if (--fault.remainingCount === 0) {
      faults.delete(fault);
    }
    fault.handleRequest(request, next);
  }

  function failRequests(route, { status, code, limit, count = Infinity }) {
    return addFault(route, count, (_request, next) =>
      next(new ApiError(status, code, limit)),
    );
  }

  function dropRequests(route, { count = Infinity } = {}) {
    return addFault(route, count, request => request.socket.destroy());
  }

  function pauseRequests(route) {
    const continuations = [];
    const removeFault = addFault(route, Infinity, (_request, next) =>
      continuations.push(next),
    );
    return () => {
      removeFault();
      continuations.splice(0).forEach(next => next());
    };
  }

  return {
    interceptRequest,
    requests,
    failRequests,
    dropRequests,
    pauseRequests,
  };
}
