CREATE TYPE locale AS ENUM ('ur', 'en');
CREATE TYPE reply_language_preference AS ENUM ('auto', 'ur', 'ur-Latn', 'en');

-- What remains of a user after deletion. Rows are never deleted.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    deletion_requested_at timestamptz
);

-- A deletion request deletes this row, and with it everything that grants access.
CREATE TABLE accounts (
    user_id uuid PRIMARY KEY REFERENCES users,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    language locale NOT NULL,
    reply_language reply_language_preference NOT NULL DEFAULT 'auto',
    -- The id of a stock or cloned voice.
    default_voice_id text,
    custom_instructions text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per address, so a new code invalidates the previous one.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    language locale NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    credential_id_hash bytea NOT NULL UNIQUE,
    -- webauthn-rs's serialized public key and signature counter.
    credential jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

-- Single-use WebAuthn ceremony state. `user_id` is set for a registration and null for a sign-in.
CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES accounts ON DELETE CASCADE,
    state jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    name text NOT NULL,
    subject text NOT NULL,
    used_count bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject, name)
);
CREATE INDEX ON rate_limit_counters (expires_at);
