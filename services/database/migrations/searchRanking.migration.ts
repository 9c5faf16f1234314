const TERM_COUNTS = `
  -- How many of a sample of the items contained each term when they were created.
  CREATE TABLE search_term_counts (
    term TEXT PRIMARY KEY REFERENCES search_terms (term) ON DELETE CASCADE,
    sample_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- The sample is one item in eight.
  CREATE VIRTUAL TABLE indexed_terms USING fts5vocab (search_index, row);
  INSERT INTO search_term_counts
  SELECT term, doc / 8 FROM indexed_terms CROSS JOIN search_terms USING (term) WHERE doc >= 8;
  DROP TABLE indexed_terms;
`;

const INDEX_TABLES = ['search_index', 'search_trash_index'];

/** Makes SQLite take the other result columns from the row of the rarest, then longest, term. */
function buildKeywordAggregate(termColumn: string): string {
  return `min(coalesce(sample_count, 0) + 1.0 / length(${termColumn}))`;
}

// SQL cannot run the tokenizer, so the terms of existing items are read from the indexes.
const KEYWORD_BACKFILLS = INDEX_TABLES.map(
  (table) => `
    CREATE VIRTUAL TABLE term_instances USING fts5vocab (${table}, instance);
    UPDATE search_documents SET keyword = term FROM (
      SELECT doc, term, ${buildKeywordAggregate('term')}
      FROM term_instances LEFT JOIN search_term_counts USING (term)
      WHERE col = 'title' AND term GLOB '[^0-9]????*' GROUP BY doc
    ) WHERE id = doc;
    DROP TABLE term_instances;`,
);

const DOCUMENTS = `
  ALTER TABLE search_documents RENAME TO previous_search_documents;

  -- id is the rowid in index_table, and increases with the item's created_at.
  -- keyword is the title's keyword candidate with the lowest sample_count; then the longest one.
  CREATE TABLE search_documents (
    id INTEGER PRIMARY KEY,
    item_id TEXT NOT NULL UNIQUE,
    item_type TEXT NOT NULL,
    index_table TEXT NOT NULL,
    text_length INTEGER NOT NULL,
    keyword TEXT
  ) STRICT;

  INSERT INTO search_documents (id, item_id, item_type, index_table, text_length)
  WITH items (item_id, item_type, deleted_at, text_length) AS (
    SELECT id, 'capture', deleted_at, length(coalesce(text, transcript, '')) FROM captures
    UNION ALL SELECT id, 'memory', deleted_at, length(title || body) FROM memories
    UNION ALL SELECT id, 'task', deleted_at,
      length(title || notes) + (SELECT total(length(value ->> 'text') + 1) FROM json_each(steps))
    FROM tasks
  )
  SELECT id, item_id, item_type, iif(deleted_at IS NULL, 'search_index', 'search_trash_index'),
    text_length
  FROM items JOIN previous_search_documents USING (item_id) ORDER BY id;
  DROP TABLE previous_search_documents;

  ${KEYWORD_BACKFILLS.join('')}
  CREATE INDEX search_documents_keyword ON search_documents (keyword) WHERE keyword IS NOT NULL;
`;

const DOCUMENT_TRIGGERS = INDEX_TABLES.map(
  (table) => `
    CREATE TRIGGER ${table}_input INSTEAD OF INSERT ON search_input
    WHEN new.index_table = '${table}' BEGIN
      INSERT INTO search_documents (id, item_id, item_type, index_table, text_length, keyword)
      VALUES (
        coalesce(
          (SELECT max(id) FROM search_documents WHERE id BETWEEN new.min_id AND new.max_id) + 1,
          new.min_id
        ),
        new.item_id, new.item_type, new.index_table, new.text_length,
        (SELECT value FROM (
          SELECT value, ${buildKeywordAggregate('value')} FROM json_each(new.keyword_candidates)
          LEFT JOIN search_term_counts ON term = value
        ))
      );
      INSERT INTO ${table} (rowid, title, body, original, scope)
      VALUES (last_insert_rowid(), new.title, new.body, new.original, new.scope);
    END;`,
);

const INPUT_VIEW = `
  -- Has no rows. One insert, and so one native round trip, writes all the search tables.
  -- The document gets the next free id from min_id to max_id. The last two are JSON arrays.
  CREATE VIEW search_input (
    item_id, item_type, index_table, text_length, min_id, max_id, title, body, original, scope,
    is_sampled, terms, keyword_candidates
  ) AS SELECT '', '', '', 0, 0, 0, '', '', '', '', 0, '[]', '[]' WHERE FALSE;

  -- The condition spares most saves the temporary table that the first INSERT needs.
  CREATE TRIGGER search_terms_input INSTEAD OF INSERT ON search_input
  WHEN new.is_sampled OR EXISTS (
    SELECT 1 FROM json_each(new.terms) WHERE value NOT IN (SELECT term FROM search_terms)
  ) BEGIN
    INSERT OR IGNORE INTO search_terms (term) SELECT value FROM json_each(new.terms);
    INSERT INTO search_term_counts SELECT value, 1 FROM json_each(new.terms) WHERE new.is_sampled
    ON CONFLICT (term) DO UPDATE SET sample_count = sample_count + 1;
  END;
  ${DOCUMENT_TRIGGERS.join('')}
`;

export const SEARCH_RANKING_MIGRATION = TERM_COUNTS + DOCUMENTS + INPUT_VIEW;
