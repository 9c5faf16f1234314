export const TRIAGE_MIGRATION = `
  -- When "Later" was last chosen for a capture in "Sort one at a time".
  CREATE TABLE capture_deferrals (
    capture_id TEXT PRIMARY KEY REFERENCES captures (id) ON DELETE CASCADE,
    deferred_at TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX capture_deferrals_by_time ON capture_deferrals (deferred_at);
`;
