import { Passkey } from 'react-native-passkey';

import { ServiceError } from '../services/ServiceError';

const ERROR_CODES = {
  CredentialAlreadyExists: 'passkey_exists',
  NoCredentials: 'passkey_not_found',
};

async function runCeremony(credentialPromise) {
  try {
    // The platforms may omit `rawId` and `type`, which the server requires.
    const { id, rawId, response } = await credentialPromise;
    return {
      id,
      rawId: rawId ?? id,
      type: 'public-key',
      response,
      extensions: {},
    };
  } catch (rejection) {
    // The library rejects with a plain `{ error, message }` object.
    if (rejection.error === 'UserCancelled') {
      return null;
    }
    const code = ERROR_CODES[rejection.error] ?? 'passkey_failed';
    throw new ServiceError(code, { cause: rejection });
  }
}

/** @type {import('../services/serviceTypes').PasskeyService} */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options => runCeremony(Passkey.create(options)),
  getAssertion: options => runCeremony(Passkey.get(options)),
};
