CREATE TYPE report_target_type AS ENUM ('message', 'creation');
CREATE TYPE report_reason AS ENUM ('sexual', 'violent', 'hateful', 'wrong', 'other');
CREATE TYPE report_status AS ENUM ('open', 'actioned', 'dismissed');

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    target_type report_target_type NOT NULL,
    -- Not a foreign key: the report outlives its target.
    target_id uuid NOT NULL,
    reason report_reason NOT NULL,
    note text,
    status report_status NOT NULL DEFAULT 'open',
    -- The target's text and files, retained until review even if the target is deleted.
    content_text text,
    file_name text,
    thumbnail_file_name text,
    created_at timestamptz NOT NULL DEFAULT now(),
    reviewed_at timestamptz,
    UNIQUE (user_id, target_type, target_id)
);

CREATE INDEX reports_open_index ON reports (created_at) WHERE status = 'open';
CALL track_media_references('reports', 'file_name');
CALL track_media_references('reports', 'thumbnail_file_name');

-- The moderator's queue. Paths are relative to MEDIA_STORAGE_URL.
CREATE VIEW open_reports AS
SELECT id, created_at, user_id, target_type, target_id, reason, note, content_text,
       file_name AS file_path, thumbnail_file_name AS thumbnail_path
FROM reports
WHERE status = 'open'
ORDER BY created_at;

-- An open or actioned report hides its target and the target's files; dismissal restores them.
CREATE FUNCTION update_target_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    is_target_reported constant boolean := NEW.status <> 'dismissed';
    file_names text[];
BEGIN
    IF NEW.target_type = 'message' THEN
        UPDATE messages
        SET is_reported = is_target_reported, hidden = (NEW.status = 'actioned')
        WHERE id = NEW.target_id
        RETURNING audio_file_name || audio_segment_file_names INTO file_names;
    ELSE
        UPDATE creations
        SET is_reported = is_target_reported, hidden = (NEW.status = 'actioned')
        WHERE id = NEW.target_id
        RETURNING ARRAY[file_name, thumbnail_file_name] INTO file_names;
    END IF;
    UPDATE media_files SET hidden = is_target_reported WHERE name = ANY (file_names);
    RETURN NULL;
END
$$;

CREATE FUNCTION release_retained_content() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.reviewed_at := now();
    NEW.content_text := NULL;
    NEW.file_name := NULL;
    NEW.thumbnail_file_name := NULL;
    RETURN NEW;
END
$$;

-- Triggers fire in name order. This one precedes the count_* triggers, so that a review locks the
-- target before its files, as deleting the target does.
CREATE TRIGGER apply_status_to_target AFTER INSERT OR UPDATE OF status ON reports
    FOR EACH ROW EXECUTE FUNCTION update_target_visibility();

CREATE TRIGGER release_content_on_review BEFORE UPDATE OF status ON reports
    FOR EACH ROW WHEN (NEW.status <> 'open') EXECUTE FUNCTION release_retained_content();
