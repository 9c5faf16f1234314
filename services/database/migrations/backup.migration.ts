const BASELINE_TRIGGERS = ['captures', 'tasks', 'memories'].flatMap((table) =>
  ['insert', 'update', 'delete'].map(
    (event) => `
      CREATE TRIGGER backup_baseline_${table}_${event} AFTER ${event} ON ${table}
      WHEN EXISTS (SELECT 1 FROM backup_baseline) BEGIN
        DELETE FROM backup_baseline;
      END;`,
  ),
);

const TEXT_COLUMNS = {
  captures: ['text', 'transcript'],
  tasks: ['title', 'notes', 'steps', 'tags'],
  memories: ['title', 'body', 'tags'],
};

const RESTORED_ITEM_TRIGGERS = Object.entries(TEXT_COLUMNS).map(
  ([table, columns]) => `
    CREATE TRIGGER restored_items_${table}_edit AFTER UPDATE ON ${table}
    WHEN ${columns.map((column) => `new.${column} IS NOT old.${column}`).join(' OR ')} BEGIN
      DELETE FROM restored_items WHERE id = new.id;
    END;`,
);

export const BACKUP_MIGRATION = `
  -- Has a row only while no item has changed since the latest backup started.
  -- backup_id is NULL until that backup is uploaded.
  CREATE TABLE backup_baseline (settings TEXT NOT NULL, backup_id TEXT) STRICT;
  ${BASELINE_TRIGGERS.join('')}

  -- Audio files that another database refers to. They are neither deleted nor adopted.
  -- holder is a safety copy's id, or 'operation' for a running backup or restore.
  CREATE TABLE audio_holds (
    audio_path TEXT NOT NULL,
    holder TEXT NOT NULL,
    PRIMARY KEY (audio_path, holder)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX audio_holds_holder ON audio_holds (holder);

  -- One row per restore that can be undone. previous_settings is the patch that undoes it.
  CREATE TABLE safety_copies (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    previous_settings TEXT NOT NULL
  ) STRICT;

  -- The items from the latest restored archive whose text is unedited. An undo keeps all others.
  CREATE TABLE restored_items (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  ${RESTORED_ITEM_TRIGGERS.join('')}

  -- A settings patch that was committed with a restore and is not yet in the settings store.
  CREATE TABLE pending_settings (patch TEXT NOT NULL) STRICT;
`;
