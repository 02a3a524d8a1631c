CREATE TYPE media_file_status AS ENUM ('writing', 'stored', 'deleting');

-- One row per object in media storage. The row is committed before the object is written and
-- deleted after the object is, so a crash cannot leave an object without a row.
CREATE TABLE media_files (
    -- The object's path under MEDIA_STORAGE_URL: a UUID and an extension.
    name text PRIMARY KEY,
    -- NULL for the previews of stock voices.
    user_id uuid REFERENCES users,
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    status media_file_status NOT NULL DEFAULT 'writing',
    -- True while the file belongs to a reported item.
    hidden boolean NOT NULL DEFAULT false,
    reference_count integer NOT NULL DEFAULT 0 CHECK (reference_count >= 0),
    expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT unreferenced_file_expires CHECK ((reference_count = 0) = (expires_at IS NOT NULL))
);

CREATE INDEX media_files_user_index ON media_files (user_id);
CREATE INDEX media_files_expiry_index ON media_files (expires_at) WHERE expires_at IS NOT NULL;

-- Row trigger whose argument is the name of a column that holds a media_files.name.
CREATE FUNCTION count_media_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_name text := to_jsonb(OLD) ->> TG_ARGV[0];
    new_name text := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
    IF new_name IS NOT NULL THEN
        UPDATE media_files
        SET reference_count = reference_count + 1, expires_at = NULL
        WHERE name = new_name AND status = 'stored';
        IF NOT FOUND THEN
            RAISE foreign_key_violation USING MESSAGE = format('media file %s is not stored', new_name);
        END IF;
    END IF;
    IF old_name IS NOT NULL THEN
        UPDATE media_files
        SET reference_count = reference_count - 1,
            expires_at = CASE WHEN reference_count = 1 THEN now() END
        WHERE name = old_name;
    END IF;
    RETURN NULL;
END
$$;

-- Makes a column a counted reference to media_files. A file expires when its last reference is
-- removed, whether by UPDATE, DELETE or a cascade.
CREATE PROCEDURE track_media_references(table_name regclass, column_name text) LANGUAGE plpgsql AS $$
DECLARE
    template constant text :=
        'CREATE TRIGGER %I AFTER %s ON %s FOR EACH ROW WHEN (%s)
         EXECUTE FUNCTION count_media_references(%L)';
BEGIN
    EXECUTE format(template, 'count_inserted_' || column_name, 'INSERT', table_name,
                   format('NEW.%I IS NOT NULL', column_name), column_name);
    EXECUTE format(template, 'count_updated_' || column_name, 'UPDATE', table_name,
                   format('NEW.%1$I IS DISTINCT FROM OLD.%1$I', column_name), column_name);
    EXECUTE format(template, 'count_deleted_' || column_name, 'DELETE', table_name,
                   format('OLD.%I IS NOT NULL', column_name), column_name);
END
$$;
