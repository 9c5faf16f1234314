import { appendApproximateMatches, findLiteralMatches } from './broadQuery';
import type { ExpandedClause } from './clauseVariants';
import {
  buildLikelyExpression,
  buildOwnTextPhraseStage,
  restrictToTitle,
} from './matchExpressions';
import {
  isTitleMatch,
  mergeMatches,
  type QueryMatches,
  type RankedMatch,
  runStages,
} from './matchLists';
import { runNarrowQuery } from './narrowQuery';
import type { SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

async function findContentMatches(
  scope: SearchScope,
  contentClauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  if (contentClauses.length > 1)
    return (await runNarrowQuery(scope, contentClauses, limit)).matches;
  const matches = await findLiteralMatches(scope, contentClauses, limit);
  if (matches.length >= limit) return matches;
  return appendApproximateMatches(scope, matches, contentClauses, limit);
}

/** Later title matches are left out, because `limit` decides which of them are listed. */
function listLeadingTitleMatches(matches: RankedMatch[]): RankedMatch[] {
  const endIndex = matches.findIndex((match) => !isTitleMatch(match));
  return endIndex === -1 ? matches : matches.slice(0, endIndex);
}

/**
 * Adds the items that lack only stop words. A note that happens to have those must not hide
 * "Passport" from "which passport", but one with the very phrase, such as "IT password", stays ahead.
 */
export async function mergeContentMatches(
  scope: SearchScope,
  { clauses, matches: fullMatches }: QueryMatches,
  limit: number,
): Promise<RankedMatch[]> {
  const contentClauses = removeStopWords(clauses);
  if (contentClauses.length === clauses.length) return fullMatches;
  // The "am" of "9 am" is part of the value.
  const hasNumber = clauses.some(({ number }) => number);
  const bestMatches = hasNumber ? fullMatches : listLeadingTitleMatches(fullMatches);
  if (bestMatches.length >= limit) return bestMatches;

  const contentMatches = await findContentMatches(scope, contentClauses, limit);
  const titleMatches = listLeadingTitleMatches(contentMatches);
  if (titleMatches.length === 0 || bestMatches.length === fullMatches.length) {
    return mergeMatches(fullMatches, contentMatches);
  }
  // `runNarrowQuery` does not test its last match for being a title match.
  const titleStages =
    contentClauses.length > 1 ? [restrictToTitle(buildLikelyExpression(clauses))] : [];
  const phraseMatches = await runStages(
    scope,
    [...titleStages, buildOwnTextPhraseStage(clauses)],
    limit,
  );
  return mergeMatches(bestMatches, phraseMatches, titleMatches, fullMatches, contentMatches);
}
