import type { SqlExecutor } from '@/types/database';

import { joinWithOr, MAX_INDEXED_PREFIX_LENGTH, quotePrefix, quoteTerm } from './ftsSyntax';
import { type NumberQuery, type NumberToken, tokenizeNumbers } from './numberFormats';
import { isFunctionWord, removeStopWords } from './stopWords';
import { containsCjk, extractTerms, tokenizeText } from './tokenizer';
import { MAX_EXPANSION_COUNT, selectWordUsage, type WordUsage } from './vocabulary.repository';

const MAX_QUERY_LENGTH = 500;
const MAX_CLAUSE_COUNT = 12;
/** FTS5 reads a term's matches once per occurrence, so a pasted row of `#` would take seconds. */
const MAX_PHRASE_TERM_COUNT = 16;
/** A word with this `sampleCount` is in about 40 items. */
const MIN_COMMON_SAMPLE_COUNT = 5;
/** Commas, semicolons and colons in their ASCII, CJK and Arabic forms. */
const PUNCTUATION = '[,;:，；：、､\\u060C\\u061B]';
/** Whitespace, and punctuation that is not inside a number. */
const CHUNK_SEPARATOR_PATTERN = new RegExp(
  `\\s+|${PUNCTUATION}(?!\\p{Nd})|(?<!\\p{Nd})${PUNCTUATION}`,
  'u',
);
const DIGITS_PATTERN = new RegExp('^\\p{Nd}+$', 'u');
const AFFIX_SYMBOL_PATTERN = /^[#%@&+\p{Sc}]$/u;
/** The parts of "c++" or "9:31" start words in too many unrelated items. */
const SHORT_WORD_PATTERN = /^[a-z0-9]{1,2}$/;
/** A flag emoji is two of these, and one alone also belongs to other flags. */
const FLAG_LETTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]/u;

const NO_USAGE: WordUsage = { completions: [], sampleCount: 0, longerPrefixes: [] };

interface QueryPhrase {
  /** Adjacent terms. The last one also matches as a prefix. */
  terms: string[];
  /** The number that the phrase is, or is part of: "6" and "pm" have the same markers. */
  number: NumberQuery | null;
}

/** One word or phrase of the query, with its FTS5 expressions and the usage of its last term. */
export interface QueryClause extends QueryPhrase, WordUsage {
  exactExpression: string;
  prefixExpression: string;
  /** True for a function word before another word: "the key" does not match "theme key". */
  isComplete: boolean;
}

export interface ParsedQuery {
  /** Every term in order, including those that a long query's `clauses` omit. */
  terms: string[];
  clauses: QueryClause[];
}

/** Merges the longest of `numbers` around a range. The decimal in "2,50 €" is only possible. */
function findEnclosingNumber(
  numbers: NumberToken[],
  start: number,
  end: number,
): NumberQuery | null {
  const enclosing = numbers.filter((number) => number.start <= start && number.end >= end);
  if (enclosing.length === 0) return null;
  const maxLength = Math.max(...enclosing.map((number) => number.end - number.start));
  const readings = enclosing.filter((number) => number.end - number.start === maxLength);
  const shorterReadings = enclosing.filter((number) => !readings.includes(number));
  return {
    equalMarkers: readings.flatMap((reading) => reading.equalMarkers),
    possibleMarkers: [
      ...readings.flatMap((reading) => reading.possibleMarkers),
      ...shorterReadings.flatMap((reading) => reading.equalMarkers),
    ],
    isJoinable: readings.some((reading) => reading.isJoinable),
  };
}

/** `9:30`, `$20`, `#tag` and CJK runs stay phrases; `milk,eggs` becomes two words. */
function splitQuery(query: string): QueryPhrase[] {
  // Digits alone could be anything: the PIN 0900 must not find 9am.
  const numbers = tokenizeNumbers(query).filter(
    ({ start, end }) => !DIGITS_PATTERN.test(query.slice(start, end)),
  );
  let chunkEnd = 0;
  const phrases = query.split(CHUNK_SEPARATOR_PATTERN).flatMap((chunk) => {
    const offset = query.indexOf(chunk, chunkEnd);
    chunkEnd = offset + chunk.length;
    const tokens = tokenizeText(chunk);
    const start = offset + (tokens[0]?.start ?? 0);
    const end = offset + (tokens.at(-1)?.end ?? 0);
    const number = findEnclosingNumber(numbers, start, end);
    const terms = tokens.map((token) => token.term);
    const isPhrase = terms.some((term) => containsCjk(term) || !/^\p{L}/u.test(term));
    return isPhrase
      ? [{ terms: terms.slice(0, MAX_PHRASE_TERM_COUNT), number }]
      : terms.map((term) => ({ terms: [term], number }));
  });
  const keptPhrases = phrases.length > MAX_CLAUSE_COUNT ? removeStopWords(phrases) : phrases;
  return keptPhrases.slice(0, MAX_CLAUSE_COUNT);
}

function getLastTerm(terms: string[]): string {
  return terms.at(-1) ?? '';
}

export function hasAllCompletions({ completions }: Pick<WordUsage, 'completions'>): boolean {
  return completions.length < MAX_EXPANSION_COUNT;
}

export function isCommon({ sampleCount }: WordUsage): boolean {
  return sampleCount >= MIN_COMMON_SAMPLE_COUNT;
}

/** False when no item can match the clause's `exactExpression`. */
export function endsWithKnownTerm({ terms, completions }: QueryClause): boolean {
  return completions.includes(getLastTerm(terms));
}

/** FTS5 reads every match of an unindexed prefix, whereas a term is read only as far as needed. */
function buildClausePrefixExpression(terms: string[], usage: WordUsage): string {
  const { completions, longerPrefixes } = usage;
  const phrase = terms.join(' ');
  const lastTerm = getLastTerm(terms);
  const leadingText = phrase.slice(0, -lastTerm.length);

  if (lastTerm.length <= MAX_INDEXED_PREFIX_LENGTH) return quotePrefix(phrase);
  if (completions.length === 0) return quoteTerm(phrase);
  if (hasAllCompletions(usage)) {
    return joinWithOr(completions.map((term) => quoteTerm(leadingText + term)));
  }
  if (longerPrefixes.length === 0) return quotePrefix(phrase);
  const prefixes = longerPrefixes.map((prefix) => quotePrefix(leadingText + prefix));
  return joinWithOr([quoteTerm(phrase), ...prefixes]);
}

export async function buildClauses(
  reader: SqlExecutor,
  phrases: QueryPhrase[],
): Promise<QueryClause[]> {
  const lastTerms = phrases.map(({ terms }) => getLastTerm(terms));
  const usageByWord = await selectWordUsage(reader, lastTerms);
  return phrases.map(({ terms, number }, index) => {
    const usage = usageByWord.get(getLastTerm(terms)) ?? NO_USAGE;
    const exactExpression = quoteTerm(terms.join(' '));
    const isComplete = index < phrases.length - 1 && isFunctionWord(terms.join(' '));
    return {
      terms,
      number,
      ...usage,
      isComplete,
      exactExpression,
      prefixExpression: isComplete ? exactExpression : buildClausePrefixExpression(terms, usage),
    };
  });
}

export async function parseQuery(reader: SqlExecutor, query: string): Promise<ParsedQuery> {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  return { terms: extractTerms(text), clauses: await buildClauses(reader, splitQuery(text)) };
}

/** No spaces delimit the words of a CJK run, so each pair of adjacent terms stands in for one. */
function splitPhrase(terms: string[]): string[][] {
  if (terms.length === 1 || terms.some((term) => FLAG_LETTER_PATTERN.test(term))) return [terms];
  if (terms.some(containsCjk)) {
    return terms.slice(1).map((_, index) => terms.slice(index, index + 2));
  }
  const words = terms.filter((term) => !AFFIX_SYMBOL_PATTERN.test(term));
  return words.every((word) => SHORT_WORD_PATTERN.test(word))
    ? [terms]
    : words.map((word) => [word]);
}

/** `clauses` with each phrase split into words. Empty when there is no phrase to split. */
export async function splitPhrases(
  reader: SqlExecutor,
  clauses: QueryClause[],
): Promise<QueryClause[]> {
  // A part of a phrase has no value of its own: the "10pm" of "6:10pm" is not 22:00.
  const phrases = clauses.flatMap(({ terms, number }) =>
    splitPhrase(terms).map((part) => ({
      terms: part,
      number: part.length === terms.length ? number : null,
    })),
  );
  const joinTerms = (list: QueryPhrase[]): string => list.map(({ terms }) => terms).join('|');
  const isUnchanged = joinTerms(phrases) === joinTerms(clauses);
  return isUnchanged ? [] : buildClauses(reader, phrases.slice(0, MAX_CLAUSE_COUNT));
}

export function listTerms(clauses: QueryClause[]): string[] {
  return clauses.flatMap((clause) => clause.terms);
}

/** The clause's term, or null for a phrase. */
export function getClauseWord({ terms }: QueryClause): string | null {
  return terms.length === 1 ? getLastTerm(terms) : null;
}

/** Rarest first. Of words that the sample does not tell apart, the longer is taken as the rarer. */
export function sortByFrequency<Clause extends QueryClause>(clauses: Clause[]): Clause[] {
  return [...clauses].sort(
    (a, b) => a.sampleCount - b.sampleCount || b.exactExpression.length - a.exactExpression.length,
  );
}
