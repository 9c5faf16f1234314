// Decides from the surrounding words whether a date-like phrase is a date.
import { DETERMINERS } from '../language/functionWords';
import { findFiniteVerb, isErrandNoun, isEventNoun, isImperative } from '../language/grammar';
import { FACT_NOUNS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { isOffsetOnly } from './dateParts';
import type { DatePhrase } from './datePhrases';

export const DATE_PREPOSITIONS = createWordSet(
  'on by at before until till til due after around @ b4',
);

/** After these a date names or compares something: "older than March 3", "a girl called Tuesday". */
const NAMING_WORDS = createWordSet('than called named since dated of');

/** After these a number is a label or an amount. */
const NUMBER_LABELS = createWordSet(`
  page pages chapter chapters verse psalm john version v size ratio rated score scored question
  questions exercise exercises step add use take cut mix about`);

/** "look at 3", "increase by 5". */
const QUANTITY_VERBS = createWordSet(`
  look looking aim point increase reduce raise lower multiply divide priced valued sell
  thermostat heating oven volume`);

/** Near these, even a bare number, month or part of the day says when. */
const SCHEDULING_WORDS = createWordSet(`
  alarm reminder remind wake timer schedule calendar event appointment meeting holiday moved
  rescheduled pushed`);
const SCHEDULING_LINKS = createWordSet('for to on of me up');
const MAX_SCHEDULING_DISTANCE = 4;
/** "A room for six". */
const CAPACITY_NOUNS = createWordSet('room table space tickets');
/** Near these, "3.30" is a time and not a price. */
const PUNCTUAL_WORDS = createWordSet('leave meet call collect fetch pick drop');

const QUARTER_HOUR_PATTERN = /^\d+[. ](?:15|30|45)$/;
const NUMBER_PAIR_PATTERN = /^\d+[/:]\d+$/;
const BARE_HOUR_PATTERN = /^[a-z]+ [\d.]+$/;
const QUALIFIED_PERIOD_PATTERN = /^(?:early|late) (?:morning|afternoon|evening)$/;
const NAMED_DAY_PATTERN = /^(?:the )?(?!today)[a-z]+(?:day|end)(?: night| morning)?$/;

/** True when the phrase describes the noun after it: "Sunday roast", "the 3rd floor". */
export function modifiesNextWord(tokens: Token[], { start, end, parts }: DatePhrase): boolean {
  const next = getToken(tokens, end);
  if (getToken(tokens, end - 1).isPossessive && next.word !== 'time') return true;
  if (next.kind !== 'word' || ['function', 'adverb'].includes(next.wordClass)) return false;
  if (
    ['sharp', 'latest', 'sorry', 'wait', 'scratch', 'starting', 'called', 'titled'].includes(
      next.word,
    )
  ) {
    return false;
  }
  if (DETERMINERS.has(getWord(tokens, start - 1)) && parts.dayOfMonth === undefined) return true;
  const isBareVerb = getToken(tokens, end + 1).kind === 'punctuation' && next.canBeNoun;
  return isBareVerb || !isImperative(tokens, end);
}

/** True for "set an alarm for six" and "remind me evening". */
function isScheduled(tokens: Token[], previousIndex: number): boolean {
  const isLinked = SCHEDULING_LINKS.has(getWord(tokens, previousIndex));
  const firstIndex = Math.max(0, previousIndex - (isLinked ? MAX_SCHEDULING_DISTANCE : 0));
  const words = tokens.slice(firstIndex, previousIndex + 1).map((token) => token.word);
  // In "remind me to cook for six" the words after "to" are the task.
  const isOtherClause = words
    .slice(0, -1)
    .some((word) => word === 'to' || CAPACITY_NOUNS.has(word));
  return !isOtherClause && words.some((word) => SCHEDULING_WORDS.has(word));
}

function isPlausibleOrdinal(
  tokens: Token[],
  { start, text }: DatePhrase,
  previous: Token,
): boolean {
  if (!text.includes('th') || previous.word === 'at') return false;
  const isInDigits = getToken(tokens, start).kind === 'number';
  if (isInDigits) return !DETERMINERS.has(previous.word) && !previous.isPossessive;
  // Without the article, "put the kettle on first" is no date.
  if (getWord(tokens, start - 1) !== 'the') {
    return DATE_PREPOSITIONS.has(previous.word) && parseInt(text) > 3;
  }
  return DATE_PREPOSITIONS.has(previous.word) || ['for', 'is', 'to'].includes(previous.word);
}

function isPlausibleWeakPhrase(tokens: Token[], phrase: DatePhrase): boolean {
  const { parts, start, end, text } = phrase;
  const previousIndex = start - (getWord(tokens, start - 1) === 'the' ? 2 : 1);
  const previous = getToken(tokens, previousIndex);
  if (parts.repeatEnd || modifiesNextWord(tokens, phrase) || getWord(tokens, end) === 'of') {
    return false;
  }
  if (parts.dayOfMonth !== undefined) return isPlausibleOrdinal(tokens, phrase, previous);
  if (isScheduled(tokens, previousIndex)) return true;

  if (parts.delayMin !== undefined) {
    // "20 minutes, check the oven" sets a timer, and "8 hours sleep" does not.
    const next = getToken(tokens, end);
    return (
      text.startsWith('in') || (start === 0 && (!isContentToken(next) || TASK_VERBS.has(next.word)))
    );
  }
  if (parts.day !== undefined) {
    return DATE_PREPOSITIONS.has(previous.word) || /\d|^this|next| (?:eve|day)$/.test(text);
  }
  const nearbyTokens = tokens.slice(Math.max(0, start - MAX_SCHEDULING_DISTANCE), start);
  if (parts.time) {
    if (
      QUARTER_HOUR_PATTERN.test(text) &&
      nearbyTokens.some(({ word }) => PUNCTUAL_WORDS.has(word))
    )
      return true;
    const isSpokenTime = /^\d+ \d\d$/.test(text);
    const followsEvent = isEventNoun(previous) || previous.word === 'back';
    return isSpokenTime
      ? followsEvent || previous.word === 'for'
      : followsEvent && /\.|^from/.test(text);
  }
  // "Call Mum early evening", but not "an early morning".
  if (QUALIFIED_PERIOD_PATTERN.test(text) && isContentToken(previous)) {
    return nearbyTokens.some((token) => TASK_VERBS.has(token.word) || isEventNoun(token));
  }
  return parts.period !== undefined && ['by', 'before'].includes(previous.word);
}

function isPlausibleNumber(tokens: Token[], phrase: DatePhrase): boolean {
  const previousWord = getWord(tokens, phrase.start - 1);
  if (DATE_PREPOSITIONS.has(previousWord)) return true;
  if (NUMBER_LABELS.has(previousWord) || previousWord === 'a') return false;
  if (FACT_NOUNS.has(previousWord) && !['birthday', 'bday'].includes(previousWord)) return false;
  const isRating = /^(?:\d|10)\/10$/.test(phrase.text);
  if (isRating) return isImperative(tokens, 0) || isEventNoun(getToken(tokens, phrase.start - 1));
  const isFraction = /^(?:[1-3]\/[2-4]|[1357]\/8|24\/7)$/.test(phrase.text);
  if (!isFraction) return true;
  const isAmount =
    modifiesNextWord(tokens, phrase) ||
    ['of', 'a', 'an', 'the'].includes(getWord(tokens, phrase.end));
  return !isAmount && phrase.text !== '24/7';
}

/** For a phrase that describes a noun: true for "Monday meeting", false for "Sunday papers". */
function isPlausibleModifier(tokens: Token[], { parts, start, end, text }: DatePhrase): boolean {
  const previous = getToken(tokens, start - 1);
  const opensFragment = previous.kind === 'punctuation' && findFiniteVerb(tokens, end) < 0;
  if (parts.repeat) {
    return opensFragment || (text.includes(' ') && getWord(tokens, start) !== 'everyday');
  }
  if (!NAMED_DAY_PATTERN.test(text) || getToken(tokens, end - 1).isPossessive) return true;
  if (text.includes('weekend')) return false;
  const noun = getToken(tokens, end);
  const isObject = DETERMINERS.has(previous.word) || isImperative(tokens, start - 1);
  const isSubject = previous.kind === 'punctuation' && !opensFragment && !isErrandNoun(noun);
  return isEventNoun(noun) || !(isObject || isSubject);
}

export function isPlausibleDate(tokens: Token[], phrase: DatePhrase): boolean {
  const { parts, start, end, text } = phrase;
  const previousWord = getWord(tokens, start - 1);
  // "The day before" and "at five hours" say when only after "remind me" or the like.
  if (isOffsetOnly(parts) || /^at \d\d? hour$/.test(text)) {
    return previousWord === 'me' || isScheduled(tokens, start - 1);
  }
  if (phrase.isWeak) return isPlausibleWeakPhrase(tokens, phrase);
  if (NAMING_WORDS.has(previousWord) && !/^(?:today|tomorrow|tonight|this|next)/.test(text)) {
    return getWord(tokens, start - 2) === 'later' || isScheduled(tokens, start - 1);
  }
  // "On the 15" is a date, and "on the 15 bus" is not.
  if (/^on (?:the )?\d+$/.test(text)) return getToken(tokens, end).kind === 'punctuation';
  if (NUMBER_PAIR_PATTERN.test(text)) return isPlausibleNumber(tokens, phrase);
  if (parts.time && BARE_HOUR_PATTERN.test(text)) {
    return !QUANTITY_VERBS.has(previousWord) && getWord(tokens, end) !== 'of';
  }
  if (DATE_PREPOSITIONS.has(previousWord) || parts.time) return true;
  return !modifiesNextWord(tokens, phrase) || isPlausibleModifier(tokens, phrase);
}
