export const SORTING_MIGRATION = `
  -- Captures that wait for the Sorter or are being sorted. Rows are processed in rowid order.
  CREATE TABLE sort_jobs (
    capture_id TEXT PRIMARY KEY REFERENCES captures (id) ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    -- 1 when only auto-sort has requested the job.
    is_automatic INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- At most one row: the end of the latest Retry-After interval.
  CREATE TABLE sort_queue_pause (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    resume_at_ms INTEGER NOT NULL
  ) STRICT;

  -- proposal is the JSON of a Proposal, including the user's unconfirmed edits.
  CREATE TABLE sort_proposals (
    capture_id TEXT PRIMARY KEY REFERENCES captures (id) ON DELETE CASCADE,
    proposal TEXT NOT NULL
  ) STRICT;

  CREATE INDEX captures_processing ON captures (id)
    WHERE state = 'processing' AND deleted_at IS NULL;

  CREATE TRIGGER sort_jobs_cancel AFTER UPDATE ON captures
  WHEN new.state = 'sorted' OR new.deleted_at IS NOT NULL BEGIN
    DELETE FROM sort_jobs WHERE capture_id = new.id;
  END;

  -- A proposal outlives Make Task and Delete, so that Undo brings it back.
  CREATE TRIGGER sort_proposals_invalidate AFTER UPDATE ON captures
  WHEN new.text IS NOT old.text OR new.transcript IS NOT old.transcript BEGIN
    DELETE FROM sort_proposals WHERE capture_id = new.id;
  END;
`;
