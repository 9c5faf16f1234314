// Verbs such as "cut" and "put" have one form for a report and an instruction.
import { canBePast } from '../dates/dateParts';
import { listMentions } from '../dates/mentions';
import {
  AUXILIARIES,
  COPULAS,
  DETERMINERS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../language/functionWords';
import { isEventNoun } from '../language/grammar';
import { createWordSet } from '../language/wordSet';
import type { Opening } from '../opening';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { hasLaterInstruction, statesObligation } from './cues';

const UNINFLECTED_VERBS = createWordSet(`
  beat bet bid broadcast burst cast cost cut fit hit hurt input let misread proofread put quit read
  reread reset set shed shut split spread upset wet`);
const MAX_SUBJECT_LENGTH = 3;
/** After these the word is an infinitive or a noun: "I'll cut", "a cut". */
const NON_SUBJECT_WORDS = new Set([...AUXILIARIES, ...DETERMINERS, ...SUBJECT_CONTRACTIONS, 'to']);

/** After these a date belongs to another clause or noun: "let Jo know I was late this morning". */
const CLAUSE_WORDS = new Set([...COPULAS, ...SUBJECT_PRONOUNS, ...SUBORDINATORS, 'know', 'from']);
const TOPIC_PREPOSITIONS = createWordSet('for about re');
/** These make a date a deadline or a topic. */
const NON_REPORT_PREPOSITIONS = new Set([
  ...TOPIC_PREPOSITIONS,
  ...createWordSet('by before from of since'),
]);

const INJURY_VERBS = createWordSet('cut hit hurt split');
const BODY_PARTS = createWordSet(`
  finger thumb hand wrist arm elbow head forehead eye nose lip chin leg knee shin ankle foot toe`);

/** The index of the thought's main verb when it is uninflected, otherwise -1. */
function findUninflectedVerb(tokens: Token[], { kind, contentStart }: Opening): number {
  const lastIndex = contentStart + (kind === 'imperative' ? 0 : MAX_SUBJECT_LENGTH);
  for (let index = contentStart; index <= lastIndex; index += 1) {
    if (!UNINFLECTED_VERBS.has(getWord(tokens, index))) continue;
    return NON_SUBJECT_WORDS.has(getWord(tokens, index - 1)) ? -1 : index;
  }
  return -1;
}

/** True for "cut my finger" and "hit his head on Saturday", but not for "cut my toe nails". */
function reportsInjury(tokens: Token[], verbIndex: number): boolean {
  const nounIndex =
    verbIndex + (['left', 'right'].includes(getWord(tokens, verbIndex + 2)) ? 3 : 2);
  const namesInjury =
    INJURY_VERBS.has(getWord(tokens, verbIndex)) &&
    ['my', 'his', 'her'].includes(getWord(tokens, verbIndex + 1)) &&
    BODY_PARTS.has(getWord(tokens, nounIndex));
  const next = getToken(tokens, nounIndex + 1);
  if (!namesInjury || (isContentToken(next) && !next.word.endsWith('ing'))) return false;
  // The date in "cut my hand on a tin, stitches out Friday" is a plan.
  return listMentions(tokens).every(
    (mention) =>
      canBePast(mention) &&
      (mention === next.mention || (mention.parts.isToday && !tokens.some(isEventNoun))),
  );
}

/** True when the first date says when the verb at `verbIndex` happens. */
function datesVerb(tokens: Token[], verbIndex: number): boolean {
  const start = tokens.findIndex((token) => token.mention);
  let end = start;
  while (getToken(tokens, end).mention) end += 1;
  // "Read yesterday's paper" and "read last week notes".
  const modifiesNoun =
    getToken(tokens, end - 1).isPossessive ||
    (start === verbIndex + 1 && isContentToken(getToken(tokens, end)));
  const hasOtherClause = tokens
    .slice(verbIndex + 1, start)
    .some(({ word, inflection }) => CLAUSE_WORDS.has(word) || inflection === 'past');
  // "Put in a claim for the delay this morning".
  const datesTopic =
    TOPIC_PREPOSITIONS.has(getWord(tokens, start - 3)) && getWord(tokens, start - 2) === 'the';
  const isDeadlineOrTopic = [start - 1, start].some((index) =>
    NON_REPORT_PREPOSITIONS.has(getWord(tokens, index)),
  );
  return !modifiesNoun && !hasOtherClause && !datesTopic && !isDeadlineOrTopic;
}

function hasOnlyPastDates(tokens: Token[]): boolean {
  const mentions = listMentions(tokens);
  const earlierToday = tokens.find(
    ({ word }, index) => word === 'today' && getWord(tokens, index - 1) === 'earlier',
  )?.mention;
  return (
    mentions.length > 0 &&
    mentions.every(
      (mention) => mention.role === 'past' || mention.isElapsed || mention === earlierToday,
    )
  );
}

/** True for "put the lights in the loft last night" and, after noon, "Jo quit this morning". */
export function isPastReport(tokens: Token[], opening: Opening): boolean {
  const verbIndex = findUninflectedVerb(tokens, opening);
  if (verbIndex < 0) return false;
  const isReport =
    reportsInjury(tokens, verbIndex) || (hasOnlyPastDates(tokens) && datesVerb(tokens, verbIndex));
  const content = tokens.slice(opening.contentStart);
  return isReport && !hasLaterInstruction(content) && !statesObligation(content);
}
