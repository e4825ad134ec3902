import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from '../network.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('turns off the reachability requests to a third party', () => {
  createNetworkAdapter();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true, { type: 'wifi', isConnected: true }],
  ['vpn', true, { type: 'other', isConnected: true }],
  ['unknown', null, { type: 'other', isConnected: true }],
  ['none', false, { type: 'none', isConnected: false }],
])('maps the type %s with isConnected %p to %j', async (type, isConnected, expectedState) => {
  NetInfo.refresh.mockResolvedValue({ type, isConnected });

  expect(await createNetworkAdapter().getState()).toEqual(expectedState);
});
