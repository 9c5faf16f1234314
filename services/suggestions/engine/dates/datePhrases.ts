import { Chrono } from 'chrono-node/en';

import { isEventNoun } from '../language/grammar';
import { STREET_NOUNS, TASK_VERBS, UNITS } from '../language/vocabulary';
import { getToken, getWord, type Token } from '../tokens';
import type { AnalysisContext } from '../types';
import type { DateParts } from './dateParts';
import { selectParsers } from './parserSelection';
import type { PartsResult } from './partParser';
import { calendarDateRefiner, mergeRefiner, overlapRefiner } from './refiners';
import { findDateTermRuns } from './termRuns';
import type { DateTerm } from './terms';

/** Tokens that look like a date. Their context decides whether they are one. */
export interface DatePhrase {
  parts: DateParts;
  isWeak: boolean;
  /** The canonical terms, separated by spaces. */
  text: string;
  /** Token range; `end` is exclusive. */
  start: number;
  end: number;
}

const REFINERS = [calendarDateRefiner, overlapRefiner, mergeRefiner];

/** True when the number in `term` counts or ranks the next word: "3 flats", "1/2 cup", "2nd floor". */
function isQuantity(term: DateTerm, tokens: Token[]): boolean {
  if (!/^[\d./-]+$/.test(term.text) || /^20\d\d$/.test(term.text)) return false;
  const nextIndex = term.lastTokenIndex + 1;
  const next = getToken(tokens, nextIndex);
  if (UNITS.has(next.lemma) || UNITS.has(next.word)) return true;
  if (next.wordClass === 'function' || TASK_VERBS.has(next.word) || isEventNoun(next)) return false;
  const isPluralNoun = (token: Token): boolean => token.inflection === 's' && token.canBeNoun;
  return (
    isPluralNoun(next) ||
    (next.wordClass === 'adjective' && isPluralNoun(getToken(tokens, nextIndex + 1))) ||
    (next.kind === 'word' && STREET_NOUNS.has(getWord(tokens, nextIndex + 1)))
  );
}

function countTerms(text: string): number {
  return text.split(' ').length;
}

function parseRunText(runText: string, context: AnalysisContext): PartsResult[] {
  // chrono reads only the calendar date from this; noon exists in every zone on every day.
  const referenceDate = new Date(`${context.now.slice(0, 'YYYY-MM-DD'.length)}T12:00`);
  const parsers = selectParsers(runText, context.isDayFirst);
  return new Chrono({ parsers, refiners: REFINERS }).parse(runText, referenceDate) as PartsResult[];
}

export function findDatePhrases(tokens: Token[], context: AnalysisContext): DatePhrase[] {
  // A long list repeats phrases such as "today" and "by Friday".
  const resultsByText = new Map<string, PartsResult[]>();

  return findDateTermRuns(tokens).flatMap((run) => {
    const lastTerm = run.at(-1);
    const terms = lastTerm && isQuantity(lastTerm, tokens) ? run.slice(0, -1) : run;
    const runText = terms.map((term) => term.text).join(' ');
    const results = resultsByText.get(runText) ?? parseRunText(runText, context);
    resultsByText.set(runText, results);
    return results.map(({ parts, isWeak, text, index }) => {
      const firstTermIndex = countTerms(runText.slice(0, index)) - 1;
      const start = terms[firstTermIndex]?.firstTokenIndex ?? 0;
      const lastTokenIndex = terms[firstTermIndex + countTerms(text) - 1]?.lastTokenIndex ?? start;
      return { parts, isWeak, text, start, end: lastTokenIndex + 1 };
    });
  });
}
