import type { SqlExecutor } from '@/types/database';

import { type ExpandedClause, isInVocabulary, NO_VARIANTS } from './clauseVariants';
import { type QueryMatches, runStages } from './matchLists';
import { buildSubsetStages } from './partialMatches';
import { buildClauses, getClauseWord } from './queryClauses';
import type { SearchScope } from './search.repository';
import { isFunctionWord } from './stopWords';

const MIN_START_LENGTH = 4;
/** Numbers and codes are not shortened, because they would become other numbers. */
const SHORTENABLE_WORD_PATTERN = /^[\p{L}\p{M}]{5,30}$/u;

const NO_MATCHES: QueryMatches = { clauses: [], matches: [] };

/** The clause for the longest start of the word that also starts a term; null when none does. */
async function shortenClause(
  reader: SqlExecutor,
  clause: ExpandedClause,
): Promise<ExpandedClause | null> {
  const word = getClauseWord(clause) ?? '';
  if (!SHORTENABLE_WORD_PATTERN.test(word)) return null;
  const letters = [...word];
  const phrases = letters
    .map((_, length) => ({ terms: [letters.slice(0, length).join('')], number: null }))
    .slice(MIN_START_LENGTH);
  const startClauses = await buildClauses(reader, phrases);
  const longestClause = startClauses.filter(({ completions }) => completions.length > 0).at(-1);
  if (!longestClause || longestClause.terms.some(isFunctionWord)) return null;
  return { ...longestClause, ...NO_VARIANTS };
}

/**
 * Matches all of `queryClauses`, with each word that no item matches cut to its start: "allergies"
 * finds "allergic". The result has only the shortened clauses.
 */
export async function findWordStartMatches(
  scope: SearchScope,
  queryClauses: ExpandedClause[],
  limit: number,
): Promise<QueryMatches> {
  const knownClauses = queryClauses.filter(isInVocabulary);
  const clauses: ExpandedClause[] = [];
  for (const unknownClause of queryClauses.filter((clause) => !knownClauses.includes(clause))) {
    const clause = await shortenClause(scope.reader, unknownClause);
    if (!clause) return NO_MATCHES;
    clauses.push(clause);
  }
  if (clauses.length === 0) return NO_MATCHES;
  const matches = await runStages(scope, buildSubsetStages([...knownClauses, ...clauses]), limit);
  return { clauses, matches };
}
