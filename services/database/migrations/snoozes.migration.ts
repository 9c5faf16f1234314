export const SNOOZES_MIGRATION = `
  ALTER TABLE tasks ADD COLUMN snoozed_round TEXT;
  ALTER TABLE tasks ADD COLUMN snooze_from_button INTEGER NOT NULL DEFAULT 0;

  -- A snooze is the next alert, unless another round alerts first or the index row is stale.
  -- It then postpones the last alert, if that round is not before due_at.
  UPDATE tasks SET (snoozed_round, snooze_from_button) = (
    SELECT iif(next_alert ->> 'isSnooze', next_alert, last_alert) ->> 'round',
      iif(next_alert ->> 'isSnooze', next_alert ->> 'isReplacement' IS NOT 1,
        last_alert ->> 'round' >= tasks.due_at) IS 1
    FROM reminder_index WHERE source_id = tasks.id
  )
  WHERE snoozed_until IS NOT NULL
    AND EXISTS (SELECT 1 FROM reminder_index WHERE source_id = tasks.id);
`;
