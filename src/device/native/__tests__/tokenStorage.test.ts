import { setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from '../tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
  };
});

test('returns the stored token', async () => {
  await tokenStorage.setToken('token');
  expect(await tokenStorage.getToken()).toBe('token');
});

test('returns null after the token is removed', async () => {
  await tokenStorage.setToken('token');
  await tokenStorage.removeToken();
  expect(await tokenStorage.getToken()).toBeNull();
});

test('rejects when the keychain resolves to false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenStorage.setToken('token')).rejects.toThrow('did not store');
});
