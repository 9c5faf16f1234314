import type { ExpandedClause } from './clauseVariants';
import { findDistinctiveMatches, promoteKeywordMatches } from './distinctiveMatches';
import {
  buildApproximateStages,
  buildExactExpression,
  buildPrefixExpression,
  restrictToTitle,
} from './matchExpressions';
import { mergeMatches, type RankedMatch, runStages } from './matchLists';
import { getClauseWord, hasAllCompletions, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';

/** The clause of a query that is one word. */
function getOnlyWordClause<Clause extends QueryClause>(clauses: Clause[]): Clause | null {
  const [clause] = clauses;
  return clause && clauses.length === 1 && getClauseWord(clause) ? clause : null;
}

/** The last of `stages` must match all that the others do, and all of `rankedMatches`. */
async function appendNestedStages(
  scope: SearchScope,
  rankedMatches: RankedMatch[],
  stages: string[],
  limit: number,
): Promise<RankedMatch[]> {
  // Several words rarely occur together, and one new match needs no ranking.
  const probeLimit = rankedMatches.length + 2;
  const probedMatches = await runStages(scope, stages.slice(-1), probeLimit);
  const needsRanking = probedMatches.length === probeLimit;
  return mergeMatches(
    rankedMatches,
    needsRanking ? await runStages(scope, stages, limit) : probedMatches,
  );
}

/** Items in which every clause starts a word: whole words first, and titles first among each. */
export async function findLiteralMatches(
  scope: SearchScope,
  clauses: QueryClause[],
  limit: number,
): Promise<RankedMatch[]> {
  if (clauses.some((clause) => clause.completions.length === 0)) return [];
  const exact = buildExactExpression(clauses);
  const prefix = buildPrefixExpression(clauses);
  const stages = [
    restrictToTitle(exact),
    `{title body} : (${exact})`,
    restrictToTitle(prefix),
    prefix,
  ];
  if (clauses.length > 1) return appendNestedStages(scope, [], stages, limit);

  let matches = await runStages(scope, stages, limit);
  const clause = getOnlyWordClause(clauses);
  if (!clause) return matches;
  matches = await promoteKeywordMatches(scope, matches, restrictToTitle(exact), clause.terms);
  if (prefix === exact || !hasAllCompletions(clause)) return matches;
  return promoteKeywordMatches(scope, matches, restrictToTitle(prefix), clause.completions);
}

/** Appends the items that need another ending, a correction or a longer word to match. */
export async function appendApproximateMatches(
  scope: SearchScope,
  literalMatches: RankedMatch[],
  clauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const clause = getOnlyWordClause(clauses);
  if (!clause)
    return appendNestedStages(scope, literalMatches, buildApproximateStages(clauses), limit);

  const distinctive = await findDistinctiveMatches(scope, clause.variants);
  const matches = mergeMatches(literalMatches, distinctive.matches);
  if (matches.length >= limit) return matches;
  const stages = buildApproximateStages([{ ...clause, variants: distinctive.commonVariants }]);
  return mergeMatches(matches, await runStages(scope, stages, limit));
}
