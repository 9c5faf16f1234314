import type { SqlExecutor } from '@/types/database';

import { type ExpandedClause, isInVocabulary, NO_VARIANTS } from './clauseVariants';
import { type QueryMatches, REORDERED_MATCH_COUNT, runStages } from './matchLists';
import { buildRankedPartialStages } from './partialMatches';
import { buildClauses, getClauseWord } from './queryClauses';
import type { SearchScope } from './search.repository';
import { isFunctionWord } from './stopWords';

const MIN_PREFIX_LENGTH = 4;
/** Numbers and codes are not truncated, because they would become other numbers. */
const TRUNCATABLE_WORD_PATTERN = /^[\p{L}\p{M}]{5,30}$/u;

const NO_MATCHES: QueryMatches = { clauses: [], matches: [] };

/** The clause for the longest prefix of the word that starts a term; null when none does. */
async function truncateClause(
  reader: SqlExecutor,
  clause: ExpandedClause,
): Promise<ExpandedClause | null> {
  const word = getClauseWord(clause) ?? '';
  if (!TRUNCATABLE_WORD_PATTERN.test(word)) return null;
  const letters = [...word];
  const phrases = letters
    .map((_, length) => ({ terms: [letters.slice(0, length).join('')], number: null }))
    .slice(MIN_PREFIX_LENGTH);
  const prefixClauses = await buildClauses(reader, phrases);
  const longestClause = prefixClauses.filter(({ completions }) => completions.length > 0).at(-1);
  if (!longestClause || longestClause.terms.some(isFunctionWord)) return null;
  return { ...longestClause, ...NO_VARIANTS };
}

/**
 * The best matches of `queryClauses` with each unknown word truncated to a known prefix, so that
 * "allergies" finds "allergic". The result's `clauses` are the truncated ones.
 */
export async function findTruncatedMatches(
  scope: SearchScope,
  queryClauses: ExpandedClause[],
): Promise<QueryMatches> {
  const knownClauses = queryClauses.filter(isInVocabulary);
  const clauses: ExpandedClause[] = [];
  for (const unknownClause of queryClauses.filter((clause) => !knownClauses.includes(clause))) {
    const clause = await truncateClause(scope.reader, unknownClause);
    if (!clause) return NO_MATCHES;
    clauses.push(clause);
  }
  if (clauses.length === 0) return NO_MATCHES;
  const stages = buildRankedPartialStages([...knownClauses, ...clauses]);
  return { clauses, matches: await runStages(scope, stages, REORDERED_MATCH_COUNT) };
}
