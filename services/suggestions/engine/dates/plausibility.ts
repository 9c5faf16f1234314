// Decides from the surrounding words whether a date-like phrase is a date.
import { DETERMINERS } from '../language/functionWords';
import { isEventNoun, isImperative } from '../language/grammar';
import { FACT_NOUNS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import { hasDayParts } from './dateParts';
import type { DatePhrase } from './datePhrases';

export const DATE_PREPOSITIONS = createWordSet('on by at before until till til due after around @');

/** After these a date names or compares something: "older than March 3", "a girl called Tuesday". */
const NAMING_WORDS = createWordSet('than called named since dated of');

/** After these a number is a label or an amount. */
const NUMBER_LABELS = createWordSet(`
  page pages chapter chapters verse psalm john version v size ratio rated score scored question
  questions exercise exercises step add use take cut mix about`);

/** "look at 3", "increase by 5". */
const QUANTITY_VERBS = createWordSet(`
  look looking aim point increase reduce raise lower multiply divide up down priced valued sell
  thermostat heating oven volume`);

const SCHEDULING_WORDS = createWordSet('alarm reminder timer set moved rescheduled pushed');

/** True when the phrase describes the noun after it: "Sunday roast", "the 3rd floor". */
export function modifiesNextWord(tokens: Token[], { end }: DatePhrase): boolean {
  const next = getToken(tokens, end);
  if (getToken(tokens, end - 1).isPossessive && next.word !== 'time') return true;
  if (next.kind !== 'word' || ['function', 'adverb'].includes(next.wordClass)) return false;
  if (['sharp', 'latest', 'sorry', 'wait', 'scratch', 'starting'].includes(next.word)) return false;
  const isBareVerb = getToken(tokens, end + 1).kind === 'punctuation' && next.canBeNoun;
  return isBareVerb || !isImperative(tokens, end);
}

function isPlausibleWeakPhrase(tokens: Token[], phrase: DatePhrase): boolean {
  const { parts, start, end, text } = phrase;
  const hasArticle = getWord(tokens, start - 1) === 'the';
  const previous = getToken(tokens, start - (hasArticle ? 2 : 1));
  const hasPreposition = DATE_PREPOSITIONS.has(previous.word);
  if (modifiesNextWord(tokens, phrase) || getWord(tokens, end) === 'of') return false;

  if (parts.dayOfMonth !== undefined) {
    if (!text.includes('th') || previous.word === 'at') return false;
    const isInDigits = getToken(tokens, start).kind === 'number';
    if (isInDigits) return !DETERMINERS.has(previous.word) && !previous.isPossessive;
    return hasArticle && (hasPreposition || ['for', 'is', 'to'].includes(previous.word));
  }
  if (parts.day !== undefined) return hasPreposition || /\d/.test(text);
  if (parts.time) {
    const isScheduled =
      ['for', 'to'].includes(previous.word) && SCHEDULING_WORDS.has(getWord(tokens, start - 2));
    const hasMinutes = /^\d+[. ]\d\d$/.test(text);
    return isScheduled || (hasMinutes && (isEventNoun(previous) || previous.word === 'back'));
  }
  return parts.period !== undefined && ['by', 'before'].includes(previous.word);
}

function isPlausibleNumber(tokens: Token[], phrase: DatePhrase): boolean {
  const previousWord = getWord(tokens, phrase.start - 1);
  if (DATE_PREPOSITIONS.has(previousWord)) return true;
  if (NUMBER_LABELS.has(previousWord) || previousWord === 'a') return false;
  if (FACT_NOUNS.has(previousWord) && !['birthday', 'bday'].includes(previousWord)) return false;
  const isFraction = /^(?:[1-3]\/[2-4]|[1357]\/8|24\/7)$/.test(phrase.text);
  if (!isFraction) return true;
  const isAmount =
    modifiesNextWord(tokens, phrase) ||
    ['of', 'a', 'an', 'the'].includes(getWord(tokens, phrase.end));
  return !isAmount && phrase.text !== '24/7';
}

export function isPlausibleDate(tokens: Token[], phrase: DatePhrase): boolean {
  const { parts, start, end, text } = phrase;
  const previousWord = getWord(tokens, start - 1);
  if (parts.shift && !hasDayParts(parts)) return false;
  if (phrase.isWeak) return isPlausibleWeakPhrase(tokens, phrase);
  if (NAMING_WORDS.has(previousWord) && !/^(?:today|tomorrow|tonight|this|next)/.test(text)) {
    return getWord(tokens, start - 2) === 'later';
  }
  if (/^\d+[/:]\d+$/.test(text)) return isPlausibleNumber(tokens, phrase);
  if (/^[a-z]+ [\d.]+$/.test(text) && parts.time) {
    return !QUANTITY_VERBS.has(previousWord) ||
      (text.startsWith('at') && /up|down/.test(previousWord))
      ? getWord(tokens, end) !== 'of'
      : false;
  }
  if (DATE_PREPOSITIONS.has(previousWord) || parts.time || !modifiesNextWord(tokens, phrase)) {
    return true;
  }

  // What is left describes a noun: "weekly shop" and "Sunday papers", but also "Monday meeting".
  if (parts.repeat) return /^every /.test(text) && getWord(tokens, start) !== 'everyday';
  const isNamedDay =
    /^(?:the )?[a-z]+(?:day|end)(?: night| morning)?$/.test(text) && text !== 'today';
  if (!isNamedDay || getToken(tokens, end - 1).isPossessive) return true;
  const isClauseStart = !getToken(tokens, start - 1).canBeVerb && !DETERMINERS.has(previousWord);
  return text.includes('weekend') ? false : isClauseStart || isEventNoun(getToken(tokens, end));
}
