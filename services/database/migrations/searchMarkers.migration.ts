// SQL cannot compute the marker terms, so this only queues the work of `createReindexWorker`.
export const SEARCH_MARKERS_MIGRATION = `
  -- Restarts the step if migration 12 left it unfinished.
  INSERT OR REPLACE INTO search_reindex_steps (sequence, name)
  SELECT 2, 'documents' WHERE EXISTS (SELECT 1 FROM search_documents);
`;
