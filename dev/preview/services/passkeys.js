import { ServiceError } from '../../../src/services/ServiceError';

async function runCeremony(requestCredential) {
  try {
    const credential = await requestCredential();
    const { id, rawId, type, response } = credential.toJSON();
    return { id, rawId, type, response, extensions: {} };
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    const code =
      error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed';
    throw new ServiceError(code, { cause: error });
  }
}

export const passkeys = {
  isSupported: () =>
    window.PublicKeyCredential?.parseCreationOptionsFromJSON !== undefined,

  createCredential: options =>
    runCeremony(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),

  getAssertion: options =>
    runCeremony(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
