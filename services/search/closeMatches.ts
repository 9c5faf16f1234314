import { type ExpandedClause, listUnlikelyVariants } from './clauseVariants';
import { quoteTerm } from './ftsSyntax';
import { buildApproximateExpression, restrictToTitle } from './matchExpressions';
import { isTitleMatch, mergeMatches, type QueryMatches, type RankedMatch } from './matchLists';
import { findPartialMatches } from './partialMatches';
import { getClauseWord } from './queryClauses';
import { countMatches, type SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

/** About 50 words. A longer text can have all the words of a query by chance. */
const MAX_SHORT_TEXT_LENGTH = 300;
/** With more words than this, a match through a wrong or extra letter is no coincidence. */
const MAX_COINCIDENTAL_CLAUSE_COUNT = 2;

function isShortText({ textLength }: RankedMatch): boolean {
  return textLength <= MAX_SHORT_TEXT_LENGTH;
}

/** Whether a title or a short text is among `matches`, other than by an unlikely correction. */
async function hasReliableMatch(
  scope: SearchScope,
  clauses: ExpandedClause[],
  matches: RankedMatch[],
): Promise<boolean> {
  const unreliableVariants =
    clauses.length > MAX_COINCIDENTAL_CLAUSE_COUNT ? [] : clauses.flatMap(listUnlikelyVariants);
  const isKnownReliable = (match: RankedMatch): boolean =>
    (isTitleMatch(match) || isShortText(match)) &&
    unreliableVariants.every(({ term }) => !match.stage.includes(quoteTerm(term)));
  if (matches.some(isKnownReliable)) return true;

  // `runNarrowQuery` does not rank a single match, so its stage does not say how it matched.
  const [onlyMatch] = matches;
  if (!onlyMatch || matches.length > 1) return false;
  const expression = buildApproximateExpression(
    clauses.map((clause) => ({
      ...clause,
      variants: clause.variants.filter((variant) => !unreliableVariants.includes(variant)),
    })),
  );
  const stage = isShortText(onlyMatch) ? expression : restrictToTitle(expression);
  const [matchCount] = await countMatches(scope, [stage], 1);
  return matchCount === 1;
}

/**
 * Appends the partial matches when every full match may be a coincidence, so that a newsletter does
 * not hide "Gate code" from "gate number". A tag, code or number is too specific for that.
 */
export async function appendCloseMatches(
  scope: SearchScope,
  { clauses: queryClauses, matches }: QueryMatches,
  limit: number,
): Promise<RankedMatch[]> {
  if (matches.length >= limit) return matches;
  const clauses = removeStopWords(queryClauses);
  const hasOnlyWords = clauses.every((clause) => getClauseWord(clause) && !clause.number);
  if (clauses.length === 1 || !hasOnlyWords) return matches;
  if (await hasReliableMatch(scope, clauses, matches)) return matches;
  const partialMatches = await findPartialMatches(scope, clauses, limit);
  return mergeMatches(
    matches,
    partialMatches.map((match) => ({ ...match, isCloseMatch: true })),
  );
}
