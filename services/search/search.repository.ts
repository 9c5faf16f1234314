import type { SqlExecutor } from '@/types/database';

/** Upper bound on the vocabulary terms that one query word expands to, per kind of match. */
export const MAX_EXPANSION_COUNT = 32;

/** Document frequency is counted up to this value. */
export const MAX_COUNTED_FREQUENCY = 10;

/** Ids of the newest items that match an FTS5 `expression`. */
export async function selectMatchingItemIds(
  reader: SqlExecutor,
  expression: string,
  limit: number,
): Promise<string[]> {
  const rows = await reader.queryRows<{ itemId: string }>(
    `SELECT (SELECT item_id FROM search_documents WHERE id = search_index.rowid) AS itemId
     FROM search_index WHERE search_index MATCH ? ORDER BY rowid DESC LIMIT ?`,
    [expression, limit],
  );
  return rows.map((row) => row.itemId);
}

async function selectTerms(
  reader: SqlExecutor,
  sql: string,
  parameters: string[],
): Promise<string[]> {
  const rows = await reader.queryRows<{ term: string }>(sql, parameters);
  return rows.map((row) => row.term);
}

export function selectTermsWithPrefix(reader: SqlExecutor, prefix: string): Promise<string[]> {
  return selectTerms(
    reader,
    `SELECT term FROM search_terms WHERE term >= ? AND term < ? LIMIT ${MAX_EXPANSION_COUNT}`,
    [prefix, `${prefix}\u{10FFFF}`],
  );
}

/** Finds nothing for a `fragment` under three characters. */
export function selectTermsContaining(reader: SqlExecutor, fragment: string): Promise<string[]> {
  return selectTerms(
    reader,
    `SELECT term FROM search_term_trigrams WHERE search_term_trigrams MATCH ? AND instr(term, ?) > 1
     LIMIT ${MAX_EXPANSION_COUNT}`,
    [`"${fragment}"`, fragment],
  );
}

export interface TermFrequency {
  term: string;
  /** Number of documents with the term, up to `MAX_COUNTED_FREQUENCY`. */
  frequency: number;
}

/** Those of `candidates` that occur in some document. */
export async function selectKnownTerms(
  reader: SqlExecutor,
  candidates: string[],
): Promise<TermFrequency[]> {
  if (candidates.length === 0) return [];
  return reader.queryRows<TermFrequency>(
    `SELECT term, (
       SELECT count(*) FROM (
         SELECT 1 FROM search_index WHERE search_index MATCH '"' || term || '"'
         LIMIT ${MAX_COUNTED_FREQUENCY}
       )
     ) AS frequency
     FROM search_terms WHERE term IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(candidates)],
  );
}
