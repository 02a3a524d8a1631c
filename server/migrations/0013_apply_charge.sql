CREATE TYPE credit_charge AS (
    user_id uuid,
    idempotency_key text,
    request_hash bytea,
    reason ledger_reason,
    cost_per_job integer,
    job_ids uuid[],
    -- One ledger id per job.
    entry_ids uuid[]
);

-- Stores the idempotency key, debits the balance, writes the ledger and returns the new balance.
-- As a function, it can be part of the statement that inserts what is paid for.
--
-- Returns NULL and changes nothing if the key exists, the account is deleted, or no current period
-- covers the cost.
CREATE FUNCTION apply_charge(charge credit_charge) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
    total_cost constant integer := charge.cost_per_job * cardinality(charge.job_ids);
    debit record;
BEGIN
    -- Waits for a concurrent transaction that stored the same key. FOR KEY SHARE would not wait for
    -- an account deletion that holds the balance, and would then deadlock with it.
    INSERT INTO idempotency_keys (user_id, key, request_hash, job_ids)
    SELECT user_id, charge.idempotency_key, charge.request_hash, charge.job_ids
    FROM accounts WHERE user_id = charge.user_id FOR SHARE
    ON CONFLICT DO NOTHING;
    IF NOT FOUND THEN
        RETURN NULL;
    END IF;

    UPDATE balances SET credit_balance = balances.credit_balance - total_cost
    FROM active_balances AS active
    WHERE active.user_id = charge.user_id
      AND balances.user_id = active.payer_id
      AND balances.period_id = active.period_id
      AND balances.period_end > now()
      AND balances.credit_balance >= total_cost
    RETURNING active.payer_id, active.team_id, balances.period_id, balances.plan,
              balances.credit_balance
    INTO debit;
    IF NOT FOUND THEN
        DELETE FROM idempotency_keys
        WHERE user_id = charge.user_id AND key = charge.idempotency_key;
        RETURN NULL;
    END IF;

    INSERT INTO credit_ledger
        (id, user_id, payer_id, team_id, period_id, plan, delta, reason, job_id)
    SELECT entry.id, charge.user_id, debit.payer_id, debit.team_id, debit.period_id, debit.plan,
           -charge.cost_per_job, charge.reason, entry.job_id
    FROM unnest(charge.entry_ids, charge.job_ids) AS entry (id, job_id);
    RETURN debit.credit_balance;
END
$$;
