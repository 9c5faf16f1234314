import { selectColumn } from '@/services/database/sql';
import type { SqlExecutor } from '@/types/database';

import { MAX_INDEXED_PREFIX_LENGTH } from './ftsSyntax';

/** Upper bound on the vocabulary terms that start with, or contain, one query word. */
export const MAX_EXPANSION_COUNT = 32;
/** The bound on the terms that contain the only word of a query. "board" is in about 180. */
const MAX_SINGLE_WORD_SUPERSTRING_COUNT = 256;

/** A word with this `sampleCount` is in about 500 items, which take longer to read than to skip. */
export const MIN_FREQUENT_SAMPLE_COUNT = 64;

/** A country code has up to three digits, and can follow 00. */
const DIALING_PREFIX_LENGTHS = [1, 2, 3, 4, 5];
const MAX_DIALING_PREFIX_COUNT = 4;

const TRIGRAM_LENGTH = 3;
const MAX_CODE_POINT = 0x10ffff;

export interface WordUsage {
  /** Terms that start with the word. */
  completions: string[];
  /** The sampled items that contained the word. */
  sampleCount: number;
  /** The word with each character that follows it in some term. Only for a frequent word. */
  longerPrefixes: string[];
}

interface WordUsageRow {
  word: string;
  sampleCount: number;
  terms: string | null;
  prefixes: string | null;
}

export interface VariantLookup {
  word: string;
  /** Strings to test for being terms. */
  candidates: string[];
  /** Selects the terms with this prefix, half of the word, and a length within one of the word's. */
  neighborPrefix: string | null;
  includesSuperstrings: boolean;
}

export interface VariantTerms {
  knownCandidates: string[];
  neighbors: string[];
  /** Terms that contain the word after their first character. */
  superstrings: string[];
}

function buildPrefixCondition(prefixSql: string): string {
  return `term >= ${prefixSql} AND term < ${prefixSql} || char(${MAX_CODE_POINT})`;
}

/** Terms contain no commas. One string crosses the native boundary faster than many rows. */
function splitTerms(list: string | null): string[] {
  return list?.split(',') ?? [];
}

export async function selectWordUsage(
  reader: SqlExecutor,
  words: string[],
): Promise<Map<string, WordUsage>> {
  if (words.length === 0) return new Map();
  const rows = await reader.queryRows<WordUsageRow>(
    `SELECT value AS word, coalesce(sample_count, 0) AS sampleCount, (
       SELECT group_concat(term) FROM (
         SELECT term FROM search_terms WHERE ${buildPrefixCondition('value')}
         LIMIT ${MAX_EXPANSION_COUNT}
       )
     ) AS terms, CASE
       WHEN sample_count >= ${MIN_FREQUENT_SAMPLE_COUNT}
       AND length(value) > ${MAX_INDEXED_PREFIX_LENGTH}
     THEN (
       SELECT group_concat(DISTINCT substr(term, 1, length(value) + 1)) FROM search_terms
       WHERE ${buildPrefixCondition('value')} AND term <> value
     ) END AS prefixes FROM json_each(?) LEFT JOIN search_term_counts ON term = value`,
    [JSON.stringify(words)],
  );
  return new Map(
    rows.map(({ word, terms, prefixes, ...counts }) => [
      word,
      { ...counts, completions: splitTerms(terms), longerPrefixes: splitTerms(prefixes) },
    ]),
  );
}

/** Matches nothing for a `word` under three characters. */
function buildTrigramExpression(word: string): string {
  const characters = [...word];
  // Two trigrams leave few candidates for `instr`. A long word's last one is a common ending.
  const core = characters.length > 2 * TRIGRAM_LENGTH ? characters.slice(0, -1) : characters;
  const trigrams = [core.slice(0, TRIGRAM_LENGTH), core.slice(-TRIGRAM_LENGTH)];
  return trigrams.map((trigram) => `"${trigram.join('')}"`).join(' AND ');
}

/** The middle character is in neither part, so that a transposition changes only one of them. */
function splitAroundMiddle(word: string): { head: string; tail: string } {
  const characters = [...word];
  const middleIndex = Math.floor(characters.length / 2);
  return {
    head: characters.slice(0, middleIndex).join(''),
    tail: characters.slice(middleIndex + 1).join(''),
  };
}

function buildKnownTermsQuery(candidatesSql: string): string {
  // A join, because IN would first sort the candidates.
  return `SELECT group_concat(term) FROM json_each(${candidatesSql}) AS candidate
          CROSS JOIN search_terms ON term = candidate.value`;
}

/** One result for each of `lookups`, in their order. */
export async function selectVariantTerms(
  reader: SqlExecutor,
  lookups: VariantLookup[],
): Promise<VariantTerms[]> {
  const parameters = lookups.map(({ word, candidates, neighborPrefix, includesSuperstrings }) => ({
    word,
    ...splitAroundMiddle(word),
    neighborPrefix,
    trigrams: includesSuperstrings ? buildTrigramExpression(word) : null,
    candidates,
  }));
  const superstringLimit =
    lookups.length === 1 ? MAX_SINGLE_WORD_SUPERSTRING_COUNT : MAX_EXPANSION_COUNT;
  const rows = await reader.queryRows<Record<keyof VariantTerms, string | null>>(
    `WITH lookup (word, word_length, head, tail, prefix, trigrams, candidates) AS MATERIALIZED (
       SELECT value ->> 'word', length(value ->> 'word'), value ->> 'head', value ->> 'tail',
              value ->> 'neighborPrefix', value ->> 'trigrams', jsonb_extract(value, '$.candidates')
       FROM jsonb_each(?)
     )
     SELECT (${buildKnownTermsQuery('candidates')}) AS knownCandidates, (
       SELECT group_concat(term) FROM search_terms WHERE ${buildPrefixCondition('prefix')}
       AND length(term) BETWEEN word_length - 1 AND word_length + 1
       AND (instr(term, head) OR instr(term, tail))
     ) AS neighbors, (
       SELECT group_concat(term) FROM (
         SELECT term FROM search_term_trigrams
         WHERE trigrams IS NOT NULL AND search_term_trigrams MATCH trigrams
           AND instr(term, word) > 1
         LIMIT ${superstringLimit}
       )
     ) AS superstrings FROM lookup`,
    [JSON.stringify(parameters)],
  );
  return rows.map((row) => ({
    knownCandidates: splitTerms(row.knownCandidates),
    neighbors: splitTerms(row.neighbors),
    superstrings: splitTerms(row.superstrings),
  }));
}

/** For each group of candidates, those that occur in some document, each once. */
export async function selectKnownTerms(
  reader: SqlExecutor,
  groups: string[][],
): Promise<string[][]> {
  const rows = await reader.queryRows<{ terms: string | null }>(
    `SELECT (${buildKnownTermsQuery('candidates.value')}) AS terms FROM json_each(?) AS candidates`,
    [JSON.stringify(groups)],
  );
  return rows.map((row) => [...new Set(splitTerms(row.terms))]);
}

/** What terms have before the start of `digits`, longest overlap first: 44 in 447700 for 7700900123. */
export function selectDialingPrefixes(reader: SqlExecutor, digits: string): Promise<string[]> {
  return selectColumn(
    reader,
    'prefix',
    `SELECT substr(term, 1, value) AS prefix FROM search_term_trigrams CROSS JOIN json_each(?)
     WHERE search_term_trigrams MATCH ? AND length(term) >= value + ${TRIGRAM_LENGTH}
       AND instr(?, substr(term, value + 1)) = 1
     ORDER BY length(term) - value DESC LIMIT ${MAX_DIALING_PREFIX_COUNT}`,
    [
      JSON.stringify(DIALING_PREFIX_LENGTHS),
      buildTrigramExpression(digits.slice(0, TRIGRAM_LENGTH)),
      digits,
    ],
  );
}
