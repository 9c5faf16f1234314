import { expandClauses, type ExpandedClause, isInVocabulary, NO_VARIANTS } from './clauseVariants';
import { findDistinctiveMatches, promoteKeywordMatches } from './distinctiveMatches';
import {
  buildApproximateExpression,
  buildApproximateStages,
  buildLiteralStages,
  buildNumberStages,
  buildPhraseStage,
  buildWholeTitleStage,
  matchWithOptionalS,
  restrictToTitle,
} from './matchExpressions';
import { isTitleMatch, mergeMatches, type RankedMatch, runStages } from './matchLists';
import { findPartialMatches } from './partialMatches';
import {
  endsWithKnownTerm,
  getClauseWord,
  hasAllCompletions,
  type ParsedQuery,
  type QueryClause,
  splitPhrases,
} from './queryClauses';
import { type SearchScope, selectAllDocumentIds } from './search.repository';
import { removeStopWords } from './stopWords';

/** Up to this many matches are read faster in full than from the newest to the end of a page. */
const MAX_LISTED_MATCH_COUNT = 200;

interface QueryMatches {
  /** The clauses that were searched for. They have no variants when literal matches sufficed. */
  clauses: ExpandedClause[];
  /** Best first. */
  matches: RankedMatch[];
}

interface RankedQuery extends QueryMatches {
  /** False when no item matches all of `clauses`, which can be fewer than the query's. */
  hasAllClauses: boolean;
  isPartialMatch: boolean;
}

export interface QueryOutcome extends RankedQuery {
  /** The clauses with phrases whole, then split into words if that was tried. */
  clauseLists: ExpandedClause[][];
}

/** The clause of a query that is one word. */
function getOnlyWordClause<Clause extends QueryClause>(clauses: Clause[]): Clause | null {
  const [clause] = clauses;
  return clause && clauses.length === 1 && getClauseWord(clause) ? clause : null;
}

/** Items in which every clause starts a word. */
async function findLiteralMatches(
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

/** Appends the items that need another ending, a correction or a longer word to match. */
async function appendApproximateMatches(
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

  const distinctive = await findDistinctiveMatches(scope, clause.variants);
  const matches = mergeMatches(literalMatches, distinctive.matches);
  if (matches.length >= limit) return matches;
  const stages = buildApproximateStages([{ ...clause, variants: distinctive.commonVariants }]);
  return mergeMatches(matches, await runStages(scope, stages, limit));
}

/** Literal matches often fill the page, so variants are looked up only when they do not. */
async function runBroadQuery(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
): Promise<QueryMatches> {
  const matches = await findLiteralMatches(scope, queryClauses, limit);
  if (matches.length >= limit) {
    return { clauses: queryClauses.map((clause) => ({ ...clause, ...NO_VARIANTS })), matches };
  }
  const clauses = await expandClauses(scope.reader, queryClauses);
  return { clauses, matches: await appendApproximateMatches(scope, matches, clauses, limit) };
}

/**
 * Appends the matches of `clauses` to `rankedMatches`, in the order of `stages`. Several words rarely
 * occur together, so the matches are found first, and only the stages that order them are run.
 */
async function appendNarrowMatches(
  scope: SearchScope,
  rankedMatches: RankedMatch[],
  { clauses, leadingStages }: { clauses: ExpandedClause[]; leadingStages: string[] },
  limit: number,
): Promise<RankedMatch[]> {
  if (!clauses.every(isInVocabulary)) return rankedMatches;
  // This expression matches all that the stages do.
  const lastStage = buildApproximateExpression(clauses);
  const ids = await selectAllDocumentIds(scope, lastStage, MAX_LISTED_MATCH_COUNT);
  if (ids?.length === rankedMatches.length) return rankedMatches;

  const orderingStages =
    ids?.length === rankedMatches.length + 1
      ? []
      : [...leadingStages, ...buildLiteralStages(clauses), ...buildApproximateStages(clauses)];
  const stages = [...orderingStages.filter((stage) => stage !== lastStage), lastStage];
  return mergeMatches(rankedMatches, await runStages(scope, stages, limit, ids));
}

async function runNarrowQuery(
  scope: SearchScope,
  clauses: ExpandedClause[],
  limit: number,
): Promise<QueryMatches> {
  const leadingStages = [
    ...(clauses.every(endsWithKnownTerm) ? [buildPhraseStage(clauses)] : []),
    ...buildNumberStages(clauses),
  ];
  return {
    clauses,
    matches: await appendNarrowMatches(scope, [], { clauses, leadingStages }, limit),
  };
}

/** An item that happens to have the stop words must not hide "Passport" from "my passport". */
async function appendMatchesWithoutStopWords(
  scope: SearchScope,
  { clauses, matches: fullMatches }: QueryMatches,
  limit: number,
): Promise<RankedMatch[]> {
  const contentClauses = removeStopWords(clauses);
  if (fullMatches.length >= limit || contentClauses.length === clauses.length) return fullMatches;
  if (contentClauses.length > 1) {
    return appendNarrowMatches(
      scope,
      fullMatches,
      { clauses: contentClauses, leadingStages: [] },
      limit,
    );
  }
  const matches = mergeMatches(fullMatches, await findLiteralMatches(scope, contentClauses, limit));
  if (matches.length >= limit) return matches;
  return appendApproximateMatches(scope, matches, contentClauses, limit);
}

/** Puts the items whose whole title is `terms` first, even those beyond the end of `matches`. */
async function prependWholeTitleMatches(
  scope: SearchScope,
  { clauses, matches }: QueryMatches,
  terms: string[],
  limit: number,
): Promise<RankedMatch[]> {
  // Literal title matches come first, so a single one needs no ranking.
  if (!matches[1] || !isTitleMatch(matches[1])) return matches;
  if (!clauses.every(endsWithKnownTerm)) return matches;
  const titleMatches = await runStages(scope, [buildWholeTitleStage(terms, clauses)], limit);
  return mergeMatches(titleMatches, matches);
}

/** Adds the whole titles before `queryMatches`, and the items without stop words after them. */
async function completeRanking(
  scope: SearchScope,
  queryMatches: QueryMatches,
  limit: number,
  queryTerms: string[] = queryMatches.clauses.flatMap((clause) => clause.terms),
): Promise<RankedQuery> {
  if (queryMatches.matches.length === 0) {
    return { ...queryMatches, hasAllClauses: false, isPartialMatch: true };
  }
  const { clauses } = queryMatches;
  const matches = await appendMatchesWithoutStopWords(scope, queryMatches, limit);
  return {
    clauses,
    matches: await prependWholeTitleMatches(scope, { clauses, matches }, queryTerms, limit),
    hasAllClauses: true,
    isPartialMatch: false,
  };
}

/** Tries all of the clauses, then those that are not stop words. */
async function findFullMatches(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
  queryTerms?: string[],
): Promise<RankedQuery> {
  const isNarrow =
    removeStopWords(queryClauses).length > 1 || queryClauses.some(({ number }) => number);
  const queryMatches = isNarrow
    ? await runNarrowQuery(scope, await expandClauses(scope.reader, queryClauses), limit)
    : await runBroadQuery(scope, queryClauses, limit);
  const contentClauses = removeStopWords(queryMatches.clauses);
  if (queryMatches.matches.length > 0 || contentClauses.length === queryClauses.length) {
    return completeRanking(scope, queryMatches, limit, queryTerms);
  }
  // A word has more variants alone than among others, so only then are they looked up again.
  const contentQuery =
    contentClauses.length === 1
      ? await findFullMatches(scope, contentClauses, limit)
      : await completeRanking(scope, await runNarrowQuery(scope, contentClauses, limit), limit);
  return { ...contentQuery, isPartialMatch: true };
}

/** Tries all of the clauses, then at least half; each with phrases whole, then split into words. */
export async function findMatches(
  scope: SearchScope,
  query: ParsedQuery,
  limit: number,
): Promise<QueryOutcome> {
  const phraseQuery = await findFullMatches(scope, query.clauses, limit, query.terms);
  const clauseLists = [phraseQuery.clauses];
  if (phraseQuery.hasAllClauses) return { ...phraseQuery, clauseLists };

  const wordClauses = await splitPhrases(scope.reader, phraseQuery.clauses);
  if (wordClauses.length > 0) {
    const wordQuery = await findFullMatches(scope, wordClauses, limit);
    clauseLists.push(wordQuery.clauses);
    if (wordQuery.hasAllClauses) return { ...wordQuery, clauseLists, isPartialMatch: true };
  }
  for (const clauses of clauseLists) {
    const matches = await findPartialMatches(scope, clauses, limit);
    if (matches.length > 0) return { ...phraseQuery, clauseLists, clauses, matches };
  }
  return { ...phraseQuery, clauseLists };
}
