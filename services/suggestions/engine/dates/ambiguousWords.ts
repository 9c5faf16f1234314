// Words whose meaning as a date term depends on their neighbours.
import { DETERMINERS, HESITATIONS, SUBJECT_PRONOUNS } from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { EVENT_NOUNS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { isAnchor, isDateWord } from './dateWords';
import { HOLIDAY_WORDS } from './holidayParser';
import { expandShorthand } from './spelling';
import { readSpokenNumber } from './spokenNumbers';

const AMBIGUOUS_WEEKDAYS = createWordSet('sat sun wed');
const WEEKDAY_PREFIXES = createWordSet(
  'on by this next nxt every other until till before due last',
);
const NON_WEEKDAY_PREFIXES = new Set([
  ...DETERMINERS,
  ...SUBJECT_PRONOUNS,
  ...createWordSet('of in full direct much get morning'),
]);
const WEEKDAY_SUFFIXES = createWordSet('am pm no and or & @');
const DETAIL_PREPOSITIONS = createWordSet('at with for between from before after re');
const NUMBERED_EVENTS = createWordSet(
  'lesson class lecture exam test quiz session game workshop scan jab drink review',
);
const POSSESSIVE_PREFIXES = createWordSet('for about of from last next this');
const DAY_WORDS = createWordSet(`today tonight tomorrow this ${WEEKDAY_NAMES.join(' ')}`);
const ABBREVIATIONS = createWordSet(
  'a.m p.m jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri',
);

/** Tells "haircut sat" and "sun 3pm" from "sat next to her" and "sun cream". */
function isUsedAsWeekday(tokens: Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  const precedesInstruction = TASK_VERBS.has(next.word) && next.word !== 'block';
  if (WEEKDAY_PREFIXES.has(previousWord)) return !next.isGoods || precedesInstruction;
  if (NON_WEEKDAY_PREFIXES.has(previousWord)) return false;
  if (next.kind !== 'word' || precedesInstruction || WEEKDAY_SUFFIXES.has(next.word)) return true;
  if (getWord(tokens, index) === 'wed' && isEventNoun(next)) return true;
  if (isEventNoun(getToken(tokens, index - 1)) && next.wordClass === 'function') return true;
  const isMidSentence = index > 0 && DETAIL_PREPOSITIONS.has(next.word);
  return isMidSentence || isAnchor(expandShorthand(next.word)) || isHour(next.word);
}

function isHour(word: string): boolean {
  return /^(?:[1-9]|1[0-2])$/.test(readSpokenNumber([word], 0)?.text ?? word);
}

/** True for "eleven tomorrow" and "dentist 4 Friday", where the number can label nothing else. */
function isHourBeforeDay(tokens: Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  const followsEvent = EVENT_NOUNS.has(previousWord) && !NUMBERED_EVENTS.has(previousWord);
  if (index > 0 && previousWord !== 'back' && !followsEvent) return false;
  const nextIndex = [',', 'on'].includes(getWord(tokens, index + 1)) ? index + 2 : index + 1;
  return (
    isHour(getWord(tokens, index)) && DAY_WORDS.has(expandShorthand(getWord(tokens, nextIndex)))
  );
}

/** True for "p m" and "p. m.". */
function startsSpacedMeridiem(tokens: Token[], index: number): boolean {
  const word = getWord(tokens, index);
  if (word !== 'a' && word !== 'p') return false;
  return getWord(tokens, getWord(tokens, index + 1) === '.' ? index + 2 : index + 1) === 'm';
}

/** True for the first dot in "16. Nov. 2027". */
function isOrdinalDot(tokens: Token[], index: number): boolean {
  return (
    getToken(tokens, index - 1).kind === 'number' &&
    MONTH_NAMES.includes(expandShorthand(getWord(tokens, index + 1))) &&
    /^(?:\.|20\d\d|)$/.test(getWord(tokens, index + 2))
  );
}

/** True for what stands inside a date without meaning anything: "at, like, um, four", "Oct. 2". */
function isSkipped(tokens: Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const previousWord = getWord(tokens, index - 1);
  if (word === 'like') return isDateWord(previousWord);
  if (word === 'single') return previousWord === 'every';

  if (word === "'") return previousWord === 'o';
  if (word === '.' && getWord(tokens, index + 1) === 'of') return true;
  if (word === '.') {
    return (
      ABBREVIATIONS.has(previousWord) ||
      startsSpacedMeridiem(tokens, index - 1) ||
      isOrdinalDot(tokens, index)
    );
  }
  return HESITATIONS.has(word) || startsSpacedMeridiem(tokens, index);
}

/** The date terms for the token at `index` when its neighbours decide them, otherwise null. */
export function resolveAmbiguousWord(tokens: Token[], index: number): string[] | null {
  const { word, kind, isPossessive } = getToken(tokens, index);
  if (kind === 'punctuation' && word !== '.') return null;
  const previousWord = getWord(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (isSkipped(tokens, index)) return [];
  if (AMBIGUOUS_WEEKDAYS.has(word)) return isUsedAsWeekday(tokens, index) ? null : [word];
  if (word === 'may' && previousWord === 'one') return ['might'];
  if (word === 'm') {
    const letterIndex = previousWord === '.' ? index - 2 : index - 1;
    return startsSpacedMeridiem(tokens, letterIndex) ? [`${getWord(tokens, letterIndex)}m`] : null;
  }
  if (isPossessive && HOLIDAY_WORDS.includes(`${word}s`)) return [`${word}s`];
  if (isHourBeforeDay(tokens, index)) return ['at', word];
  if (previousWord === 'on' && /^\d\d?[.-]\d\d$/.test(word)) return [word.replace(/[.-]/, '/')];

  // "For Sundays lunch" lacks its apostrophe and is no repeat.
  const isBeforeNoun = POSSESSIVE_PREFIXES.has(previousWord) && next.canBeNoun;
  return isBeforeNoun && WEEKDAY_NAMES.includes(word.slice(0, -1)) ? [word.slice(0, -1)] : null;
}
