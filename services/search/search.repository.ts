import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';

import { filterMatches } from './ftsSyntax';
import { getTypeScopeTerm } from './searchableText';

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

interface StageMatch extends DocumentMatch {
  /** The first stage that the item matches. */
  stageIndex: number;
}

interface SubsetMatch extends DocumentMatch {
  /** The expressions that the item matches. */
  expressionIndexes: number[];
}

/** Up to this many matches are read faster in full than from the newest to the end of a page. */
const MAX_LISTED_ID_COUNT = 200;
const DOCUMENT_COLUMNS = 'item_id AS id, item_type AS type, text_length AS textLength, keyword';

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

function restrictToScope({ type }: SearchScope, expression: string): string {
  return type ? filterMatches(expression, getTypeScopeTerm(type)) : expression;
}

function serializeExpressions(scope: SearchScope, expressions: string[]): string {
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

/** The row ids of all matches of `expression`; null when they are many. */
export async function selectAllDocumentIds(
  scope: SearchScope,
  expression: string,
): Promise<number[] | null> {
  const { reader, table } = scope;
  const [row] = await reader.queryRows<{ idsJson: string }>(
    `SELECT json_group_array(rowid) AS idsJson
     FROM (SELECT rowid FROM ${table} WHERE ${table} MATCH ? LIMIT ${MAX_LISTED_ID_COUNT + 1})`,
    [restrictToScope(scope, expression)],
  );
  const ids = JSON.parse(row?.idsJson ?? '[]') as number[];
  return ids.length > MAX_LISTED_ID_COUNT ? null : ids;
}

/**
 * At least the first `limit` matches of the FTS5 expressions in `stages`, by stage and then newest
 * first. Stages after one that reaches the limit are not run. An item is listed once.
 * `lastStageIds` are all row ids of the last stage, which must then match all that the others do.
 */
export async function selectStageMatches(
  scope: SearchScope,
  stages: string[],
  limit: number,
  lastStageIds: number[] | null,
): Promise<StageMatch[]> {
  const { reader, table } = scope;
  if (stages.length === 0) return [];
  // Few matches are read in full and oldest first, the direction in which FTS5 skips fastest.
  const stageLimitSql = lastStageIds ? '' : `ORDER BY rowid DESC LIMIT ${limit}`;
  const totalLimitSql = lastStageIds ? `ORDER BY stageIndex, document_id DESC LIMIT ${limit}` : '';
  const runnableStages = lastStageIds ? stages.slice(0, -1) : stages;
  // After the first stage, a single item that is left is assigned to the last one.
  const stopCount = lastStageIds ? Math.min(limit, Math.max(lastStageIds.length - 1, 1)) : limit;
  return reader.queryRows<StageMatch>(
    `WITH RECURSIVE stage (stage_index, expressions, document_ids) AS (
       SELECT -1, ?, '[]'
       UNION ALL
       SELECT stage_index + 1, expressions, (
         SELECT json_group_array(rowid) FROM (
           SELECT rowid FROM ${table} WHERE ${table} MATCH expressions ->> (stage_index + 1)
           ${stageLimitSql}
         )
       ) FROM stage
       WHERE stage_index + 1 < json_array_length(expressions)
         AND json_array_length(document_ids) < ?
     )
     SELECT ${DOCUMENT_COLUMNS}, stageIndex FROM (
       SELECT value AS document_id, min(stage_index) AS stageIndex
       FROM (SELECT stage_index, document_ids FROM stage UNION ALL SELECT ?, ?)
       CROSS JOIN json_each(document_ids)
       GROUP BY value ${totalLimitSql}
     ) CROSS JOIN search_documents ON search_documents.id = document_id
     ORDER BY stageIndex, document_id DESC`,
    [
      serializeExpressions(scope, runnableStages),
      stopCount,
      stages.length - 1,
      JSON.stringify(lastStageIds ?? []),
    ],
  );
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
