import {
  deferVariants,
  expandClauses,
  type ExpandedClause,
  listUnlikelyVariants,
} from './clauseVariants';
import { findDistinctiveMatches, promoteKeywordMatches } from './distinctiveMatches';
import {
  buildApproximateStages,
  buildLiteralStages,
  matchWithOptionalS,
  restrictToTitle,
} from './matchExpressions';
import { mergeMatches, type QueryMatches, type RankedMatch, runStages } from './matchLists';
import { getClauseWord, hasAllCompletions, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';

/** The clause of a query that is one word. */
function getOnlyWordClause<Clause extends QueryClause>(clauses: Clause[]): Clause | null {
  const [clause] = clauses;
  return clause && clauses.length === 1 && getClauseWord(clause) ? clause : null;
}

/** Items in which every clause starts a word. */
export async function findLiteralMatches(
  scope: SearchScope,
  clauses: QueryClause[],
  limit: number,
): Promise<RankedMatch[]> {
  let matches = await runStages(scope, buildLiteralStages(clauses), limit);
  const clause = getOnlyWordClause(clauses);
  if (!clause) return matches;
  const { exactExpression: exact, prefixExpression: prefix } = clause;
  matches = await promoteKeywordMatches(scope, matches, restrictToTitle(exact), clause.terms);
  const plural = matchWithOptionalS(clause);
  if (plural !== exact) {
    const keywords = clause.terms.map((term) => `${term}s`);
    matches = await promoteKeywordMatches(scope, matches, restrictToTitle(plural), keywords);
  }
  if (prefix === plural || !hasAllCompletions(clause)) return matches;
  return promoteKeywordMatches(scope, matches, restrictToTitle(prefix), clause.completions);
}

async function appendWordVariantMatches(
  scope: SearchScope,
  earlierMatches: RankedMatch[],
  clause: ExpandedClause,
  limit: number,
): Promise<RankedMatch[]> {
  const distinctive = await findDistinctiveMatches(scope, clause.variants);
  const matches = mergeMatches(earlierMatches, distinctive.matches);
  if (matches.length >= limit) return matches;
  const stages = buildApproximateStages([{ ...clause, variants: distinctive.commonVariants }]);
  return mergeMatches(matches, await runStages(scope, stages, limit));
}

/** Appends the items that need another ending, a correction or a longer word to match. */
export async function appendApproximateMatches(
  scope: SearchScope,
  literalMatches: RankedMatch[],
  clauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const clause = getOnlyWordClause(clauses);
  if (!clause) {
    const stages = buildApproximateStages(clauses);
    return mergeMatches(literalMatches, await runStages(scope, stages, limit));
  }

  // "frost" is more likely to mean "defrost" than "front".
  const lastVariants = clause.superstrings.length > 0 ? listUnlikelyVariants(clause) : [];
  const variants = clause.variants.filter((variant) => !lastVariants.includes(variant));
  const matches = await appendWordVariantMatches(
    scope,
    literalMatches,
    { ...clause, variants },
    limit,
  );
  if (matches.length >= limit || lastVariants.length === 0) return matches;
  return appendWordVariantMatches(
    scope,
    matches,
    { ...clause, variants: lastVariants, superstrings: [] },
    limit,
  );
}

/** Literal matches often fill the page, so variants are looked up only when they do not. */
export async function runBroadQuery(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
): Promise<QueryMatches> {
  const matches = await findLiteralMatches(scope, queryClauses, limit);
  if (matches.length >= limit) {
    return { clauses: queryClauses.map(deferVariants), matches };
  }
  const clauses = await expandClauses(scope.reader, queryClauses);
  return { clauses, matches: await appendApproximateMatches(scope, matches, clauses, limit) };
}
