// Words whose meaning as a date term depends on their neighbours.
import { DETERMINERS, HESITATIONS, SUBJECT_PRONOUNS } from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { ALERT_NOUNS, EVENT_NOUNS, RESCHEDULING_VERBS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { isAnchor, isDateWord } from './dateWords';
import { HOLIDAY_WORDS } from './holidayParser';
import { expandShorthand } from './spelling';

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
/** After these, three or four digits are an identifier. */
const CODED_EVENTS = createWordSet('flight train booking reservation delivery');
/** After these, "for 4" and "to 6" can count people. */
const GROUP_EVENTS = createWordSet('booking reservation dinner lunch brunch breakfast cinema');
const COLONLESS_TIME_PATTERN = /^([01]?\d|2[0-3])(00|15|30|45)$/;
const ORDINAL_PATTERN = /(?:st|nd|rd|th)$/;
const MAX_VERB_DISTANCE = 8;
const POSSESSIVE_PREFIXES = createWordSet('for about of from last next this');
const HOUR_WORDS = createWordSet(
  '1 2 3 4 5 6 7 8 9 10 11 12 one two three four five six seven eight nine ten eleven twelve',
);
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
  return isMidSentence || isAnchor(expandShorthand(next.word)) || HOUR_WORDS.has(next.word);
}

function isNonGroupEvent(token: Token): boolean {
  return isEventNoun(token) && !GROUP_EVENTS.has(token.word);
}

/** True when the "to" at `index` introduces the new date of an event: "move the vet from 3 to 4". */
function introducesNewDate(tokens: Token[], index: number): boolean {
  const previous = getToken(tokens, index - 1);
  const followsOldDate = [index - 2, index - 3].some((start) => getWord(tokens, start) === 'from');
  if (!followsOldDate && !RESCHEDULING_VERBS.has(previous.lemma) && !isEventNoun(previous)) {
    return false;
  }
  const precedingTokens = tokens.slice(Math.max(0, index - MAX_VERB_DISTANCE), index);
  return (
    precedingTokens.some(({ lemma }) => RESCHEDULING_VERBS.has(lemma)) &&
    (ORDINAL_PATTERN.test(previous.word) || precedingTokens.some(isNonGroupEvent))
  );
}

/** True when a number at `index` can label nothing but a time: "dentist 4", "alarm for 7". */
function expectsTime(tokens: Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  const headWord = getWord(tokens, index - 2);
  if (previousWord === 'to') return introducesNewDate(tokens, index - 1);
  if (previousWord === 'is') return EVENT_NOUNS.has(headWord);
  if (previousWord === 'for') {
    const isBooking = headWord === 'booked' && isNonGroupEvent(getToken(tokens, index - 3));
    return isBooking || headWord === 'scheduled' || ALERT_NOUNS.has(headWord);
  }
  const followsEvent = EVENT_NOUNS.has(previousWord) && !NUMBERED_EVENTS.has(previousWord);
  return index === 0 || previousWord === 'back' || followsEvent;
}

/** The time in "eleven tomorrow", "dentist 4 Friday" and "dentist 1430 Friday", otherwise null. */
function readTimeBeforeDay(tokens: Token[], index: number): string | null {
  const nextWord = getWord(tokens, index + 1);
  const dayWord = nextWord === ',' || nextWord === 'on' ? getWord(tokens, index + 2) : nextWord;
  if (!DAY_WORDS.has(expandShorthand(dayWord)) || !expectsTime(tokens, index)) return null;
  if (['week', 'month', 'year'].includes(getWord(tokens, index + 2)) && nextWord === 'this')
    return null;
  const word = getWord(tokens, index);
  if (HOUR_WORDS.has(word)) return word;
  const previousWord = getWord(tokens, index - 1);
  // "The plumber is 200 on Friday" states a price.
  const canBeTime = index > 0 && previousWord !== 'is' && !CODED_EVENTS.has(previousWord);
  return canBeTime && COLONLESS_TIME_PATTERN.test(word) && !/^\d00$/.test(word)
    ? word.replace(COLONLESS_TIME_PATTERN, '$1:$2')
    : null;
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
  if (isSkipped(tokens, index)) return [];
  if (AMBIGUOUS_WEEKDAYS.has(word)) return isUsedAsWeekday(tokens, index) ? null : [word];
  if (word === 'may' && previousWord === 'one') return ['might'];
  if (word === 'm') {
    const letterIndex = previousWord === '.' ? index - 2 : index - 1;
    return startsSpacedMeridiem(tokens, letterIndex) ? [`${getWord(tokens, letterIndex)}m`] : null;
  }
  if (isPossessive && HOLIDAY_WORDS.includes(`${word}s`)) return [`${word}s`];
  // "Into" is no date word, so the old and the new date do not form a range.
  if (word === 'to') return introducesNewDate(tokens, index) ? ['into'] : null;
  const time = kind === 'number' || HOUR_WORDS.has(word) ? readTimeBeforeDay(tokens, index) : null;
  if (time) return ['at', time];
  if (previousWord === 'on' && /^\d\d?[.-]\d\d$/.test(word)) return [word.replace(/[.-]/, '/')];

  // "For Sundays lunch" lacks its apostrophe and is no repeat.
  const isBeforeNoun =
    POSSESSIVE_PREFIXES.has(previousWord) && getToken(tokens, index + 1).canBeNoun;
  return isBeforeNoun && WEEKDAY_NAMES.includes(word.slice(0, -1)) ? [word.slice(0, -1)] : null;
}
