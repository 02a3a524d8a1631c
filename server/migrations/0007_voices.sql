CREATE TABLE voice_profiles (
    -- UUIDv7, so ids sort by creation time.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    -- Random and never sent to clients: the engines let any caller use a voice whose name it knows.
    provider_voice_id uuid NOT NULL DEFAULT gen_random_uuid(),
    -- False until the provider has accepted the voice.
    is_ready boolean NOT NULL DEFAULT false,
    sample_seconds integer NOT NULL,
    -- The WAV excerpt of the sample, kept to register the voice again if the provider loses it.
    clip_file_name text NOT NULL,
    -- NULL when no transcription provider is configured.
    clip_transcript text,
    preview_file_name text NOT NULL,
    consent_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX voice_profiles_user_index ON voice_profiles (user_id, id);
CALL track_media_references('voice_profiles', 'clip_file_name');
CALL track_media_references('voice_profiles', 'preview_file_name');

CREATE TABLE stock_voice_previews (
    -- The language, model and provider voice, so that reconfiguring a voice replaces its preview.
    cache_key text PRIMARY KEY,
    file_name text NOT NULL
);

CALL track_media_references('stock_voice_previews', 'file_name');
