import type { ExpandedClause } from './clauseVariants';
import { isRestrictedToTitle } from './matchExpressions';
import {
  type DocumentMatch,
  type SearchScope,
  selectAllDocumentIds,
  selectStageMatches,
} from './search.repository';

export interface RankedMatch extends DocumentMatch {
  /** The first FTS5 expression that found the item. */
  stage: string;
}

export interface QueryMatches {
  /** The clauses that were searched for. They have no variants when literal matches sufficed. */
  clauses: ExpandedClause[];
  /** Best first. */
  matches: RankedMatch[];
}

/** True when the title and tags are known to match the query. */
export function isTitleMatch(match: RankedMatch): boolean {
  return isRestrictedToTitle(match.stage);
}

/** Concatenates `lists`, keeping the first occurrence of each item. */
export function mergeMatches(...lists: RankedMatch[][]): RankedMatch[] {
  const matchesById = new Map<string, RankedMatch>();
  for (const match of lists.flat()) {
    if (!matchesById.has(match.id)) matchesById.set(match.id, match);
  }
  return [...matchesById.values()];
}

/** As `selectStageMatches`, with each match's expression in place of its index. */
export async function runStages(
  scope: SearchScope,
  expressions: string[],
  limit: number,
  lastStageIds: number[] | null = null,
): Promise<RankedMatch[]> {
  const stages = [...new Set(expressions)];
  const matches = await selectStageMatches(scope, stages, limit, lastStageIds);
  return matches.map(({ id, type, textLength, keyword, stageIndex }) => ({
    id,
    type,
    textLength,
    keyword,
    stage: stages[stageIndex] ?? '',
  }));
}

/**
 * As `runStages`, for inner stages that match nothing outside `outerStage`. Faster when that has few
 * matches, whose count (null if many) is passed to `buildInnerStages`.
 */
export async function runNestedStages(
  scope: SearchScope,
  buildInnerStages: (matchCount: number | null) => string[],
  outerStage: string,
  limit: number,
): Promise<RankedMatch[]> {
  const ids = await selectAllDocumentIds(scope, outerStage);
  if (ids?.length === 0) return [];
  const innerStages = buildInnerStages(ids && ids.length).filter((stage) => stage !== outerStage);
  return runStages(scope, [...innerStages, outerStage], limit, ids);
}
