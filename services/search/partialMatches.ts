import { type ExpandedClause, isInVocabulary } from './clauseVariants';
import { joinWithAnd, joinWithOr } from './ftsSyntax';
import {
  buildExactExpression,
  buildPartialExpression,
  buildTitleFirstStages,
} from './matchExpressions';
import { type RankedMatch, runStages } from './matchLists';
import { sortByFrequency } from './queryClauses';
import { type SearchScope, selectSubsetMatches } from './search.repository';
import { MIN_FREQUENT_SAMPLE_COUNT } from './vocabulary.repository';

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

/** Counts the clauses of each item. `clauses` are sorted by frequency, and `minCount` is at least 2. */
async function findCountedMatches(
  scope: SearchScope,
  clauses: ExpandedClause[],
  minCount: number,
  limit: number,
): Promise<RankedMatch[]> {
  const expressions = clauses.map((clause) => buildPartialExpression([clause]));
  const countedExpressions = expressions.map((expression, index) => {
    const isFrequent = (clauses[index]?.sampleCount ?? 0) >= MIN_FREQUENT_SAMPLE_COUNT;
    if (!isFrequent || scope.table !== 'search_index') return expression;
    // A match lacks at most `clauses.length - minCount` clauses, so it has one of these as well.
    const others = expressions.filter((_, otherIndex) => otherIndex !== index);
    return joinWithAnd([joinWithOr(others.slice(0, clauses.length - minCount + 1)), expression]);
  });
  const matches = await selectSubsetMatches(scope, countedExpressions, minCount, limit);
  return matches.map(({ expressionIndexes, ...match }) => ({
    ...match,
    stage: joinWithAnd(expressions.filter((_, index) => expressionIndexes.includes(index))),
  }));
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
