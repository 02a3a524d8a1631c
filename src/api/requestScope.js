/** Groups the requests of one session, so that sign-out can abort them all. */
export function createRequestScope() {
  let controller = new AbortController();

  return {
    getSignal: () => controller.signal,
    abortRequests: () => {
      controller.abort();
      controller = new AbortController();
    },
  };
}
