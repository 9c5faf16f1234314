import { Chrono, configuration, type Parser } from 'chrono-node/en';

import { isEventNoun } from '../language/grammar';
import { STREET_NOUNS, TASK_VERBS, UNITS } from '../language/vocabulary';
import { getToken, getWord, type Token } from '../tokens';
import type { AnalysisContext } from '../types';
import type { DateParts } from './dateParts';
import { DAY_PARSERS, MONTH_NAME_PARSERS } from './dayParsers';
import { DURATION_PARSERS } from './durationParsers';
import { HOLIDAY_PARSER } from './holidayParser';
import { MONTH_PATTERN, type PartsResult } from './partParser';
import { calendarDateRefiner, mergeRefiner, overlapRefiner } from './refiners';
import { REPEAT_PARSERS } from './repeatParsers';
import { findDateTermRuns } from './termRuns';
import type { DateTerm } from './terms';
import { TIME_PARSERS } from './timeParsers';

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

function createChrono(builtInParsers: Parser[], dayParsers = DAY_PARSERS): Chrono {
  return new Chrono({
    parsers: [
      ...REPEAT_PARSERS,
      ...dayParsers,
      ...builtInParsers,
      ...DURATION_PARSERS,
      ...TIME_PARSERS,
      HOLIDAY_PARSER,
    ],
    refiners: [calendarDateRefiner, overlapRefiner, mergeRefiner],
  });
}

const MONTH_FIRST_CHRONO = createChrono(configuration.createConfiguration(true, false).parsers);
const DAY_FIRST_CHRONO = createChrono(configuration.createConfiguration(true, true).parsers);
/** Without the parsers that only calendar dates need. */
const RELATIVE_CHRONO = createChrono(
  [],
  DAY_PARSERS.filter((parser) => !MONTH_NAME_PARSERS.includes(parser)),
);

const CALENDAR_DATE_PATTERN = new RegExp(`${MONTH_PATTERN}|\\d/\\d|\\d[.-]\\d+[.-]\\d`);

function selectChrono(text: string, isDayFirst: boolean): Chrono {
  if (!CALENDAR_DATE_PATTERN.test(text)) return RELATIVE_CHRONO;
  return isDayFirst ? DAY_FIRST_CHRONO : MONTH_FIRST_CHRONO;
}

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

export function findDatePhrases(tokens: Token[], context: AnalysisContext): DatePhrase[] {
  // chrono reads only the calendar date from this; noon exists in every zone on every day.
  const referenceDate = new Date(`${context.now.slice(0, 'YYYY-MM-DD'.length)}T12:00`);

  return findDateTermRuns(tokens).flatMap((run) => {
    const lastTerm = run.at(-1);
    const terms = lastTerm && isQuantity(lastTerm, tokens) ? run.slice(0, -1) : run;
    const runText = terms.map((term) => term.text).join(' ');
    const results = selectChrono(runText, context.isDayFirst).parse(runText, referenceDate);
    return (results as PartsResult[]).map(({ parts, isWeak, text, index }) => {
      const firstTermIndex = countTerms(runText.slice(0, index)) - 1;
      const start = terms[firstTermIndex]?.firstTokenIndex ?? 0;
      const lastTokenIndex = terms[firstTermIndex + countTerms(text) - 1]?.lastTokenIndex ?? start;
      return { parts, isWeak, text, start, end: lastTokenIndex + 1 };
    });
  });
}
