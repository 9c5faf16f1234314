import type { ExpandedClause } from './clauseVariants';
import {
  buildApproximateExpression,
  buildLiteralStages,
  buildPhraseStage,
  buildWholeTitleStage,
  isRestrictedToTitle,
  matchWithOptionalS,
  restrictToTitle,
} from './matchExpressions';
import { isTitleOrShortTextMatch, type RankedMatch, runNestedStages } from './matchLists';
import { endsWithKnownTerm, type QueryClause } from './queryClauses';
import { countMatches, type SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

/** Most long texts have these. Other function words can name an item: "vitamin A", "IT password". */
const OPTIONAL_DETERMINERS = ['the', 'my', 'our'];

export function isOptionalDeterminer({ terms, isComplete }: QueryClause): boolean {
  return isComplete && OPTIONAL_DETERMINERS.includes(terms.join(' '));
}

/** False for a query of only stop words, and for one with a number, whose forms decide the order. */
export function hasOptionalDeterminer(clauses: QueryClause[]): boolean {
  if (clauses.some(({ number }) => number)) return false;
  return clauses.some(isOptionalDeterminer) && removeStopWords(clauses).length < clauses.length;
}

/** A word in use is whole or plural unless it is the last, which may still be being typed. */
function removeCompletions(
  clause: ExpandedClause,
  index: number,
  clauses: ExpandedClause[],
): ExpandedClause {
  const isWholeWord = index < clauses.length - 1 && endsWithKnownTerm(clause);
  return isWholeWord ? { ...clause, prefixExpression: matchWithOptionalS(clause) } : clause;
}

/**
 * The titles that match all of `clauses`, determiners included: literally, unless a word has a typo.
 * `terms` are the whole query's, and `bestMatch` is the first match without the determiners.
 */
export function findFullTitleMatches(
  scope: SearchScope,
  clauses: ExpandedClause[],
  terms: string[],
  limit: number,
  bestMatch?: RankedMatch,
): Promise<RankedMatch[]> {
  // Completions are slow to search, but keep "Booked the vet" ahead of a long text for "book the vet".
  const isLongTextFirst = bestMatch && !isTitleOrShortTextMatch(bestMatch);
  const literalClauses = isLongTextFirst ? clauses : clauses.map(removeCompletions);
  const literalStages = buildLiteralStages(literalClauses).filter(isRestrictedToTitle);
  const outerStage = literalStages.at(-1) ?? restrictToTitle(buildApproximateExpression(clauses));
  return runNestedStages(scope, outerStage, limit, () => [
    buildWholeTitleStage(terms, clauses),
    buildPhraseStage(clauses),
    ...literalStages,
  ]);
}

export async function hasFullMatch(
  scope: SearchScope,
  clauses: ExpandedClause[],
): Promise<boolean> {
  const [matchCount] = await countMatches(scope, [buildApproximateExpression(clauses)], 1);
  return matchCount === 1;
}
