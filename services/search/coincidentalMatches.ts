import { type ExpandedClause, isInVocabulary, listUnlikelyVariants } from './clauseVariants';
import { containsTerm } from './ftsSyntax';
import { buildApproximateExpression, buildTitleFirstStages } from './matchExpressions';
import {
  isTitleOrShortTextMatch,
  mergeMatches,
  type QueryMatches,
  type RankedMatch,
  runStages,
} from './matchLists';
import { findPartialMatches } from './partialMatches';
import { getClauseWord, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';
import { isFunctionWord, removeStopWords } from './stopWords';

/** With more clauses than this, a match through an unlikely variant is no coincidence. */
const MAX_COINCIDENTAL_CLAUSE_COUNT = 2;

/** A phrase, such as a tag or a price, is too specific to match by coincidence. */
function isOrdinaryWord(clause: QueryClause): boolean {
  const word = getClauseWord(clause);
  return word !== null && !clause.number && !isFunctionWord(word);
}

/** Whether one of `matches` is a title or a short text that needs no unlikely variant. */
async function hasReliableMatch(
  scope: SearchScope,
  clauses: ExpandedClause[],
  matches: RankedMatch[],
): Promise<boolean> {
  const unlikelyVariants =
    clauses.length > MAX_COINCIDENTAL_CLAUSE_COUNT ? [] : clauses.flatMap(listUnlikelyVariants);
  const hasLikelyStage = ({ stage }: RankedMatch): boolean =>
    unlikelyVariants.every(({ term }) => !containsTerm(stage, term));
  // Saves the statement below for most queries.
  if (matches.filter(hasLikelyStage).some(isTitleOrShortTextMatch)) return true;

  const likelyClauses = clauses.map((clause) => ({
    ...clause,
    variants: clause.variants.filter((variant) => !unlikelyVariants.includes(variant)),
  }));
  if (!likelyClauses.every(isInVocabulary)) return false;
  const stages = buildTitleFirstStages(buildApproximateExpression(likelyClauses));
  return (await runStages(scope, stages, matches.length)).some(isTitleOrShortTextMatch);
}

/**
 * Appends the partial matches when all of `matches` may be coincidences, so that a newsletter does
 * not hide "Gate code" from "gate number".
 */
export async function appendPartialMatches(
  scope: SearchScope,
  { clauses: queryClauses, matches }: QueryMatches,
  limit: number,
): Promise<RankedMatch[]> {
  if (matches.length >= limit) return matches;
  const clauses = removeStopWords(queryClauses);
  if (clauses.length === 1 || !clauses.every(isOrdinaryWord)) return matches;
  if (await hasReliableMatch(scope, clauses, matches)) return matches;
  const partialMatches = await findPartialMatches(scope, clauses, limit);
  return mergeMatches(
    matches,
    partialMatches.map((match) => ({ ...match, isTrailingPartialMatch: true })),
  );
}
