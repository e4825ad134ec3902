import { createFakeDevice } from '../../dev/fakes/index.js';
import { createDevice } from '../index.js';

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function listMethodNames(device) {
  return Object.entries(device).flatMap(([adapterName, adapter]) =>
    Object.keys(adapter).map((methodName) => `${adapterName}.${methodName}`),
  );
}

test('every adapter method has a counterpart in the fake device', () => {
  const fakeMethodNames = listMethodNames(createFakeDevice());

  expect(fakeMethodNames).toEqual(expect.arrayContaining(listMethodNames(createDevice())));
});
