import {
  DOCUMENT_COLUMNS,
  type DocumentMatch,
  type IndexTable,
  restrictToScope,
  type SearchScope,
  serializeExpressions,
} from './search.repository';

/** Up to this many matches are read faster in full than from the newest to the end of a page. */
export const MAX_CANDIDATE_COUNT = 200;

export interface StageMatch extends DocumentMatch {
  /** The stage that ranked the item. */
  stageIndex: number;
}

/** Binds the expressions, then the number of matches of one stage at which the rest are skipped. */
function buildStageTableSql(table: IndexTable, restrictionSql: string): string {
  return `stage (stage_index, expressions, document_ids) AS (
    SELECT -1, ?, '[]'
    UNION ALL
    SELECT stage_index + 1, expressions, (
      SELECT json_group_array(rowid) FROM (
        SELECT rowid FROM ${table} WHERE ${table} MATCH expressions ->> (stage_index + 1)
        ${restrictionSql}
      )
    ) FROM stage
    WHERE stage_index + 1 < json_array_length(expressions) AND json_array_length(document_ids) < ?
  )`;
}

/**
 * The newest `limit` matches of each FTS5 expression in `stages`, by stage and then newest first.
 * Stages after one that reaches the limit are not run. An item is listed once.
 */
export async function selectStageMatches(
  scope: SearchScope,
  stages: string[],
  limit: number,
): Promise<StageMatch[]> {
  if (stages.length === 0) return [];
  return scope.reader.queryRows<StageMatch>(
    `WITH RECURSIVE ${buildStageTableSql(scope.table, `ORDER BY rowid DESC LIMIT ${limit}`)}
     SELECT ${DOCUMENT_COLUMNS}, stageIndex FROM (
       SELECT value AS document_id, min(stage_index) AS stageIndex
       FROM stage, json_each(document_ids) GROUP BY value
     ) CROSS JOIN search_documents ON search_documents.id = document_id
     ORDER BY stageIndex, document_id DESC`,
    [serializeExpressions(scope, stages), limit],
  );
}

interface Candidates {
  ids: number[];
  /** The first of `ids`. A single candidate needs no other statement. */
  firstMatch: StageMatch;
}

/** The row ids of the matches of `expression`, up to one over `MAX_CANDIDATE_COUNT`; null for none. */
export async function selectCandidates(
  scope: SearchScope,
  expression: string,
): Promise<Candidates | null> {
  const { reader, table } = scope;
  const [row] = await reader.queryRows<StageMatch & { idsJson: string }>(
    `SELECT idsJson, ${DOCUMENT_COLUMNS}, 0 AS stageIndex FROM (
       SELECT json_group_array(rowid) AS idsJson, min(rowid) AS first_id
       FROM (SELECT rowid FROM ${table} WHERE ${table} MATCH ? LIMIT ${MAX_CANDIDATE_COUNT + 1})
     ) CROSS JOIN search_documents ON search_documents.id = first_id`,
    [restrictToScope(scope, expression)],
  );
  return row ? { ids: JSON.parse(row.idsJson) as number[], firstMatch: row } : null;
}

/**
 * The first `limit` of `candidateIds`, ordered by `stages`. Each stage is read in full and oldest
 * first, the direction in which FTS5 skips fastest. Stages stop when one candidate is left. A
 * candidate that none has ranked gets the index `stages.length`.
 */
export function selectRankedCandidates(
  scope: SearchScope,
  candidateIds: number[],
  stages: string[],
  limit: number,
): Promise<StageMatch[]> {
  const idsJson = JSON.stringify(candidateIds);
  const stopCount = Math.min(limit, candidateIds.length - 1);
  return scope.reader.queryRows<StageMatch>(
    `WITH RECURSIVE candidate (id) AS (SELECT value FROM json_each(?)),
     ${buildStageTableSql(scope.table, 'AND +rowid IN candidate')}
     SELECT ${DOCUMENT_COLUMNS}, stageIndex FROM (
       SELECT value AS document_id, min(stage_index) AS stageIndex
       FROM (SELECT stage_index, document_ids FROM stage UNION ALL SELECT ?, ?)
       CROSS JOIN json_each(document_ids)
       GROUP BY value ORDER BY stageIndex, document_id DESC LIMIT ${limit}
     ) CROSS JOIN search_documents ON search_documents.id = document_id
     ORDER BY stageIndex, document_id DESC`,
    [idsJson, JSON.stringify(stages), stopCount, stages.length, idsJson],
  );
}
