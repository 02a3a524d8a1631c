-- A reply and its search terms are compressed when together they exceed 2 KB. LZ4 takes a fraction
-- of the CPU of the default, pglz, and MAIN keeps a row of up to 8 KB out of the TOAST table.
-- Stored values are not rewritten.
ALTER TABLE messages
    ALTER COLUMN text SET COMPRESSION lz4,
    ALTER COLUMN text SET STORAGE MAIN,
    ALTER COLUMN search_terms SET COMPRESSION lz4,
    ALTER COLUMN search_terms SET STORAGE MAIN;
