// SQL cannot run the tokenizer, so this only queues the work of `createReindexWorker`.
export const SEARCH_FOLDING_MIGRATION = `
  -- The remaining steps that bring the search tables up to date with the tokenizer.
  -- A step works down through the ids of one table; those up to max_id are still to do.
  CREATE TABLE search_reindex_steps (
    sequence INTEGER PRIMARY KEY,
    name TEXT NOT NULL CHECK (name IN ('termCounts', 'documents', 'unusedTerms')),
    max_id INTEGER NOT NULL DEFAULT ${Number.MAX_SAFE_INTEGER}
  ) STRICT;

  INSERT INTO search_reindex_steps (sequence, name)
  SELECT * FROM (VALUES (1, 'termCounts'), (2, 'documents'), (3, 'unusedTerms'))
  WHERE EXISTS (SELECT 1 FROM search_documents);
`;
