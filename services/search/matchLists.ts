import type { ExpandedClause } from './clauseVariants';
import { isRestrictedToTitle } from './matchExpressions';
import type { DocumentMatch, SearchScope } from './search.repository';
import {
  MAX_CANDIDATE_COUNT,
  selectCandidates,
  selectRankedCandidates,
  selectStageMatches,
  type StageMatch,
} from './stages.repository';

/** About 50 words. */
const MAX_SHORT_TEXT_LENGTH = 300;
/** The matches that are reordered by length. Constant, so that the page size changes no order. */
export const REORDERED_MATCH_COUNT = 25;

export interface RankedMatch extends DocumentMatch {
  /** The FTS5 expression that ranked the item. */
  stage: string;
  /** Set when the item's clauses were counted. */
  missingClauseCount?: number;
  /** True for a partial match that follows full ones. */
  isTrailingPartialMatch?: boolean;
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

/** False for a long text, which can have all the words of a query by coincidence. */
export function isTitleOrShortTextMatch(match: RankedMatch): boolean {
  return isTitleMatch(match) || match.textLength <= MAX_SHORT_TEXT_LENGTH;
}

/** Concatenates `lists`, keeping the first occurrence of each item. */
export function mergeMatches(...lists: RankedMatch[][]): RankedMatch[] {
  const matchesById = new Map<string, RankedMatch>();
  for (const match of lists.flat()) {
    if (!matchesById.has(match.id)) matchesById.set(match.id, match);
  }
  return [...matchesById.values()];
}

function toRankedMatches(matches: StageMatch[], stages: string[]): RankedMatch[] {
  return matches.map(({ id, type, textLength, keyword, stageIndex }) => ({
    id,
    type,
    textLength,
    keyword,
    stage: stages[stageIndex] ?? '',
  }));
}

/** At least the first `limit` matches of `expressions`, by expression and then newest first. */
export async function runStages(
  scope: SearchScope,
  expressions: string[],
  limit: number,
): Promise<RankedMatch[]> {
  const stages = [...new Set(expressions)];
  return toRankedMatches(await selectStageMatches(scope, stages, limit), stages);
}

/**
 * As `runStages`, for inner stages followed by an `outerStage` that matches all that they do. Faster
 * when there are few matches.
 */
export async function runNestedStages(
  scope: SearchScope,
  outerStage: string,
  limit: number,
  buildInnerStages: () => string[],
): Promise<RankedMatch[]> {
  const candidates = await selectCandidates(scope, outerStage);
  if (!candidates) return [];
  const { ids, firstMatch } = candidates;
  if (ids.length === 1) return toRankedMatches([firstMatch], [outerStage]);
  if (ids.length > MAX_CANDIDATE_COUNT) {
    return runStages(scope, [...buildInnerStages(), outerStage], limit);
  }

  const innerStages = [...new Set(buildInnerStages())].filter((stage) => stage !== outerStage);
  const matches = await selectRankedCandidates(scope, ids, innerStages, limit);
  return toRankedMatches(matches, [...innerStages, outerStage]);
}
