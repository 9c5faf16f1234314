import type { SqlExecutor } from '@/types/database';

/** Upper bound on the vocabulary terms that one query word expands to, per kind of match. */
export const MAX_EXPANSION_COUNT = 32;

const TRIGRAM_LENGTH = 3;

export const INDEX_TABLES = ['search_index', 'search_trash_index'] as const;
export type IndexTable = (typeof INDEX_TABLES)[number];

export function getIndexTable(isInTrash: boolean): IndexTable {
  return isInTrash ? 'search_trash_index' : 'search_index';
}

/** Ids of the newest items that match an FTS5 `expression`. The default `table` excludes Trash. */
export async function selectMatchingItemIds(
  reader: SqlExecutor,
  expression: string,
  limit: number,
  table: IndexTable = 'search_index',
): Promise<string[]> {
  const rows = await reader.queryRows<{ itemId: string }>(
    `SELECT (SELECT item_id FROM search_documents WHERE id = ${table}.rowid) AS itemId
     FROM ${table} WHERE ${table} MATCH ? ORDER BY rowid DESC LIMIT ${limit}`,
    [expression],
  );
  return rows.map((row) => row.itemId);
}

/** The number of matches of each of `expressions`, counted up to `limit`. */
export async function countMatches(
  reader: SqlExecutor,
  expressions: string[],
  limit: number,
  table: IndexTable,
): Promise<number[]> {
  const rows = await reader.queryRows<{ matchCount: number }>(
    `SELECT (
       SELECT count(*) FROM (SELECT 1 FROM ${table} WHERE ${table} MATCH value LIMIT ${limit})
     ) AS matchCount FROM json_each(?)`,
    [JSON.stringify(expressions)],
  );
  return rows.map((row) => row.matchCount);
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
export async function selectTermsContaining(
  reader: SqlExecutor,
  fragment: string,
): Promise<string[]> {
  const characters = [...fragment];
  if (characters.length < TRIGRAM_LENGTH) return [];
  // Two trigrams leave few candidates for `instr`. Inner ones are rarer than prefixes and endings.
  const margin = Math.floor((characters.length - TRIGRAM_LENGTH) / 3);
  const core = characters.slice(margin, characters.length - margin);
  const trigrams = [core.slice(0, TRIGRAM_LENGTH), core.slice(-TRIGRAM_LENGTH)];
  return selectTerms(
    reader,
    `SELECT term FROM search_term_trigrams WHERE search_term_trigrams MATCH ? AND instr(term, ?) > 1
     LIMIT ${MAX_EXPANSION_COUNT}`,
    [trigrams.map((trigram) => `"${trigram.join('')}"`).join(' AND '), fragment],
  );
}

/** For each group of candidates, those that occur in some document, each once. */
export async function selectKnownTerms(
  reader: SqlExecutor,
  groups: string[][],
): Promise<string[][]> {
  // A join, because IN would first sort the several hundred candidates of a group.
  const rows = await reader.queryRows<{ groupIndex: number; term: string }>(
    `SELECT DISTINCT candidates.key AS groupIndex, term FROM json_each(?) AS candidates
     CROSS JOIN json_each(candidates.value) AS candidate
     CROSS JOIN search_terms ON term = candidate.value`,
    [JSON.stringify(groups)],
  );
  return groups.map((_, index) =>
    rows.filter((row) => row.groupIndex === index).map((row) => row.term),
  );
}
