import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test("probes the app's own server, also on Android", () => {
  createConnectivity('https://api.example.com');
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the state %j to isOnline %s', (state, expected) => {
  const reportedValues = [];
  NetInfo.addEventListener.mockImplementation(listener => listener(state));
  createConnectivity('https://api.example.com').subscribe(isOnline =>
    reportedValues.push(isOnline),
  );
  expect(reportedValues).toEqual([expected]);
});
