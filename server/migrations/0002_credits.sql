-- In ascending order: queries compare plans.
CREATE TYPE plan AS ENUM ('free', 'allinone', 'business');
CREATE TYPE ledger_reason AS ENUM (
    'grant', 'chat', 'image', 'video', 'tts', 'clone', 'doc', 'refund'
);

-- A user's personal plan and credits. Every reset assigns a new `period_id`.
CREATE TABLE balances (
    user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    plan plan NOT NULL,
    period_id uuid NOT NULL,
    period_end timestamptz NOT NULL,
    credit_balance integer NOT NULL CHECK (credit_balance >= 0)
);

-- Append-only. The deltas of a `period_id` sum to that period's balance.
CREATE TABLE credit_ledger (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- The owner of the balance: the user, or the owner of `team_id`.
    payer_id uuid NOT NULL,
    team_id uuid,
    period_id uuid NOT NULL,
    plan plan NOT NULL,
    delta integer NOT NULL,
    reason ledger_reason NOT NULL,
    -- The reply, creation or cloned voice that was paid for.
    job_id uuid,
    at timestamptz NOT NULL DEFAULT now(),
    CHECK ((reason IN ('grant', 'refund')) = (delta > 0)),
    CHECK ((reason = 'grant') = (job_id IS NULL))
);
CREATE UNIQUE INDEX one_charge_per_job ON credit_ledger (job_id) WHERE delta < 0;
CREATE UNIQUE INDEX one_refund_per_job ON credit_ledger (job_id) WHERE reason = 'refund';
CREATE INDEX ON credit_ledger (user_id, at, id);
CREATE INDEX ON credit_ledger (period_id) WHERE team_id IS NOT NULL;

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    job_ids uuid[] NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- A row outlives its account, so that a new account cannot redeem the same transaction.
CREATE TABLE receipts (
    transaction_id_hash bytea PRIMARY KEY,
    user_id uuid REFERENCES accounts ON DELETE SET NULL,
    plan plan NOT NULL,
    period_end timestamptz NOT NULL,
    -- False while a renewal or downgrade waits for the current period to end.
    is_granted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON receipts (user_id, period_end);

CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE
);

-- Includes the owner. The primary key allows one team per user.
CREATE TABLE team_members (
    user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    joined_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON team_members (team_id);

CREATE TABLE team_invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    email text NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (team_id, email)
);
CREATE INDEX ON team_invites (email);

-- The balance that pays for each user: the team owner's while it is on Business, otherwise their
-- own. A row whose `period_end` has passed is stale until the `credits` module renews it.
CREATE VIEW active_balances AS
SELECT
    accounts.user_id,
    balances.user_id AS payer_id,
    CASE WHEN shared.user_id IS NOT NULL THEN teams.id END AS team_id,
    balances.plan,
    balances.period_id,
    balances.period_end,
    balances.credit_balance
FROM accounts
LEFT JOIN team_members ON team_members.user_id = accounts.user_id
LEFT JOIN teams ON teams.id = team_members.team_id
LEFT JOIN balances AS shared ON shared.user_id = teams.owner_id AND shared.plan = 'business'
JOIN balances ON balances.user_id = coalesce(shared.user_id, accounts.user_id);
