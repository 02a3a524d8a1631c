import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../services/serviceTypes').NetworkStatusService} */
export function createNetworkStatus(apiBaseUrl) {
  NetInfo.configure({
    // iOS polls this URL, which by default belongs to a third party.
    reachabilityUrl: `${apiBaseUrl}/health`,
    // Any HTTPS response proves connectivity, even one from an unhealthy server.
    reachabilityTest: async () => true,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both fields are `null` until they have been determined.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
