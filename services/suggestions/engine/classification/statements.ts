import { type DateParts, hasDayParts } from '../dates/dateParts';
import { COPULAS } from '../language/functionWords';
import { isChoreNoun, isEventNoun } from '../language/grammar';
import { ANNIVERSARY_WORDS, PLAN_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, isContentToken, type Token } from '../tokens';
import { type Classification, labelsTime, statesExpiry, statesOpinion } from './cues';

const SCHEDULE_VERBS = createWordSet(`
  come arrive land start begin close end expire renew leave open visit meet go fly pick collect run
  happen deliver see`);
const ARRANGEMENT_WORDS = createWordSet(
  "will shall he'll she'll theyll itll available coming arriving arrives leaving meet",
);
const HABIT_ADVERBS = createWordSet('always usually normally often never sometimes');
const PAST_AUXILIARIES = createWordSet('was were wasnt werent had did didnt');

/** True for "they moved it to Friday" and "booked for the 3rd". */
function namesNewDate(tokens: Token[]): boolean {
  const verbIndex = tokens.findIndex(({ word }) => PLAN_VERBS.has(word));
  return (
    verbIndex >= 0 &&
    tokens.some(
      ({ word }, index) =>
        index > verbIndex &&
        ['to', 'for', 'until'].includes(word) &&
        getToken(tokens, index + 1).mention,
    )
  );
}

function reportsPastEvent(tokens: Token[], verbIndex: number, date: DateParts): boolean {
  const { word, inflection } = getToken(tokens, verbIndex);
  if (namesNewDate(tokens)) return false;
  // "Booked the dentist Friday" is a plan, and "changed the sheets on Sunday" is a record.
  if (PLAN_VERBS.has(word)) {
    if (date.time) return false;
    return date.isToday === true || (date.day === undefined && !tokens.some(isEventNoun));
  }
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
  if (!date) return 'memory';
  if (reportsPastEvent(tokens, verbIndex, date)) {
    const isBookedTonight =
      getToken(tokens, verbIndex).word === 'booked' &&
      tokens.some(({ word }) => word === 'tonight');
    return isBookedTonight ? 'likelyTask' : 'memory';
  }
  if (tokens.slice(0, verbIndex + 2).some(({ word }) => HABIT_ADVERBS.has(word))) return 'memory';
  // "Today was lovely" is a diary entry, but "today at 3 is perfect" fixes a time.
  if (statesOpinion(tokens) && !(date.time && hasDayParts(date))) return 'memory';
  const isAnniversary = tokens.some((token) => ANNIVERSARY_WORDS.has(token.word));
  if (isAnniversary && date.month !== undefined && !date.time) return 'memory';

  const complement = getToken(tokens, verbIndex + 1);
  const verb = getToken(tokens, verbIndex);
  // "The gym is quiet at 2" and "coffee after 2 ruins my sleep" announce no event.
  const isDescription = COPULAS.has(verb.word)
    ? !complement.mention && (complement.wordClass === 'adjective' || complement.word === 'served')
    : verb.inflection === 's' && ['me', 'my'].includes(complement.word) && !hasScheduleVerb(tokens);
  const hasEvent =
    !isDescription &&
    tokens.some(
      (token) => (token !== verb || token.isPossessive) && !token.mention && isEventNoun(token),
    );
  if (date.repeat) {
    const isRoutine =
      tokens.some(({ word }) => word === 'every') && (hasEvent || tokens.some(isChoreNoun));
    return isRoutine || (hasEvent && date.time) ? 'likelyTask' : 'memory';
  }
  // A time without a day is usually a standing fact: "the pharmacy closes at 6".
  if (!hasDayParts(date)) {
    if (labelsTime(tokens)) return 'memory';
    const isAppointment = hasEvent || date.delayMin !== undefined || !tokens.some(isContentToken);
    if (isAppointment || statesExpiry(tokens)) return 'clearTask';
    // "They're ringing back at 2".
    const isArrangement =
      (isContentToken(complement) && complement.word.endsWith('ing')) ||
      tokens.some((token) => ARRANGEMENT_WORDS.has(token.word));
    return isArrangement ? 'likelyTask' : 'memory';
  }
  if (hasEvent || date.time || hasScheduleVerb(tokens)) return 'clearTask';
  return date.isToday && !date.shift ? 'memory' : 'likelyTask';
}
