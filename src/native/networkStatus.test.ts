import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected=%s and isInternetReachable=%s to %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNetworkStatus('https://api.test').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it.each([
  [200, true],
  [503, false],
])('maps the health route status %i to reachable=%s', async (status, expected) => {
  createNetworkStatus('https://api.test');

  expect(await NetInfo.configure.mock.lastCall[0].reachabilityTest({ status })).toBe(expected);
});
