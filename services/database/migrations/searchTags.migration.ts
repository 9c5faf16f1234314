// SQL cannot run the tokenizer, so this only queues, or restarts, the work of `createReindexWorker`.
export const SEARCH_TAGS_MIGRATION = `
  INSERT OR REPLACE INTO search_reindex_steps (sequence, name)
  SELECT 2, 'documents' WHERE EXISTS (SELECT 1 FROM search_documents);
`;
