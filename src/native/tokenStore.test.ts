import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async ({ service }) => passwords.get(service) ?? false),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      passwords.set(service, { username, password });
      return { service };
    }),
  };
});

it('reads the token that it saved', async () => {
  await tokenStore.saveToken('secret');

  expect(await tokenStore.readToken()).toBe('secret');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.saveToken('secret');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('reads null when the keystore fails', async () => {
  await tokenStore.saveToken('secret');
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStore.readToken()).toBeNull();
});

it('keeps the token on this device, with no biometric prompt', async () => {
  await tokenStore.saveToken('secret');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the token is not stored', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.saveToken('secret')).rejects.toThrow('stored nothing');
});
