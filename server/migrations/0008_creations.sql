CREATE TYPE creation_kind AS ENUM ('image', 'video', 'audio');
CREATE TYPE creation_status AS ENUM ('queued', 'running', 'done', 'failed', 'blocked');
CREATE TYPE creation_error_code AS ENUM (
    'generation_failed',
    'timed_out',
    'voice_unavailable',
    'content_blocked'
);

CREATE TABLE creations (
    -- UUIDv7, so ids sort by creation time.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- The id of the first creation of the same request.
    request_id uuid NOT NULL,
    kind creation_kind NOT NULL,
    prompt text NOT NULL,
    params jsonb NOT NULL,
    cost integer NOT NULL CHECK (cost > 0),
    -- A copy, because the voice can be renamed or deleted.
    voice_name text,
    status creation_status NOT NULL DEFAULT 'queued',
    error_code creation_error_code,
    file_name text,
    thumbnail_file_name text,
    duration_seconds double precision,
    waveform smallint[],
    hidden boolean NOT NULL DEFAULT false,
    is_reported boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT done_creation_has_file CHECK ((status = 'done') = (file_name IS NOT NULL)),
    CONSTRAINT unsuccessful_creation_has_error_code
        CHECK ((status IN ('failed', 'blocked')) = (error_code IS NOT NULL))
);

CREATE INDEX creations_user_index ON creations (user_id, id);
CREATE INDEX creations_user_kind_index ON creations (user_id, kind, id);
CREATE INDEX creations_unfinished_index ON creations (user_id, id)
    WHERE status IN ('queued', 'running');
CALL track_media_references('creations', 'file_name');
CALL track_media_references('creations', 'thumbnail_file_name');

-- Committed before a video is submitted, because submitting twice would start two provider jobs.
-- The row outlives its creation until the provider has deleted the job.
CREATE TABLE video_submissions (
    creation_id uuid PRIMARY KEY,
    -- NULL until the provider has answered.
    provider_job_id text,
    submitted_at timestamptz NOT NULL DEFAULT now()
);
