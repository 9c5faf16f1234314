import { runBroadQuery } from './broadQuery';
import { ensureExpanded, expandClauses, type ExpandedClause } from './clauseVariants';
import { appendPartialMatches } from './coincidentalMatches';
import { mergeContentMatches } from './contentMatches';
import {
  findFullTitleMatches,
  hasFullMatch,
  hasOptionalDeterminer,
  isOptionalDeterminer,
} from './determiners';
import {
  buildApproximateExpression,
  buildPhraseStage,
  buildWholeTitleStage,
} from './matchExpressions';
import {
  isTitleMatch,
  isTitleOrShortTextMatch,
  mergeMatches,
  type QueryMatches,
  type RankedMatch,
  REORDERED_MATCH_COUNT,
  runStages,
} from './matchLists';
import { isNarrowQuery, runNarrowQuery } from './narrowQuery';
import { findPartialMatches } from './partialMatches';
import {
  endsWithKnownTerm,
  listTerms,
  type ParsedQuery,
  type QueryClause,
  splitPhrases,
} from './queryClauses';
import { isItemMatch, type SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';
import { findTruncatedMatches } from './truncatedMatches';

interface RankedQuery extends QueryMatches {
  /** False when no item matches all of `clauses`, which can be fewer than the query's. */
  hasAllClauses: boolean;
  isPartialMatch: boolean;
}

export interface QueryOutcome extends RankedQuery {
  /** The clauses with phrases whole, then split into words if that was tried. */
  clauseLists: ExpandedClause[][];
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
  // Nor does the only title that has `terms` as a phrase.
  const hasPhraseStage = isNarrowQuery(clauses) && listTerms(clauses).length === terms.length;
  if (hasPhraseStage && matches[1].stage !== buildPhraseStage(clauses)) return matches;
  const titleMatches = await runStages(scope, [buildWholeTitleStage(terms, clauses)], limit);
  return mergeMatches(titleMatches, matches);
}

/** Tries all of the clauses, then those that are not stop words, whose result can be `content`. */
async function rankClauses(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
  queryTerms: string[] = listTerms(queryClauses),
  content?: RankedQuery,
): Promise<RankedQuery> {
  const hasStopWords = removeStopWords(queryClauses).length < queryClauses.length;
  const runQuery = isNarrowQuery(queryClauses) ? runNarrowQuery : runBroadQuery;
  const minLimit = hasStopWords ? REORDERED_MATCH_COUNT + 1 : 0;
  const { clauses, matches } = await runQuery(scope, queryClauses, Math.max(limit, minLimit));
  if (matches.length > 0) {
    const allMatches = await mergeContentMatches(
      scope,
      { clauses, matches },
      limit,
      content?.matches,
    );
    const rankedMatches = await prependWholeTitleMatches(
      scope,
      { clauses, matches: allMatches },
      queryTerms,
      limit,
    );
    return { clauses, matches: rankedMatches, hasAllClauses: true, isPartialMatch: false };
  }
  if (!hasStopWords) return { clauses, matches, hasAllClauses: false, isPartialMatch: true };
  const ranked = content ?? (await rankClauses(scope, removeStopWords(clauses), limit));
  return { ...ranked, isPartialMatch: true };
}

/**
 * Ranks without determiners, except in titles, so that notes do not hide "Passport" from "my
 * passport". `content` is the result for the clauses that are not stop words, if it is known.
 */
async function rankWithOptionalDeterminers(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
  queryTerms: string[],
  content?: RankedQuery,
): Promise<RankedQuery> {
  if (!hasOptionalDeterminer(queryClauses)) {
    return rankClauses(scope, queryClauses, limit, queryTerms, content);
  }
  const clauses = await ensureExpanded(scope.reader, queryClauses);
  const requiredClauses = clauses.filter((clause) => !isOptionalDeterminer(clause));
  const contentClauses = removeStopWords(requiredClauses);
  const hasOtherStopWords = contentClauses.length < requiredClauses.length;
  const ranked =
    content && !hasOtherStopWords
      ? content
      : await rankClauses(scope, requiredClauses, limit, listTerms(requiredClauses), content);
  if (ranked.isPartialMatch) return ranked;

  const [bestMatch] = ranked.matches;
  const titleMatches = await findFullTitleMatches(scope, clauses, queryTerms, limit, bestMatch);
  if (titleMatches.length === 0 && !(await hasFullMatch(scope, clauses))) {
    const partial = hasOtherStopWords
      ? (content ?? (await rankClauses(scope, contentClauses, limit)))
      : ranked;
    return { ...partial, isPartialMatch: true };
  }
  return {
    ...ranked,
    clauses: [...clauses.filter(isOptionalDeterminer), ...ranked.clauses],
    matches: mergeMatches(titleMatches, ranked.matches),
  };
}

/** Several words rarely occur together, so their stop words are looked up only when they do. */
async function findFullMatches(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
  queryTerms: string[] = listTerms(queryClauses),
): Promise<RankedQuery> {
  const contentCount = removeStopWords(queryClauses).length;
  if (contentCount === 1 || contentCount === queryClauses.length) {
    return rankWithOptionalDeterminers(scope, queryClauses, limit, queryTerms);
  }
  const clauses = await expandClauses(scope.reader, queryClauses);
  const contentClauses = removeStopWords(clauses);
  const content = await rankClauses(scope, contentClauses, limit);
  const [firstMatch, secondMatch] = content.matches;
  if (!firstMatch) return content;
  if (secondMatch) return rankWithOptionalDeterminers(scope, clauses, limit, queryTerms, content);

  // One item needs no ranking, so only its stop words are looked up.
  const stopClauses = clauses.filter((clause) => !contentClauses.includes(clause));
  return (await isItemMatch(scope, firstMatch.id, buildApproximateExpression(stopClauses)))
    ? { ...content, clauses }
    : { ...content, isPartialMatch: true };
}

/** The partial matches of the first of `clauseLists` that has any. */
async function findFirstPartialMatches(
  scope: SearchScope,
  clauseLists: ExpandedClause[][],
  limit: number,
): Promise<QueryMatches | null> {
  for (const clauses of clauseLists) {
    const matches = await findPartialMatches(scope, clauses, limit);
    if (matches.length > 0) return { clauses, matches };
  }
  return null;
}

/** Tries all of the clauses, then at least half; each with phrases whole, then split into words. */
export async function findMatches(
  scope: SearchScope,
  query: ParsedQuery,
  limit: number,
): Promise<QueryOutcome> {
  const phraseQuery = await findFullMatches(scope, query.clauses, limit, query.terms);
  const clauseLists = [phraseQuery.clauses];
  if (phraseQuery.hasAllClauses) {
    const matches = await appendPartialMatches(scope, phraseQuery, limit);
    return { ...phraseQuery, clauseLists, matches };
  }

  const wordClauses = await splitPhrases(scope.reader, phraseQuery.clauses);
  if (wordClauses.length > 0) {
    const wordQuery = await findFullMatches(scope, wordClauses, limit);
    clauseLists.push(wordQuery.clauses);
    if (wordQuery.hasAllClauses) return { ...wordQuery, clauseLists, isPartialMatch: true };
  }
  const truncatedQuery = await findTruncatedMatches(scope, phraseQuery.clauses);
  const partialQuery = (await findFirstPartialMatches(scope, clauseLists, limit)) ?? phraseQuery;
  return {
    ...phraseQuery,
    clauseLists,
    clauses: [...partialQuery.clauses, ...truncatedQuery.clauses],
    matches: mergeMatches(
      truncatedQuery.matches.filter(isTitleOrShortTextMatch),
      partialQuery.matches,
      truncatedQuery.matches,
    ),
  };
}
