// A follow-up is a plan after a report, in one thought: "sent the form today chase in two weeks".
import { DETERMINERS } from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { PLAN_VERBS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, type Token } from '../tokens';
import { canBePast, hasDayParts } from './dateParts';
import { listMentions } from './mentions';

/** Past forms that can introduce a coming date: "got the dentist at 4". */
const ANNOUNCING_VERBS = new Set([
  ...PLAN_VERBS,
  ...createWordSet('got said told promised agreed remembered realised realized supposed'),
]);
const FUTURE_AUXILIARIES = createWordSet("will he'll she'll theyll itll");
const ARRIVAL_VERBS = createWordSet('arrive arrives arriving comes coming expires');
const INSTRUCTION_COMPLEMENTS = createWordSet('again it them');

/** The index of the opening past verb, or else of a time that has passed. -1 without either. */
function findReportStart(tokens: Token[]): number {
  const index = tokens.findIndex(
    ({ word, wordClass, mention }) =>
      !mention && (wordClass !== 'function' || word === 'had' || word === 'didnt'),
  );
  const { word, inflection } = getToken(tokens, index);
  const isPastVerb = inflection === 'past' || word === 'had' || word === 'didnt';
  if (isPastVerb && !ANNOUNCING_VERBS.has(word)) return index;
  return tokens.findIndex((token) => token.mention?.isElapsed);
}

function startsPlan(tokens: Token[], index: number): boolean {
  const { word, mention } = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (word === 'due') return next.word !== 'to';
  if (mention) return false;
  if (word === 'next') return !['to', 'door'].includes(next.word);
  if (DETERMINERS.has(previous.word) || previous.word === 'to') return false;
  if (FUTURE_AUXILIARIES.has(word)) return next.canBeVerb || next.word === 'be';
  if (word === 'can') return next.word === 'have' || next.word === 'take';
  if (ARRIVAL_VERBS.has(word)) return next.mention !== null || next.word === 'back';
  if (previous.mention?.isElapsed && isEventNoun(getToken(tokens, index))) return true;
  return (
    TASK_VERBS.has(word) &&
    (previous.mention !== null ||
      previous.kind === 'punctuation' ||
      previous.word === 'off' ||
      INSTRUCTION_COMPLEMENTS.has(next.word))
  );
}

/** The index at which the thought's dated follow-up starts, or -1. */
export function findFollowUp(tokens: Token[]): number {
  const reportStart = findReportStart(tokens);
  if (reportStart < 0) return -1;
  const start = tokens.findIndex(
    (_, index) => index > reportStart + 1 && startsPlan(tokens, index),
  );
  if (start < 0) return -1;

  const dueMention = listMentions(tokens.slice(start)).find(
    ({ role, isElapsed }) => role === 'due' && !isElapsed,
  );
  const report = tokens.slice(0, start);
  if (!dueMention || report.some(({ word }) => word === 'is' || word === 'are')) return -1;
  // In "forgot dentist Friday leave at 3" the time completes the day before it.
  const isPast = listMentions(report).every(
    (mention) =>
      canBePast(mention) && (mention.parts.weekday === undefined || hasDayParts(dueMention.parts)),
  );
  return isPast ? start : -1;
}
