import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createFakeServices } from '../../dev/testing/createFakeServices';
import { createTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    getGenericPassword: async () => credentials,
    setGenericPassword: jest.fn(async (username, password) => {
      credentials = { username, password };
    }),
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

const installApp = () =>
  createTokenStore(createFakeServices().services.storage);

test('returns the saved token', async () => {
  const tokenStore = installApp();

  await tokenStore.saveToken('token');

  await expect(tokenStore.getToken()).resolves.toBe('token');
});

test('returns null after the token is cleared', async () => {
  const tokenStore = installApp();
  await tokenStore.saveToken('token');

  await tokenStore.clearToken();

  await expect(tokenStore.getToken()).resolves.toBeNull();
});

test('excludes the token from backups and device transfers', async () => {
  await installApp().saveToken('token');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('deletes a token that an earlier installation left in the keychain', async () => {
  await installApp().saveToken('token');

  await expect(installApp().getToken()).resolves.toBeNull();
  await expect(getGenericPassword()).resolves.toBe(false);
});
