import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_OPTIONS = { service: 'khayal.session' };
const KEYCHAIN_USERNAME = 'session';

// iOS keeps keychain items when the app is uninstalled, but deletes `storage`.
// A token without this flag therefore belongs to an earlier installation.
const INSTALLATION_FLAG_KEY = 'hasSavedToken';

/** @returns {import('../services/serviceTypes').TokenStoreService} */
export function createTokenStore(storage) {
  async function clearToken() {
    await resetGenericPassword(KEYCHAIN_OPTIONS);
  }

  async function getToken() {
    if ((await storage.getItem(INSTALLATION_FLAG_KEY)) === null) {
      await clearToken();
      return null;
    }
    const credentials = await getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  }

  async function saveToken(token) {
    await setGenericPassword(KEYCHAIN_USERNAME, token, {
      ...KEYCHAIN_OPTIONS,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(INSTALLATION_FLAG_KEY, 'true');
  }

  return { getToken, saveToken, clearToken };
}
