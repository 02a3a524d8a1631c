import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_BASE_URL = 'https://api.example.com';

test('tests reachability against the API', () => {
  createNetworkStatus(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_BASE_URL}/health` }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (networkState, expected) => {
  const listener = jest.fn();
  createNetworkStatus(API_BASE_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(networkState);

  expect(listener).toHaveBeenCalledWith(expected);
});
