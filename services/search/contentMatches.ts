import { appendApproximateMatches, findLiteralMatches } from './broadQuery';
import type { ExpandedClause } from './clauseVariants';
import { buildOwnTextPhraseStage } from './matchExpressions';
import {
  isTitleMatch,
  isTitleOrShortTextMatch,
  mergeMatches,
  type QueryMatches,
  type RankedMatch,
  REORDERED_MATCH_COUNT,
  runStages,
} from './matchLists';
import type { SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

async function findContentMatches(
  scope: SearchScope,
  contentClauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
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
 * Adds the items that lack only stop words. Their titles precede the long texts in `fullMatches`,
 * except those with the query as a phrase. `fullMatches` must extend past `REORDERED_MATCH_COUNT`.
 * `knownContentMatches` are those items, if they have been ranked already.
 */
export async function mergeContentMatches(
  scope: SearchScope,
  { clauses, matches: fullMatches }: QueryMatches,
  limit: number,
  knownContentMatches?: RankedMatch[],
): Promise<RankedMatch[]> {
  const contentClauses = removeStopWords(clauses);
  if (contentClauses.length === clauses.length) return fullMatches;
  const shortMatches = fullMatches.slice(0, REORDERED_MATCH_COUNT).filter(isTitleOrShortTextMatch);
  // The "am" of "9 am" is part of the value.
  const hasNumber = clauses.some(({ number }) => number);
  const bestMatches = hasNumber
    ? fullMatches
    : mergeMatches(listLeadingTitleMatches(fullMatches), shortMatches);
  if (bestMatches.length >= limit) return bestMatches;

  const contentMatches =
    knownContentMatches ?? (await findContentMatches(scope, contentClauses, limit));
  const titleMatches = listLeadingTitleMatches(contentMatches);
  const demotesMatches = titleMatches.length > 0 && bestMatches.length < fullMatches.length;
  const phraseMatches = demotesMatches
    ? await runStages(scope, [buildOwnTextPhraseStage(clauses)], limit)
    : [];
  return mergeMatches(bestMatches, phraseMatches, titleMatches, fullMatches, contentMatches);
}
