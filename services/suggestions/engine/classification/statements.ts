import { type DateParts, hasDayParts } from '../dates/dateParts';
import { COPULAS } from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { ANNIVERSARY_WORDS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, isContentToken, type Token } from '../tokens';
import { type Classification, statesOpinion } from './cues';

const SCHEDULE_VERBS = createWordSet(`
  come arrive land start begin close end expire renew leave open visit meet go fly pick collect run
  happen deliver see`);
const RESCHEDULING_VERBS = createWordSet(
  'moved rescheduled booked pushed changed postponed scheduled confirmed arranged planned invited',
);
const ARRANGEMENT_WORDS = createWordSet(
  "will shall he'll she'll theyll itll available coming arriving arrives leaving meet",
);
const PAST_AUXILIARIES = createWordSet('was were wasnt werent had did didnt');

function reportsPastEvent(tokens: Token[], verbIndex: number): boolean {
  const { word, inflection } = getToken(tokens, verbIndex);
  if (RESCHEDULING_VERBS.has(word)) return false;
  // "Got the dentist on Friday" drops "I've", and "said she's coming" reports a plan.
  if (word === 'got') return !tokens.some(isEventNoun);
  if (word === 'said') return !hasScheduleVerb(tokens);
  return inflection === 'past' || PAST_AUXILIARIES.has(word);
}

function hasScheduleVerb(tokens: Token[]): boolean {
  return tokens.some(
    (token) => !token.mention && SCHEDULE_VERBS.has(token.lemma) && token.inflection !== 'past',
  );
}

/** A statement is a task when it announces something on a coming `date`. */
export function classifyStatement(
  tokens: Token[],
  verbIndex: number,
  date: DateParts | undefined,
): Classification {
  if (!date || reportsPastEvent(tokens, verbIndex)) return 'memory';
  // "Today was lovely" is a diary entry, but "today at 3 is perfect" fixes a time.
  if (statesOpinion(tokens) && !(date.time && hasDayParts(date))) return 'memory';
  const isAnniversary = tokens.some((token) => ANNIVERSARY_WORDS.has(token.word));
  if (isAnniversary && date.month !== undefined && !date.time) return 'memory';

  const complement = getToken(tokens, verbIndex + 1);
  const isDescription =
    COPULAS.has(getToken(tokens, verbIndex).word) &&
    complement.wordClass === 'adjective' &&
    !complement.mention;
  const hasEvent = !isDescription && tokens.some((token) => !token.mention && isEventNoun(token));
  if (date.repeat) return hasEvent && date.time ? 'likelyTask' : 'memory';
  // A time without a day is usually a standing fact: "the pharmacy closes at 6".
  if (!hasDayParts(date)) {
    const isAppointment = hasEvent || date.delayMin !== undefined || !tokens.some(isContentToken);
    if (isAppointment) return 'clearTask';
    return tokens.some((token) => ARRANGEMENT_WORDS.has(token.word)) ? 'likelyTask' : 'memory';
  }
  if (hasEvent || date.time || hasScheduleVerb(tokens)) return 'clearTask';
  return date.isToday && !date.shift ? 'memory' : 'likelyTask';
}
