import * as SecureStore from 'expo-secure-store';
import { createSecureStorageAdapter } from '../secureStorage.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const adapter = createSecureStorageAdapter();

test('writes values that a locked iPhone can read', async () => {
  await adapter.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects on a read error, which a caller must not take for a missing value', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(adapter.getItem('token')).rejects.toThrow('User interaction is not allowed');
});
