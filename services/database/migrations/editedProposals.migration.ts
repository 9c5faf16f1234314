export const EDITED_PROPOSALS_MIGRATION = `
  -- Offline suggestions were stored only after an edit, and an edit clears sourceText.
  UPDATE sort_proposals SET proposal = json_set(
    proposal, '$.isEdited', json('true'),
    '$.captureText', (SELECT coalesce(text, transcript, '') FROM captures WHERE id = capture_id)
  )
  WHERE proposal ->> 'origin' = 'suggestion'
    OR EXISTS (SELECT 1 FROM json_each(proposal, '$.items') WHERE value ->> 'sourceText' IS NULL);

  DROP TRIGGER sort_proposals_invalidate;
  CREATE TRIGGER sort_proposals_invalidate AFTER UPDATE ON captures
  WHEN new.text IS NOT old.text OR new.transcript IS NOT old.transcript BEGIN
    DELETE FROM sort_proposals WHERE capture_id = new.id AND proposal ->> 'isEdited' IS NOT 1;
  END;

  -- An imported capture has reminders only through an edited proposal.
  CREATE TRIGGER reminder_imported_capture_update AFTER UPDATE ON captures
  WHEN new.source = 'import' AND (
    EXISTS (SELECT 1 FROM sort_proposals WHERE capture_id = new.id)
    OR EXISTS (SELECT 1 FROM capture_reminders WHERE capture_id = new.id)
  ) BEGIN
    INSERT OR IGNORE INTO capture_reminder_queue VALUES (new.id);
  END;

  ALTER TABLE capture_reminders ADD COLUMN offset_min INTEGER NOT NULL DEFAULT 0;
  INSERT OR IGNORE INTO capture_reminder_queue
  SELECT capture_id FROM sort_proposals WHERE proposal ->> 'isEdited';
`;
