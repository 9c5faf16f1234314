import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';

import { filterMatches } from './ftsSyntax';
import { getTypeScopeTerm } from './markers';

export const INDEX_TABLES = ['search_index', 'search_trash_index'] as const;
export type IndexTable = (typeof INDEX_TABLES)[number];

/** The part of the library that a search reads. */
export interface SearchScope {
  reader: SqlExecutor;
  table: IndexTable;
  /** Null is every type. */
  type: ItemType | null;
}

export interface DocumentMatch {
  id: string;
  type: ItemType;
  textLength: number;
  /** The most distinctive word of the title and tags. */
  keyword: string | null;
}

interface KeywordMatch extends DocumentMatch {
  keyword: string;
}

interface SubsetMatch extends DocumentMatch {
  /** The expressions that the item matches. */
  expressionIndexes: number[];
}

export const DOCUMENT_COLUMNS =
  'item_id AS id, item_type AS type, text_length AS textLength, keyword';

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

export function restrictToScope({ type }: SearchScope, expression: string): string {
  return type ? filterMatches(expression, getTypeScopeTerm(type)) : expression;
}

export function serializeExpressions(scope: SearchScope, expressions: string[]): string {
  return JSON.stringify(expressions.map((expression) => restrictToScope(scope, expression)));
}

/** The number of matches of each of `expressions`, counted up to `limit`. */
export async function countMatches(
  scope: SearchScope,
  expressions: string[],
  limit: number,
): Promise<number[]> {
  const { reader, table } = scope;
  if (expressions.length === 0) return [];
  const rows = await reader.queryRows<{ matchCount: number }>(
    `SELECT (
       SELECT count(*) FROM (SELECT 1 FROM ${table} WHERE ${table} MATCH value LIMIT ${limit})
     ) AS matchCount FROM json_each(?)`,
    [serializeExpressions(scope, expressions)],
  );
  return rows.map((row) => row.matchCount);
}

/** Fast only for an `expression` with many matches, because FTS5 starts by finding its first. */
export async function isItemMatch(
  { reader, table }: SearchScope,
  itemId: string,
  expression: string,
): Promise<boolean> {
  const rows = await reader.queryRows(
    `SELECT 1 FROM ${table} WHERE ${table} MATCH ?
     AND rowid = (SELECT id FROM search_documents WHERE item_id = ?)`,
    [expression, itemId],
  );
  return rows.length > 0;
}

/**
 * The first `limit` items that match at least `minCount` of the FTS5 `expressions`: most expressions
 * first, then the earliest expressions, then newest first. Reads every match of each expression.
 */
export async function selectSubsetMatches(
  { reader, table, type }: SearchScope,
  expressions: string[],
  minCount: number,
  limit: number,
): Promise<SubsetMatch[]> {
  const lastIndex = expressions.length - 1;
  const orderAndLimit = `ORDER BY match_count DESC, mask DESC, document_id DESC LIMIT ${limit}`;
  // `mask` has one bit per matched expression, and the first expression's is the highest.
  const rows = await reader.queryRows<DocumentMatch & { mask: number }>(
    `SELECT ${DOCUMENT_COLUMNS}, mask FROM (
       SELECT ${table}.rowid AS document_id, count(*) AS match_count, sum(1 << (? - key)) AS mask
       FROM json_each(?) CROSS JOIN ${table} WHERE ${table} MATCH value
       GROUP BY document_id HAVING match_count >= ?
       ${type ? '' : orderAndLimit}
     ) CROSS JOIN search_documents ON search_documents.id = document_id
     WHERE item_type = coalesce(?, item_type)
     ${orderAndLimit}`,
    [lastIndex, JSON.stringify(expressions), minCount, type],
  );
  const indexes = expressions.map((_, index) => index);
  return rows.map((row) => ({
    ...row,
    expressionIndexes: indexes.filter((index) => row.mask & (1 << (lastIndex - index))),
  }));
}

/** Of the newest `candidateLimit` items of each of `keywords`, the `limit` shortest. */
export async function selectKeywordMatches(
  { reader, table, type }: SearchScope,
  keywords: string[],
  candidateLimit: number,
  limit: number,
): Promise<KeywordMatch[]> {
  if (keywords.length === 0) return [];
  return reader.queryRows<KeywordMatch>(
    `SELECT ${DOCUMENT_COLUMNS} FROM json_each(?) CROSS JOIN search_documents AS document
     ON document.id IN (
       SELECT id FROM search_documents WHERE keyword = value ORDER BY id DESC LIMIT ${candidateLimit}
     )
     WHERE index_table = ? AND item_type = coalesce(?, item_type)
     ORDER BY text_length, document.id DESC LIMIT ${limit}`,
    [JSON.stringify(keywords), table, type],
  );
}
