import { type ExpandedClause, isInVocabulary } from './clauseVariants';
import { buildExactExpression, buildPartialExpression } from './matchExpressions';
import { type RankedMatch, runStages } from './matchLists';
import { type SearchScope, selectSubsetMatches } from './search.repository';

/** Each way to leave out one of `clauses`, starting with the last. */
function listSubsets(clauses: ExpandedClause[]): ExpandedClause[][] {
  return clauses.map((omitted) => clauses.filter((clause) => clause !== omitted)).reverse();
}

/** One word alone has many matches, so its whole-word matches come first. */
function buildSubsetStages(clauses: ExpandedClause[]): string[] {
  const expression = buildPartialExpression(clauses);
  return clauses.length === 1 ? [buildExactExpression(clauses), expression] : [expression];
}

/** Items that match at least half of `queryClauses`: most clauses first, then the rarest. */
export async function findPartialMatches(
  scope: SearchScope,
  queryClauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const minCount = Math.ceil(queryClauses.length / 2);
  if (queryClauses.length === 1 || queryClauses.filter(isInVocabulary).length < minCount) return [];
  const clauses = [...queryClauses].sort(
    (a, b) => a.sampleCount - b.sampleCount || b.exactExpression.length - a.exactExpression.length,
  );

  // A stage stops at `limit`, which beats counting when subsets are few and matches are many.
  if (minCount === clauses.length - 1 && scope.table === 'search_index') {
    const subsets = listSubsets(clauses).filter((subset) => subset.every(isInVocabulary));
    return runStages(scope, subsets.flatMap(buildSubsetStages), limit);
  }
  const expressions = clauses.map((clause) => buildPartialExpression([clause]));
  const matches = await selectSubsetMatches(scope, expressions, minCount, limit);
  return matches.map(({ expressionIndexes, ...match }) => ({
    ...match,
    stage: buildPartialExpression(clauses.filter((_, index) => expressionIndexes.includes(index))),
  }));
}
