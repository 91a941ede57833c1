import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
}));

it('switches off the library’s calls to a third party', () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('takes isConnected %s as offline: %s', async (isConnected, isOffline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createNetwork().isOffline()).toBe(isOffline);
});
