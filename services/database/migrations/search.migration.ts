// Text arrives folded and space-separated, so the ascii tokenizer only has to split it.
const DOCUMENT_INDEX_MODULE = `fts5 (
    title, body, original, scope,
    content = '', contentless_delete = 1, prefix = '1 2 3',
    tokenize = "ascii tokenchars '_$#%@&+'"
  )`;

export const SEARCH_MIGRATION = `
  -- id is the rowid in one of the two indexes, and increases with the item's created_at.
  CREATE TABLE search_documents (id INTEGER PRIMARY KEY, item_id TEXT NOT NULL UNIQUE) STRICT;

  CREATE VIRTUAL TABLE search_index USING ${DOCUMENT_INDEX_MODULE};
  -- A table of its own, so that counting the matches in Trash does not read all other matches.
  CREATE VIRTUAL TABLE search_trash_index USING ${DOCUMENT_INDEX_MODULE};

  -- The vocabulary for prefix, inflection, typo and substring matching.
  CREATE TABLE search_terms (id INTEGER PRIMARY KEY, term TEXT NOT NULL UNIQUE) STRICT;
  CREATE VIRTUAL TABLE search_term_trigrams USING fts5 (
    term, content = 'search_terms', content_rowid = 'id', columnsize = 0, detail = none,
    tokenize = 'trigram case_sensitive 1'
  );
  CREATE TRIGGER search_terms_insert AFTER INSERT ON search_terms BEGIN
    INSERT INTO search_term_trigrams (rowid, term) VALUES (new.id, new.term);
  END;
  CREATE TRIGGER search_terms_delete AFTER DELETE ON search_terms BEGIN
    INSERT INTO search_term_trigrams (search_term_trigrams, rowid, term)
    VALUES ('delete', old.id, old.term);
  END;

  -- Lets a background merge combine two segments of a level, where the default waits for four.
  INSERT INTO search_index (search_index, rank) VALUES ('usermerge', 2);
  INSERT INTO search_trash_index (search_trash_index, rank) VALUES ('usermerge', 2);
  INSERT INTO search_term_trigrams (search_term_trigrams, rank) VALUES ('usermerge', 2);

  -- One row per purge whose words can still be in FTS5 segments or in the write-ahead log.
  CREATE TABLE compaction_requests (id INTEGER PRIMARY KEY) STRICT;
`;
