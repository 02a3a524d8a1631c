CREATE TYPE job_kind AS ENUM (
    'image',
    'video',
    'audio',
    'video_deletion',
    'voice_cloning',
    'voice_deletion',
    'document',
    'account_erasure'
);

-- Unfinished work. A row is deleted in the transaction that records its outcome.
CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind job_kind NOT NULL,
    -- The creation, voice, document or user that the job processes, depending on kind.
    subject_id uuid NOT NULL,
    -- Also the fencing token: only the latest attempt can renew or complete the job.
    attempt_count integer NOT NULL DEFAULT 0,
    -- When a worker may claim the job: the end of the current lease or retry delay.
    claimable_at timestamptz NOT NULL DEFAULT now(),
    deadline_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX jobs_queue_index ON jobs (kind, id);
CREATE INDEX jobs_deadline_index ON jobs (kind, deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX jobs_subject_index ON jobs (subject_id);
