/** Leaves matching requests pending. Resolves with a function that fails the pending ones. */
export async function pauseRequests(page, urlPattern) {
  const pendingRoutes = [];
  await page.route(urlPattern, route => pendingRoutes.push(route));
  return () => Promise.all(pendingRoutes.splice(0).map(route => route.abort()));
}
