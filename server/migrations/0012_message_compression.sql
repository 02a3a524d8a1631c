-- A message is compressed when it exceeds 2 KB. LZ4 takes a fraction of the CPU of the default,
-- pglz. MAIN keeps a row of up to 8 KB out of the TOAST table, if every variable-length column has
-- it. Stored values are not rewritten.
ALTER TABLE messages
    ALTER COLUMN text SET COMPRESSION lz4,
    ALTER COLUMN search_terms SET COMPRESSION lz4,
    ALTER COLUMN text SET STORAGE MAIN,
    ALTER COLUMN search_terms SET STORAGE MAIN,
    ALTER COLUMN attachment_file_name SET STORAGE MAIN,
    ALTER COLUMN voice_id SET STORAGE MAIN,
    ALTER COLUMN citations SET STORAGE MAIN,
    ALTER COLUMN audio_file_name SET STORAGE MAIN,
    ALTER COLUMN audio_segment_file_names SET STORAGE MAIN;
