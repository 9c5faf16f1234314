import { type ExpandedClause, VARIANT_COSTS } from './clauseVariants';
import { joinWithAnd, joinWithOr, quoteTerm } from './ftsSyntax';
import {
  buildApproximateExpression,
  buildPhraseStage,
  buildWholeTitleStage,
  buildWholeWordStages,
  restrictToTitle,
} from './matchExpressions';
import {
  isTitleMatch,
  mergeMatches,
  type RankedMatch,
  runNestedStages,
  runStages,
} from './matchLists';
import { endsWithKnownTerm } from './queryClauses';
import { countMatches, type SearchScope } from './search.repository';
import { isFunctionWord } from './stopWords';

interface FunctionWordQuery {
  /** With the optional ones. */
  clauses: ExpandedClause[];
  terms: string[];
}

interface PromotedMatches {
  matches: RankedMatch[];
  /** Whether some item matches the optional clauses as well as the others. */
  hasFullMatch: boolean;
}

/** Items whose own text has every clause as a whole word, titles first. */
async function findWholeWordMatches(
  scope: SearchScope,
  { clauses, terms }: FunctionWordQuery,
  limit: number,
): Promise<RankedMatch[]> {
  if (!clauses.every(endsWithKnownTerm)) return [];
  const [titleStage, ownTextStage] = buildWholeWordStages(clauses);
  const matches = await runNestedStages(scope, () => [titleStage], ownTextStage, limit);
  if (matches.filter(isTitleMatch).length < 2) return matches;
  const phraseMatches = await runNestedStages(
    scope,
    () => [buildWholeTitleStage(terms, clauses)],
    buildPhraseStage(clauses),
    limit,
  );
  return mergeMatches(phraseMatches, matches);
}

/** Items in which an optional clause stands for another word: "form" for "from", "update" for "up date". */
async function findVariantMatches(
  scope: SearchScope,
  clauses: ExpandedClause[],
  limit: number,
): Promise<RankedMatch[]> {
  const variants = clauses
    .flatMap((clause) => (clause.isOptional ? clause.variants : []))
    .filter(({ term, cost }) => cost <= VARIANT_COSTS.transposition && !isFunctionWord(term));
  if (variants.length === 0) return [];
  const expression = joinWithAnd([
    joinWithOr(variants.map(({ term }) => quoteTerm(term))),
    buildApproximateExpression(clauses.filter((clause) => !clause.isOptional)),
  ]);
  return runStages(scope, [restrictToTitle(expression), expression], limit);
}

async function hasApproximateMatch(
  scope: SearchScope,
  clauses: ExpandedClause[],
): Promise<boolean> {
  const [matchCount] = await countMatches(scope, [buildApproximateExpression(clauses)], 1);
  return matchCount === 1;
}

/**
 * Reorders `matches`, which were found without the optional clauses. Most long texts have "the" or
 * "my", so an item that has them moves up only among the title matches, or among the others.
 */
export async function promoteFunctionWordMatches(
  scope: SearchScope,
  matches: RankedMatch[],
  query: FunctionWordQuery,
  limit: number,
): Promise<PromotedMatches> {
  const variantMatches = await findVariantMatches(scope, query.clauses, limit);
  if (matches.length + variantMatches.length === 0) return { matches, hasFullMatch: false };

  const wholeWordMatches = await findWholeWordMatches(scope, query, limit);
  const promotedMatches = [...wholeWordMatches, ...variantMatches];
  const firstBodyIndex = matches.findIndex((match) => !isTitleMatch(match));
  const titleMatches = firstBodyIndex === -1 ? matches : matches.slice(0, firstBodyIndex);
  return {
    matches: mergeMatches(
      promotedMatches.filter(isTitleMatch),
      titleMatches,
      promotedMatches,
      matches,
    ),
    hasFullMatch: wholeWordMatches.length > 0 || (await hasApproximateMatch(scope, query.clauses)),
  };
}
