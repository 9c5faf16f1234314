import { isRestrictedToTitle } from './matchExpressions';
import { type DocumentMatch, type SearchScope, selectStageMatches } from './search.repository';

export interface RankedMatch extends DocumentMatch {
  /** The first FTS5 expression that found the item. */
  stage: string;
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
