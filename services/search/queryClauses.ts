import type { SqlExecutor } from '@/types/database';

import {
  MAX_EXPANSION_COUNT,
  selectKnownTerms,
  selectTermsContaining,
  selectTermsWithPrefix,
} from './search.repository';
import { generateInflections, generateTypoVariants } from './termVariants';
import { containsCjk, extractTerms } from './tokenizer';

const MAX_QUERY_LENGTH = 500;
const MAX_CLAUSE_COUNT = 12;
/** Matches the `prefix` option of `search_index`. */
const MAX_INDEXED_PREFIX_LENGTH = 3;

/** One word or phrase of the query, with its FTS5 expressions. */
export interface QueryClause {
  /** Adjacent terms. The last one also matches as a prefix. */
  terms: string[];
  exactExpression: string;
  prefixExpression: string;
}

/** Vocabulary terms that stand in for a one-term clause. */
export interface ClauseVariants {
  inflections: string[];
  corrections: string[];
  /** Terms that contain the clause. */
  superstrings: string[];
}

export const NO_VARIANTS: ClauseVariants = { inflections: [], corrections: [], superstrings: [] };

/** Terms contain no quotes, so a quoted term is never FTS5 syntax. */
export function quoteTerm(term: string): string {
  return `"${term}"`;
}

export function joinExpressions(expressions: string[], operator: 'AND' | 'OR'): string {
  const uniqueExpressions = [...new Set(expressions)];
  const joined = uniqueExpressions.join(` ${operator} `);
  return uniqueExpressions.length > 1 ? `(${joined})` : joined;
}

/** `9:30`, `$20`, `#tag` and CJK runs stay phrases; `milk,eggs` becomes two words. */
function splitQuery(query: string): string[][] {
  return query
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .flatMap((chunk) => {
      const terms = extractTerms(chunk);
      const isPhrase = containsCjk(chunk) || terms.some((term) => !/^\p{L}/u.test(term));
      return isPhrase ? [terms] : terms.map((term) => [term]);
    })
    .slice(0, MAX_CLAUSE_COUNT);
}

async function buildPrefixExpression(reader: SqlExecutor, terms: string[]): Promise<string> {
  const nativeExpression = `${quoteTerm(terms.join(' '))}*`;
  const lastTerm = terms.at(-1) ?? '';
  if (lastTerm.length <= MAX_INDEXED_PREFIX_LENGTH) return nativeExpression;

  // FTS5 reads every match of an unindexed prefix, whereas an OR of terms stops at the LIMIT.
  const completions = await selectTermsWithPrefix(reader, lastTerm);
  if (completions.length === MAX_EXPANSION_COUNT) return nativeExpression;
  const phrases = [lastTerm, ...completions].map((term) => [...terms.slice(0, -1), term].join(' '));
  return joinExpressions(phrases.map(quoteTerm), 'OR');
}

export async function parseQuery(reader: SqlExecutor, query: string): Promise<QueryClause[]> {
  const clauses: QueryClause[] = [];
  for (const terms of splitQuery(query)) {
    clauses.push({
      terms,
      exactExpression: quoteTerm(terms.join(' ')),
      prefixExpression: await buildPrefixExpression(reader, terms),
    });
  }
  return clauses;
}

export async function loadClauseVariants(
  reader: SqlExecutor,
  { terms }: QueryClause,
): Promise<ClauseVariants> {
  const [queryTerm] = terms;
  if (!queryTerm || terms.length > 1) return NO_VARIANTS;

  const [inflections = [], corrections = []] = await selectKnownTerms(reader, [
    generateInflections(queryTerm),
    generateTypoVariants(queryTerm),
  ]);
  const isPrefixMatch = (term: string): boolean => term.startsWith(queryTerm);
  return {
    inflections: inflections.filter((term) => !isPrefixMatch(term)),
    corrections: corrections.filter((term) => !isPrefixMatch(term) && !inflections.includes(term)),
    superstrings: await selectTermsContaining(reader, queryTerm),
  };
}

export function listVariants({ inflections, corrections, superstrings }: ClauseVariants): string[] {
  return [...inflections, ...corrections, ...superstrings];
}
