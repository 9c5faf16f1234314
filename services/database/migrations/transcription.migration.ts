export const TRANSCRIPTION_MIGRATION = `
  CREATE TABLE transcription_jobs (
    capture_id TEXT PRIMARY KEY REFERENCES captures (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX transcription_jobs_order ON transcription_jobs (attempt_count, created_at DESC);

  -- Also while transcription is off, so that turning it on covers earlier recordings.
  CREATE TRIGGER transcription_jobs_enqueue AFTER INSERT ON captures
  WHEN new.audio_path IS NOT NULL AND new.transcript IS NULL BEGIN
    INSERT OR IGNORE INTO transcription_jobs (capture_id, created_at)
    VALUES (new.id, new.created_at);
  END;

  -- A transcript typed by the user ends the job too, so it is never overwritten.
  CREATE TRIGGER transcription_jobs_complete AFTER UPDATE OF transcript ON captures
  WHEN new.transcript IS NOT NULL BEGIN
    DELETE FROM transcription_jobs WHERE capture_id = new.id;
  END;
`;
