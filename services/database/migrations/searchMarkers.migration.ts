// SQL cannot compute the marker terms, so this only queues the work of `createReindexWorker`.
export const SEARCH_MARKERS_MIGRATION = `
  -- A query decodes a whole leaf page at each seek, and the default page has 4,050 bytes.
  INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 1000);
  INSERT INTO search_trash_index (search_trash_index, rank) VALUES ('pgsz', 1000);
  INSERT INTO search_term_trigrams (search_term_trigrams, rank) VALUES ('pgsz', 1000);

  -- Restarts the step if migration 12 left it unfinished.
  INSERT OR REPLACE INTO search_reindex_steps (sequence, name)
  SELECT 2, 'documents' WHERE EXISTS (SELECT 1 FROM search_documents);
`;
