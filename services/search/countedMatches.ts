import type { ExpandedClause } from './clauseVariants';
import { joinWithAnd, joinWithOr } from './ftsSyntax';
import { buildPartialExpression } from './matchExpressions';
import { isTitleOrShortTextMatch, type RankedMatch } from './matchLists';
import { isCommon, sortByFrequency } from './queryClauses';
import { type SearchScope, selectSubsetMatches } from './search.repository';

/** An item that lacks only one clause has one of this many rarest clauses. */
const MIN_RARE_CLAUSE_COUNT = 2;

/** True for a short text that lacks only one clause. */
export function isNearMatch(match: RankedMatch): boolean {
  return match.missingClauseCount === 1 && isTitleOrShortTextMatch(match);
}

/** The items that match at least `minCount` of `clauses`, including one of the first `rareCount`. */
async function countClauses(
  scope: SearchScope,
  clauses: ExpandedClause[],
  minCount: number,
  limit: number,
  rareCount: number = clauses.length,
): Promise<RankedMatch[]> {
  const expressions = clauses.map((clause) => buildPartialExpression([clause]));
  const rareExpression = joinWithOr(expressions.slice(0, rareCount));
  const countedExpressions = expressions.map((expression, index) =>
    index < rareCount ? expression : joinWithAnd([rareExpression, expression]),
  );
  const matches = await selectSubsetMatches(scope, countedExpressions, minCount, limit);
  return matches.map(({ expressionIndexes, ...match }) => ({
    ...match,
    stage: joinWithAnd(expressions.filter((_, index) => expressionIndexes.includes(index))),
    missingClauseCount: clauses.length - expressionIndexes.length,
  }));
}

/**
 * The items that match at least `minCount` of `clauses`, which are sorted by frequency. After a near
 * match, those that have only common words are left out: they are slow to find and many.
 */
export async function findCountedMatches(
  scope: SearchScope,
  clauses: ExpandedClause[],
  minCount: number,
  limit: number,
): Promise<RankedMatch[]> {
  // Trash is small, so reading all of a word's matches is faster than looking up more terms.
  if (scope.table === 'search_trash_index') return countClauses(scope, clauses, minCount, limit);

  // A match lacks at most `clauses.length - minCount` clauses, so it has one of this many.
  const sufficientCount = clauses.length - minCount + 1;
  const uncommonCount = clauses.filter((clause) => !isCommon(clause)).length;
  const rareCount = Math.max(uncommonCount, MIN_RARE_CLAUSE_COUNT);
  if (rareCount < sufficientCount) {
    const matches = await countClauses(scope, clauses, minCount, limit, rareCount);
    if (matches.some(isNearMatch)) return matches;
  }
  return countClauses(scope, clauses, minCount, limit, sufficientCount);
}

/** The items that lack at most one of `queryClauses`. Fastest when there are none. */
export async function findAllButOneMatches(
  scope: SearchScope,
  queryClauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const clauses = sortByFrequency(queryClauses);
  const rarestClauses = clauses.slice(0, MIN_RARE_CLAUSE_COUNT + 1);
  const [candidate] = await countClauses(scope, rarestClauses, rarestClauses.length - 1, 1);
  return candidate ? countClauses(scope, clauses, clauses.length - 1, limit) : [];
}
