export const TRANSFER_MIGRATION = `
  -- One row per import that can be undone. is_undoing lets the next process finish a killed undo.
  CREATE TABLE import_runs (
    id TEXT PRIMARY KEY,
    file_name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    imported_count INTEGER NOT NULL,
    total_count INTEGER NOT NULL,
    is_undoing INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- No foreign keys: a row outlives its run when an undo keeps its items.
  -- item_hashes is a JSON object that maps the id of each item to its hash when imported.
  CREATE TABLE imported_records (
    fingerprint TEXT PRIMARY KEY,
    run_id TEXT,
    first_item_id TEXT NOT NULL,
    item_hashes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX imported_records_run ON imported_records (run_id) WHERE run_id IS NOT NULL;
  CREATE INDEX imported_records_item ON imported_records (first_item_id);
`;
