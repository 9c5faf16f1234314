export const RETURNS_MIGRATION = `
  CREATE INDEX captures_parked ON captures (created_at, id)
    WHERE parked_at IS NOT NULL AND deleted_at IS NULL;
  CREATE INDEX tasks_parked ON tasks (created_at, id)
    WHERE parked_at IS NOT NULL AND deleted_at IS NULL;

  -- Lets "Just one thing" find upcoming tasks without scanning the repeating ones.
  CREATE INDEX tasks_one_off ON tasks (due_kind, due_at)
    WHERE repeat_rule IS NULL
      AND due_at IS NOT NULL AND done_at IS NULL AND deleted_at IS NULL AND parked_at IS NULL;

  -- A capture that was added to an existing item refers to it only through result_id.
  CREATE INDEX captures_result ON captures (result_id) WHERE result_id IS NOT NULL;

  -- Days are local dates. Neither table has a foreign key: today's row must outlive a conversion
  -- or purge of its item, or a replacement would be selected on the same day.
  CREATE TABLE parked_returns (
    item_id TEXT PRIMARY KEY,
    shown_on TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX parked_returns_shown ON parked_returns (shown_on);

  CREATE TABLE memory_returns (
    memory_id TEXT PRIMARY KEY,
    shown_on TEXT NOT NULL,
    shown_count INTEGER NOT NULL,
    next_on TEXT NOT NULL,
    -- The answer to the latest showing. 'excluded' is "Don't show again".
    answer TEXT CHECK (answer IN ('kept', 'excluded'))
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX memory_returns_shown ON memory_returns (shown_on);
  CREATE INDEX memory_returns_next ON memory_returns (next_on) WHERE answer IS NOT 'excluded';
`;
