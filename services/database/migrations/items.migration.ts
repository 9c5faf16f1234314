export const ITEMS_MIGRATION = `
  CREATE TABLE captures (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    parked_at TEXT,
    source TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('text', 'voice')),
    hint TEXT NOT NULL CHECK (hint IN ('none', 'task')),
    state TEXT NOT NULL CHECK (state IN ('inbox', 'processing', 'failed', 'sorted')),
    error TEXT,
    result_id TEXT,
    suggestion_rejected INTEGER NOT NULL,
    time_zone TEXT NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    audio_path TEXT,
    duration_sec INTEGER,
    audio_levels TEXT NOT NULL,
    text TEXT,
    transcript TEXT
  ) STRICT;
  CREATE INDEX captures_inbox ON captures (created_at, id)
    WHERE state <> 'sorted' AND deleted_at IS NULL AND parked_at IS NULL;
  CREATE INDEX captures_trash ON captures (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX captures_audio ON captures (audio_path) WHERE audio_path IS NOT NULL;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    parked_at TEXT,
    capture_id TEXT,
    audio_path TEXT,
    due_at TEXT,
    due_kind TEXT GENERATED ALWAYS AS (
      CASE
        WHEN due_at IS NULL THEN NULL
        WHEN length(due_at) = length('YYYY-MM-DD') THEN 'date'
        WHEN length(due_at) = length('YYYY-MM-DDTHH:mm') THEN 'local'
        ELSE 'instant'
      END
    ) STORED,
    all_day INTEGER GENERATED ALWAYS AS (due_kind IS 'date') VIRTUAL,
    reminder_offset_min INTEGER,
    nudge_interval_min INTEGER,
    snoozed_until TEXT,
    repeat_rule TEXT,
    repeat_start TEXT,
    repeat_from_done INTEGER NOT NULL,
    last_done_at TEXT,
    done_at TEXT,
    done INTEGER GENERATED ALWAYS AS (done_at IS NOT NULL) VIRTUAL,
    title TEXT NOT NULL,
    tags TEXT NOT NULL,
    steps TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX tasks_dated ON tasks (due_kind, due_at, id)
    WHERE due_at IS NOT NULL AND done_at IS NULL AND deleted_at IS NULL AND parked_at IS NULL;
  CREATE INDEX tasks_undated ON tasks (created_at, id)
    WHERE due_at IS NULL AND done_at IS NULL AND deleted_at IS NULL AND parked_at IS NULL;
  CREATE INDEX tasks_done ON tasks (done_at, id) WHERE done_at IS NOT NULL AND deleted_at IS NULL;
  CREATE INDEX tasks_trash ON tasks (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX tasks_capture ON tasks (capture_id) WHERE capture_id IS NOT NULL;
  CREATE INDEX tasks_audio ON tasks (audio_path) WHERE audio_path IS NOT NULL;

  CREATE TABLE memories (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    pinned_at TEXT,
    -- '~' sorts after every digit, so pinned rows come first in descending order.
    sort_key TEXT GENERATED ALWAYS AS (coalesce('~' || pinned_at, created_at)) STORED,
    capture_id TEXT,
    audio_path TEXT,
    title TEXT NOT NULL,
    tags TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX memories_list ON memories (sort_key, id) WHERE deleted_at IS NULL;
  CREATE INDEX memories_trash ON memories (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX memories_capture ON memories (capture_id) WHERE capture_id IS NOT NULL;
  CREATE INDEX memories_audio ON memories (audio_path) WHERE audio_path IS NOT NULL;

  -- item_tags and tags are derived from the tags column of items that are not in Trash.
  CREATE TABLE item_tags (
    item_id TEXT NOT NULL,
    tag_key TEXT NOT NULL,
    tag_name TEXT NOT NULL,
    item_type TEXT NOT NULL,
    memory_sort_key TEXT,
    PRIMARY KEY (item_id, tag_key)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX item_tags_memories ON item_tags (tag_key, memory_sort_key, item_id)
    WHERE memory_sort_key IS NOT NULL;

  CREATE TABLE tags (
    key TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    memory_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX tags_by_memory_count ON tags (memory_count DESC, key) WHERE memory_count > 0;

  CREATE TRIGGER item_tags_insert AFTER INSERT ON item_tags BEGIN
    INSERT INTO tags VALUES (new.tag_key, new.tag_name, 1, new.item_type = 'memory')
    ON CONFLICT (key) DO UPDATE
    SET item_count = item_count + 1, memory_count = memory_count + excluded.memory_count;
  END;
  CREATE TRIGGER item_tags_delete AFTER DELETE ON item_tags BEGIN
    UPDATE tags
    SET item_count = item_count - 1, memory_count = memory_count - (old.item_type = 'memory')
    WHERE key = old.tag_key;
    DELETE FROM tags WHERE key = old.tag_key AND item_count = 0;
  END;

  -- capture_input is the JSON of a TextCaptureInput whose id equals the draft's id.
  CREATE TABLE drafts (id TEXT PRIMARY KEY, capture_input TEXT NOT NULL) STRICT;

  -- Committed with a purge, so that a killed process cannot leave an unreferenced audio file.
  CREATE TABLE pending_audio_deletions (audio_path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;
