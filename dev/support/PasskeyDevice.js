const {
  AuthenticatorEmulator,
  PasskeysCredentialsMemoryRepository,
  WebAuthnEmulator,
} = require('nid-webauthn-emulator');

/** A software authenticator for the passkey of one `TestUser`. */
class PasskeyDevice {
  #user;
  #origin;
  #emulator = new WebAuthnEmulator(
    new AuthenticatorEmulator({
      // The default repository is shared by all emulators.
      credentialsRepository: new PasskeysCredentialsMemoryRepository(),
    }),
  );

  /** @param {string} origin One of the server's `PASSKEY_ORIGINS`. */
  constructor(user, origin) {
    this.#user = user;
    this.#origin = origin;
  }

  /** Resolves with a body for `POST /account/passkeys`. */
  async createRegistration() {
    const { challengeId, publicKey } = await this.#user.request(
      'POST',
      '/account/passkeys/options',
    );
    const credential = this.#emulator.createJSON(this.#origin, publicKey);
    return { challengeId, credential };
  }

  /** Resolves with the stored passkey. */
  async registerPasskey() {
    const registration = await this.createRegistration();
    return this.#user.request('POST', '/account/passkeys', registration);
  }

  /** Resolves with a body for `POST /auth/passkey/verify`. */
  async createAssertion() {
    const { challengeId, publicKey } = await this.#user.request(
      'POST',
      '/auth/passkey/options',
    );
    const credential = this.#emulator.getJSON(this.#origin, publicKey);
    return { challengeId, credential };
  }
}

module.exports = { PasskeyDevice };
