import { HESITATIONS, SUBJECT_PRONOUNS } from '../language/functionWords';
import { canEndNounPhrase, isImperative } from '../language/grammar';
import { createPhraseSet, matchPhrase } from '../language/phrases';
import { ALERT_NOUNS, RESCHEDULING_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, type Token } from '../tokens';
import type { AnalysisContext } from '../types';
import { type DateMention, hasDayParts } from './dateParts';
import { type DatePhrase, findDatePhrases } from './datePhrases';
import { isAnchor } from './dateWords';
import { DATE_PREPOSITIONS, isPlausibleDate, modifiesNextWord } from './plausibility';
import { hasElapsedToday } from './schedule';
import { expandShorthand } from './spelling';

/** Words before a date that belong to it, and so leave the title with it. */
const INTRODUCING_WORDS = new Set([
  ...DATE_PREPOSITIONS,
  ...HESITATIONS,
  ...createWordSet('the for from over sometime starting not'),
]);
const INTRODUCING_PHRASES = createPhraseSet(
  'no later than, not later than, the week of, week of, week commencing, w/c',
);

const VERB_PARTICLES = createWordSet('on over around');
const SELF_INTRODUCING_WORDS = createWordSet(
  'at on in by before after every today tonight tomorrow tmrw',
);

const CORRECTION_CUES = createWordSet(
  'no nope wait sorry mean meant actually rather scratch make oops',
);
const CORRECTION_WORDS = new Set([
  ...CORRECTION_CUES,
  ...HESITATIONS,
  ...createWordSet('i that it its or oh do hang hold on lets say better maybe , . - – — … !'),
]);
const MAX_CORRECTION_LENGTH = 8;

const TOPIC_WORDS = createWordSet('for about re regarding from');
/** "Tell Jo I can't do Friday". */
const REFUSAL_PHRASES = createPhraseSet('cant do, cant make, cannot do, cannot make');
const FUTURE_WORDS = createWordSet(`
  to till until for by before due will ill id would need needs must should gotta is are its im and
  but so`);
const EXPLICIT_FUTURE_PATTERN = /tomorrow|tonight|next|coming|every|^in (?!the)/;
const MAX_VERB_DISTANCE = 8;

/** The index at which "no wait" or "sorry I mean" starts before `index`, or -1. */
function findCorrectionStart(tokens: Token[], index: number): number {
  let start = index;
  let hasCue = false;
  while (index - start < MAX_CORRECTION_LENGTH) {
    const { word, mention } = getToken(tokens, start - 1);
    if (mention || !CORRECTION_WORDS.has(word)) break;
    hasCue ||= CORRECTION_CUES.has(word);
    start -= 1;
  }
  return hasCue ? start : -1;
}

/** True for "the shoes I bought on Monday": the nearest verb before the phrase is in the past. */
function followsPastVerb(tokens: Token[], phrase: DatePhrase): boolean {
  if (EXPLICIT_FUTURE_PATTERN.test(phrase.text)) return false;
  const firstIndex = Math.max(0, phrase.start - MAX_VERB_DISTANCE);
  for (let index = phrase.start - 1; index >= firstIndex; index -= 1) {
    const { word, kind, inflection } = getToken(tokens, index);
    if (kind === 'punctuation' || FUTURE_WORDS.has(word)) return false;
    if (word === 'was' || word === 'were') return true;
    const previous = getToken(tokens, index - 1);
    const hasSubject =
      SUBJECT_PRONOUNS.has(previous.word) || ['that', 'who', 'which'].includes(previous.word);
    if (inflection === 'past' && hasSubject) return !['said', 'promised', 'booked'].includes(word);
    if (previous.wordClass !== 'function' && isImperative(tokens, index)) return false;
  }
  return false;
}

/** True for "the email from Monday". */
function datesOrigin(tokens: Token[], { parts, text }: DatePhrase, fromIndex: number): boolean {
  const previous = getToken(tokens, fromIndex - 1);
  const isAbsence = ['holiday', 'leave', 'vacation', 'work'].includes(previous.word);
  const followsNoun = canEndNounPhrase(previous) && !previous.mention && !isAbsence;
  return followsNoun && !parts.time && !EXPLICIT_FUTURE_PATTERN.test(text);
}

/** True for "away from Monday to Friday", but not for "move it from Monday to Friday". */
function startsRange(tokens: Token[], { start, end, text }: DatePhrase): boolean {
  const hasEnd =
    /\dth (?:to|until|-) /.test(text) ||
    (['to', 'until', 'till'].includes(getWord(tokens, end)) &&
      isAnchor(expandShorthand(getWord(tokens, end + 1))));
  const precedingTokens = tokens.slice(Math.max(0, start - MAX_VERB_DISTANCE), start);
  return hasEnd && !precedingTokens.some((token) => RESCHEDULING_VERBS.has(token.lemma));
}

function getRole(tokens: Token[], phrase: DatePhrase, start: number): DateMention['role'] {
  const firstWord = getWord(tokens, start);
  if (firstWord === 'not' && !['until', 'till', 'before'].includes(getWord(tokens, start + 1))) {
    return 'negated';
  }
  if (phrase.parts.isPast || followsPastVerb(tokens, phrase)) return 'past';
  if (['until', 'till', 'til'].includes(firstWord) && hasDayParts(phrase.parts)) return 'end';
  if (firstWord === 'from' && startsRange(tokens, phrase)) return 'due';
  if (firstWord === 'from' && datesOrigin(tokens, phrase, start)) return 'past';
  if (
    firstWord === 'for' &&
    ALERT_NOUNS.has(getWord(tokens, start - 1)) &&
    !modifiesNextWord(tokens, phrase)
  )
    return 'due';
  const isTopic =
    TOPIC_WORDS.has(firstWord) ||
    TOPIC_WORDS.has(getWord(tokens, start - 1)) ||
    matchPhrase(REFUSAL_PHRASES, tokens, start - 2) > 0 ||
    getToken(tokens, phrase.end - 1).isPossessive ||
    (firstWord === 'the' && start < phrase.start && modifiesNextWord(tokens, phrase));
  const isAdjective = phrase.text.endsWith('ly') && getToken(tokens, phrase.end).canBeNoun;
  return (phrase.parts.repeat ? isAdjective : isTopic) ? 'topic' : 'due';
}

function findIntroductionStart(tokens: Token[], phrase: DatePhrase): number {
  let start = phrase.start;
  while (phrase.start - start < 3) {
    const { word, mention } = getToken(tokens, start - 1);
    if (mention || !INTRODUCING_WORDS.has(word)) break;
    // In "put the oven on at 5" and "heating on tomorrow", "on" belongs to the verb.
    if (VERB_PARTICLES.has(word) && SELF_INTRODUCING_WORDS.has(getWord(tokens, start))) break;
    start -= 1;
  }
  const phraseLength = [3, 2, 1].find(
    (length) => matchPhrase(INTRODUCING_PHRASES, tokens, start - length) === length,
  );
  return start - (phraseLength ?? 0);
}

/** Sets `mention` on every token that belongs to a date phrase. */
export function markDateMentions(tokens: Token[], context: AnalysisContext): void {
  let previousEnd = -1;
  for (const phrase of findDatePhrases(tokens, context)) {
    const start = findIntroductionStart(tokens, phrase);
    const correctionStart = previousEnd < 0 ? -1 : findCorrectionStart(tokens, start);
    // "At three, no, four": a correction makes even a bare number a date.
    const isDirectCorrection = correctionStart >= 0 && correctionStart === previousEnd;
    if (!isDirectCorrection && !isPlausibleDate(tokens, phrase)) continue;

    const role = getRole(tokens, phrase, start);
    const isCorrection = correctionStart >= 0 && role !== 'past';
    const mention: DateMention = {
      parts: phrase.parts,
      role: isCorrection && role !== 'negated' ? 'correction' : role,
      isElapsed: hasElapsedToday(phrase.parts, context.now),
    };
    for (const token of tokens.slice(isCorrection ? correctionStart : start, phrase.end)) {
      token.mention = mention;
    }
    previousEnd = phrase.end;
  }
}

/** The distinct mentions among `tokens`, in order. */
export function listMentions(tokens: Token[]): DateMention[] {
  const mentions: DateMention[] = [];
  for (const { mention } of tokens) {
    if (mention && mention !== mentions.at(-1)) mentions.push(mention);
  }
  return mentions;
}
