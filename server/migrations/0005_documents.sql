CREATE TYPE document_status AS ENUM ('processing', 'ready', 'failed');

CREATE TYPE document_error_code AS ENUM (
    'password_required',
    'too_many_pages',
    'corrupt_file',
    'unsupported_format',
    'no_text',
    'too_complex',
    'vision_quota_exceeded',
    'processing_failed'
);

CREATE TABLE documents (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id),
    -- The display name. The content is stored under media_file_name.
    file_name text NOT NULL,
    media_file_name text NOT NULL,
    size_bytes integer NOT NULL CHECK (size_bytes > 0),
    page_count integer NOT NULL DEFAULT 0,
    status document_status NOT NULL DEFAULT 'processing',
    error_code document_error_code,
    unread_page_numbers integer[] NOT NULL DEFAULT '{}',
    -- Written by the first summary request.
    summary text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'failed') = (error_code IS NOT NULL))
);

CREATE INDEX documents_user_index ON documents (user_id, created_at DESC, id DESC);

CALL track_media_references('documents', 'media_file_name');

CREATE TABLE document_pages (
    document_id uuid NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_number integer NOT NULL CHECK (page_number > 0),
    -- NULL for a page without a usable text layer that the vision provider has not read.
    text text,
    PRIMARY KEY (document_id, page_number)
);
