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

/** At least the first `limit` matches of `expressions`, by expression and then newest first. */
export async function runStages(
  scope: SearchScope,
  expressions: string[],
  limit: number,
): Promise<RankedMatch[]> {
  const stages = [...new Set(expressions)];
  const matches = await selectStageMatches(scope, stages, limit);
  return matches.map(({ id, type, textLength, keyword, stageIndex }) => ({
    id,
    type,
    textLength,
    keyword,
    stage: stages[stageIndex] ?? '',
  }));
}
