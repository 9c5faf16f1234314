import { type ExpandedClause, isInVocabulary } from './clauseVariants';
import { findCountedMatches } from './countedMatches';
import {
  buildExactExpression,
  buildPartialExpression,
  buildTitleFirstStages,
} from './matchExpressions';
import { type RankedMatch, runStages } from './matchLists';
import { sortByFrequency } from './queryClauses';
import type { SearchScope } from './search.repository';

/** Each way to leave out one of `clauses`, starting with the last. */
function listSubsets(clauses: ExpandedClause[]): ExpandedClause[][] {
  return clauses.map((omitted) => clauses.filter((clause) => clause !== omitted)).reverse();
}

/** Whole words first, and titles first among each. */
export function buildRankedPartialStages(clauses: ExpandedClause[]): string[] {
  return [buildExactExpression(clauses), buildPartialExpression(clauses)].flatMap(
    buildTitleFirstStages,
  );
}

/** Items that match at least half of `queryClauses`: most clauses first, then the rarest. */
export async function findPartialMatches(
  scope: SearchScope,
  queryClauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const minCount = Math.ceil(queryClauses.length / 2);
  if (queryClauses.length === 1 || queryClauses.filter(isInVocabulary).length < minCount) return [];
  const clauses = sortByFrequency(queryClauses);
  const isLive = scope.table === 'search_index';

  // A stage stops at `limit`, which beats counting when subsets are few and matches are many.
  if (minCount === 1 || (minCount === clauses.length - 1 && isLive)) {
    const subsets = listSubsets(clauses).filter((subset) => subset.every(isInVocabulary));
    // One word alone has many matches, so they are ranked. Those in Trash are only counted.
    const stages =
      minCount === 1 && isLive
        ? subsets.flatMap(buildRankedPartialStages)
        : subsets.map(buildPartialExpression);
    return runStages(scope, stages, limit);
  }
  return findCountedMatches(scope, clauses, minCount, limit);
}
