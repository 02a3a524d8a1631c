import { Passkey } from 'react-native-passkey';

import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'example.com' };

test('completes an assertion that lacks rawId and type', async () => {
  const response = { signature: 'c2ln', userHandle: 'dXNlcg' };
  Passkey.get.mockResolvedValueOnce({ id: 'aWQ', response });

  await expect(passkeys.getAssertion(OPTIONS)).resolves.toEqual({
    id: 'aWQ',
    rawId: 'aWQ',
    type: 'public-key',
    response,
    extensions: {},
  });
});

test('resolves with null when the user cancels', async () => {
  Passkey.create.mockRejectedValueOnce({ error: 'UserCancelled' });

  await expect(passkeys.createCredential(OPTIONS)).resolves.toBeNull();
});

test.each([
  ['NoCredentials', 'passkey_not_found'],
  ['CredentialAlreadyExists', 'passkey_exists'],
  ['BadConfiguration', 'passkey_failed'],
])('converts the rejection %s to %s', async (error, code) => {
  Passkey.get.mockRejectedValueOnce({ error });

  await expect(passkeys.getAssertion(OPTIONS)).rejects.toMatchObject({ code });
});
