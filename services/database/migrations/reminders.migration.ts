export const REMINDERS_MIGRATION = `
  -- One row per task or capture reminder that has had a reminder. It orders them by their next
  -- alert, so that a reconcile reads only the nearest ones however many tasks repeat.
  CREATE TABLE reminder_index (
    source_id TEXT PRIMARY KEY,
    -- The notification tag is source_id, unless a task took this row over from a capture.
    inherited_tag TEXT,
    -- The row is stale from this time on: 0 after an edit, NULL when no alert is ahead.
    next_alert_ms INTEGER,
    -- The time that nudges count from; NULL when the source is not nudging.
    nudge_start_ms INTEGER,
    -- JSON of an Alert.
    next_alert TEXT,
    last_alert TEXT,
    is_missed INTEGER NOT NULL DEFAULT 0,
    handled_notification_id TEXT
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX reminder_index_next ON reminder_index (next_alert_ms)
    WHERE next_alert_ms IS NOT NULL;
  CREATE INDEX reminder_index_nudging ON reminder_index (nudge_start_ms)
    WHERE nudge_start_ms IS NOT NULL;
  CREATE INDEX reminder_index_tag ON reminder_index (inherited_tag) WHERE inherited_tag IS NOT NULL;
  CREATE INDEX reminder_index_missed ON reminder_index (is_missed) WHERE is_missed = 1;

  CREATE TRIGGER reminder_task_insert AFTER INSERT ON tasks
  WHEN new.reminder_offset_min IS NOT NULL AND new.done_at IS NULL BEGIN
    INSERT INTO reminder_index (source_id, next_alert_ms) VALUES (new.id, 0)
    ON CONFLICT (source_id) DO UPDATE SET next_alert_ms = 0;
  END;
  CREATE TRIGGER reminder_task_update AFTER UPDATE ON tasks
  WHEN coalesce(new.reminder_offset_min, old.reminder_offset_min) IS NOT NULL BEGIN
    INSERT INTO reminder_index (source_id, next_alert_ms) VALUES (new.id, 0)
    ON CONFLICT (source_id) DO UPDATE SET next_alert_ms = 0;
  END;
  CREATE TRIGGER reminder_task_delete AFTER DELETE ON tasks BEGIN
    DELETE FROM reminder_index WHERE source_id = old.id;
  END;

  -- The dated tasks that were parsed from unsorted captures.
  CREATE TABLE capture_reminders (
    id TEXT PRIMARY KEY,
    capture_id TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    due_at TEXT NOT NULL,
    repeat_rule TEXT
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX capture_reminders_capture ON capture_reminders (capture_id);

  CREATE TRIGGER capture_reminder_delete AFTER DELETE ON capture_reminders BEGIN
    DELETE FROM reminder_index WHERE source_id = old.id;
  END;

  -- Captures whose rows in capture_reminders are out of date.
  CREATE TABLE capture_reminder_queue (
    capture_id TEXT PRIMARY KEY REFERENCES captures (id) ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER reminder_capture_insert AFTER INSERT ON captures
  WHEN new.source <> 'import' AND new.state <> 'sorted' BEGIN
    INSERT OR IGNORE INTO capture_reminder_queue VALUES (new.id);
  END;
  CREATE TRIGGER reminder_capture_update AFTER UPDATE ON captures
  WHEN new.source <> 'import' AND
    (new.text, new.transcript, new.suggestion_rejected, new.deleted_at, new.parked_at,
      new.state = 'sorted') IS NOT
    (old.text, old.transcript, old.suggestion_rejected, old.deleted_at, old.parked_at,
      old.state = 'sorted')
  BEGIN
    INSERT OR IGNORE INTO capture_reminder_queue VALUES (new.id);
  END;

  CREATE TABLE reminder_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;
`;
