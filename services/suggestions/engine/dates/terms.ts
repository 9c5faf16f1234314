// Rewrites tokens as canonical date terms, so that the parsers see one spelling of each.
import { DETERMINERS, HESITATIONS, SUBJECT_PRONOUNS } from '../language/functionWords';
import { TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { HOLIDAY_WORDS } from './holidayParser';
import { AMBIGUOUS_WEEKDAYS, correctSpelling, expandShorthand } from './spelling';
import { readSpokenNumber } from './spokenNumbers';

export interface DateTerm {
  /** One canonical word, number or punctuation mark. Every ordinal ends in "th". */
  text: string;
  firstTokenIndex: number;
  lastTokenIndex: number;
}

/** A run of terms is parsed only when it holds one of these, or a number. */
const ANCHOR_WORDS = createWordSet(`
  ${WEEKDAY_NAMES.map((name) => `${name} ${name}s`).join(' ')} ${MONTH_NAMES.join(' ')}
  ${HOLIDAY_WORDS.join(' ')} today tonight tomorrow yesterday morning afternoon evening night
  mornings afternoons evenings nights noon midnight lunch dinner breakfast bedtime bed work school
  thing minute hour day week weekend weekends weekday weekdays weeknight weeknights fortnight month
  quarter year hourly daily nightly weekly fortnightly monthly quarterly yearly business pm`);

const CONNECTING_WORDS = createWordSet(`
  at on in by for from to of the a an and or this next last coming following upcoming every other
  before after until between around about within past half couple few end start beginning middle mid
  early late later ago now time once twice times per alternate working close play am pm oclock o
  clock ish sharp h , - /`);

const WEEKDAY_PREFIXES = createWordSet(
  'on by this next nxt every other until till before due last',
);
const TIME_PREFIXES = createWordSet('at @ by around before until today tomorrow tmrw');
const UNIT_LETTERS = new Map(Object.entries({ m: 'minute', h: 'hour', d: 'day', w: 'week' }));

const NUMERIC_TERM_PATTERN = /^\d[\d:./-]{0,9}(?:th)?$/;
const COMPOUND_PART_PATTERN = /\d+(?:st|nd|rd|th)(?![a-z])|\d+(?:[:./-]\d+)*|[ap]\.m|[a-z]+|[/-]/g;
const MAX_COMPOUND_LENGTH = 24;

export function isAnchor(text: string): boolean {
  return ANCHOR_WORDS.has(text) || NUMERIC_TERM_PATTERN.test(text);
}

export function isDateWord(text: string): boolean {
  return CONNECTING_WORDS.has(text) || isAnchor(text);
}

/** Tells "haircut sat" and "sun 3pm" from "sat next to her" and "sun cream". */
function isUsedAsWeekday(tokens: Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (WEEKDAY_PREFIXES.has(previousWord)) return !next.isGoods || TASK_VERBS.has(next.word);
  if (DETERMINERS.has(previousWord) || SUBJECT_PRONOUNS.has(previousWord)) return false;
  if (['of', 'in', 'full', 'direct', 'much', 'get', 'morning'].includes(previousWord)) return false;
  return (
    next.kind === 'punctuation' ||
    next.kind === 'number' ||
    next.kind === 'hashtag' ||
    ['am', 'pm', 'no', 'and', 'or', '&', '@'].includes(next.word) ||
    (index > 0 && ['at', 'with', 'for'].includes(next.word)) ||
    (TASK_VERBS.has(next.word) && next.word !== 'block') ||
    ANCHOR_WORDS.has(expandShorthand(next.word))
  );
}

function isUsedAsPossessive(tokens: Token[], index: number): boolean {
  const followsPreposition = ['for', 'about', 'from', 'last', 'next', 'this'].includes(
    getWord(tokens, index - 1),
  );
  return followsPreposition && getToken(tokens, index + 1).canBeNoun;
}

/** Splits "8am", "45mins", "14feb", "twenty-first" and "mon-fri" into their parts. */
function splitCompound(word: string, previousWord: string): string[] {
  const parts = (word.replaceAll('–', '-').match(COMPOUND_PART_PATTERN) ?? []).map((part) => {
    if (/^\d+[a-z]/.test(part)) return `${parseInt(part)}th`;
    if (part === 'a' || part === 'p') return TIME_PREFIXES.has(previousWord) ? `${part}m` : word;
    if (part === 't') return 'at';
    const unit = ['in', 'every'].includes(previousWord) ? UNIT_LETTERS.get(part) : undefined;
    return unit ?? expandShorthand(part);
  });
  if (!parts.every((part) => isDateWord(part) || readSpokenNumber([part], 0))) return [word];
  const isRange = WEEKDAY_NAMES.includes(parts[0] ?? '') || /[ap]m-/.test(word);
  return isRange ? parts : parts.filter((part) => part !== '-' && part !== '/');
}

function normalizeToken(tokens: Token[], index: number): string[] {
  const { word, kind, wordClass, isPossessive } = getToken(tokens, index);
  // Speech puts filler inside dates: "at, like, um, four".
  if (HESITATIONS.has(word) || (word === 'like' && isDateWord(getWord(tokens, index - 1))))
    return [];
  if (word === 'may' && getWord(tokens, index - 1) === 'one') return ['might'];
  if (AMBIGUOUS_WEEKDAYS.has(word) && !isUsedAsWeekday(tokens, index)) return [word];
  if (isPossessive && HOLIDAY_WORDS.includes(`${word}s`)) return [`${word}s`];
  // "For Sundays lunch" lacks its apostrophe and is no repeat.
  const isPluralWeekday = word.endsWith('days') && WEEKDAY_NAMES.includes(word.slice(0, -1));
  if (isPluralWeekday && isUsedAsPossessive(tokens, index)) return [word.slice(0, -1)];
  if (word === 'years' && getWord(tokens, index - 1) === 'new') return [word];
  const expanded = expandShorthand(word);
  if (expanded !== word) return expanded.split(' ');
  if (wordClass !== 'unknown' || word.length > MAX_COMPOUND_LENGTH) return [word];
  if (ANCHOR_WORDS.has(word)) return [word];
  if (/^[a-z]+$/.test(word)) return [correctSpelling(word) ?? word];
  const isCompound = (kind === 'word' || kind === 'number') && /^[a-z\d:./–-]+$/.test(word);
  return isCompound ? splitCompound(word, getWord(tokens, index - 1)) : [word];
}

export function buildDateTerms(tokens: Token[]): DateTerm[] {
  const words: string[] = [];
  const tokenIndexes: number[] = [];
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    for (const word of normalizeToken(tokens, tokenIndex)) {
      words.push(word);
      tokenIndexes.push(tokenIndex);
    }
  }

  const terms: DateTerm[] = [];
  for (let index = 0; index < words.length;) {
    const number = readSpokenNumber(words, index);
    const wordCount = number?.wordCount ?? 1;
    terms.push({
      text: number?.text ?? words[index] ?? '',
      firstTokenIndex: tokenIndexes[index] ?? 0,
      lastTokenIndex: tokenIndexes[index + wordCount - 1] ?? 0,
    });
    index += wordCount;
  }
  return terms;
}
