// Decides whether a separator separates two thoughts. A wrong split is worse than a missed one.
import { statesIntention, statesObligation } from '../classification/cues';
import {
  COPULAS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../language/functionWords';
import { isChoreNoun, isErrandNoun, isEventNoun } from '../language/grammar';
import { ACTIVITY_NOUNS, CONTACT_VERBS, LIST_VERBS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { type Clause, isInstruction, readClause, readNextClause } from './clauses';
import {
  continuesList,
  delegatesTask,
  describesProblem,
  expectsClause,
  lacksObject,
  refersBack,
  statesFact,
  statesPurpose,
} from './cohesion';
import { isConjunction, type Separator, type SeparatorKind } from './separators';
import {
  canEndThought,
  isUnmarkedBoundary,
  isUnmarkedStart,
  startsAgendaEntry,
  startsDatedEvent,
  startsRequest,
} from './unmarkedBoundaries';

/** A thought with more tokens is prose, in which "and" or a comma ends nothing. */
const MAX_THOUGHT_LENGTH = 80;

const CONDITION_WORDS = createWordSet('if when once time');
const ADMIN_VERBS = createWordSet('book cancel renew submit schedule');
/** Verbs that are a whole task without an object, unless "and" ties them to another verb. */
const ACTIVITY_VERBS = createWordSet('pack cook tidy stretch eat iron dust');

function isBoundaryBeforeInstruction(
  left: Clause,
  right: Clause,
  separatorKind: SeparatorKind,
): boolean {
  if (left.hasDate && right.hasDate && left.kind !== 'statement') return true;
  if (lacksObject(right)) {
    const isActivity = ACTIVITY_VERBS.has(getWord(right.content, 0));
    return isActivity && separatorKind !== 'and' && isInstruction(left);
  }
  if (continuesList(left, right)) return false;
  if (statesPurpose(left, right, separatorKind)) return false;
  if (separatorKind === 'and' && right.kind === 'imperative' && delegatesTask(left)) return false;
  if (isInstruction(left) || statesFact(left)) return true;
  // "If it rains, bring the washing in".
  const isCondition = left.content.slice(0, 3).some(({ word }) => CONDITION_WORDS.has(word));
  if (isCondition && separatorKind === 'comma') return false;
  // "Dentist at 3, bring the forms" and "the tap leaks, call the plumber" are one thought.
  if (left.kind === 'fragment') {
    if (PREPOSITIONS.has(getWord(left.content, 0))) return false;
    const isPreparation = ['bring', 'take', 'wear', 'ask'].includes(getWord(right.content, 0));
    const isErrand = left.content.some(isErrandNoun);
    return left.hasDate ? !isPreparation : isErrand && !describesProblem(left);
  }
  // After a statement, a bare verb can share its subject: "we sit and watch the boats".
  const hasPronounSubject = left.content.some(
    ({ word }) => SUBJECT_PRONOUNS.has(word) || word === 'to' || word === 'that',
  );
  if (isConjunction(separatorKind)) return right.kind === 'request' || !hasPronounSubject;
  if (left.kind === 'note') return right.kind === 'request';
  return separatorKind !== 'comma' && !describesProblem(left) && !left.hasDate;
}

/** True for "I haven't paid Jo and I haven't called the bank". */
function areParallelTasks(left: Clause, right: Clause): boolean {
  if (getWord(left.content, 0) !== getWord(right.content, 0)) return false;
  if (right.content.some(({ word }) => OBJECT_PRONOUNS.has(word))) return false;
  return [statesObligation, statesIntention].some(
    (statesTask) => statesTask(right.content) && statesTask(left.content),
  );
}

function isBoundaryBeforeStatement(
  left: Clause,
  right: Clause,
  separatorKind: SeparatorKind,
): boolean {
  if (statesFact(right)) return left.kind !== 'note';
  if (left.hasDate && right.hasDate) return separatorKind !== 'comma' || !isInstruction(left);
  if (separatorKind === 'comma') return false;
  const needsAction = right.content.some(({ lemma }) => lemma === 'need');
  if (isInstruction(left)) {
    // In "buy nappies and wipes call the nurse", the apparent subject ends the list.
    const hasBareVerb = TASK_VERBS.has(getWord(right.content, right.verbIndex)) && !needsAction;
    if (hasBareVerb && isErrandNoun(getToken(right.content, 0))) return false;
    // In "call the landlord. The boiler needs a part", the statement is what the call is about.
    const isBareCall = CONTACT_VERBS.has(getWord(left.content, 0)) && left.content.length <= 3;
    if (isBareCall && separatorKind === 'sentence' && getWord(right.content, 0) === 'the')
      return false;
    const hasOpenClause = expectsClause(left) || left.content.some(({ word }) => COPULAS.has(word));
    return (
      !hasOpenClause &&
      (isConjunction(separatorKind) ||
        needsAction ||
        (separatorKind === 'pause' && !describesProblem(right)))
    );
  }
  if (!isConjunction(separatorKind) || left.kind === 'note') return false;
  return statesFact(left) || needsAction || areParallelTasks(left, right);
}

function namesActivity({ content }: Clause): boolean {
  return content.length === 1 && ACTIVITY_NOUNS.has(getWord(content, 0));
}

/** `followsSplit` is true when `left` is not the first thought, so the text is a list of them. */
function isBoundaryBeforeFragment(
  left: Clause,
  right: Clause,
  separatorKind: SeparatorKind,
  followsSplit: boolean,
): boolean {
  const [first] = right.content;
  if (!first || (first.wordClass === 'function' && !DETERMINERS.has(first.word))) return false;
  if (right.hasDate) {
    return left.hasDate || (isInstruction(left) && separatorKind !== 'pause' && isEventNoun(first));
  }
  // "Call the vet, bin bags": goods cannot be a further object of these verbs.
  const leftVerb = getWord(left.content, 0);
  const takesNoGoods =
    isInstruction(left) && (CONTACT_VERBS.has(leftVerb) || ADMIN_VERBS.has(leftVerb));
  const headNoun = getToken(right.content, right.content.length - 1);
  const isShopping = right.content.length <= 3 && (headNoun.isGoods || isChoreNoun(headNoun));
  if (separatorKind === 'sentence') {
    return isShopping && isInstruction(left) && !LIST_VERBS.has(leftVerb);
  }
  if (namesActivity(left) && namesActivity(right)) return separatorKind !== 'and';
  if (separatorKind !== 'comma')
    return separatorKind === 'sequence' && isInstruction(left) && namesActivity(right);
  const hasOpenList = left.content.some(({ word }) => ['about', 'for', 're'].includes(word));
  const takesNoList = isInstruction(left) && !LIST_VERBS.has(leftVerb);
  const isListEntry =
    followsSplit &&
    (takesNoList || (left.hasDate && left.kind === 'fragment') || namesActivity(left));
  if (isListEntry) return isShopping || namesActivity(right);
  return (
    !hasOpenList &&
    (namesActivity(right) ? takesNoList && leftVerb !== 'cancel' : isShopping && takesNoGoods)
  );
}

/** Lines are separate thoughts, except in prose and in lists of things. */
function isLineBoundary(left: Clause, right: Clause): boolean {
  if (isInstruction(right) || right.kind === 'note' || right.hasDate || statesFact(right)) {
    return true;
  }
  if (!isInstruction(left)) return left.hasDate;
  return !(LIST_VERBS.has(getWord(left.content, 0)) && right.kind === 'fragment');
}

/** `thoughtStart` is the index at which the thought before `separator` starts. */
export function isBoundary(tokens: Token[], thoughtStart: number, separator: Separator): boolean {
  const { kind, start, end } = separator;
  if (kind === 'dependent' || end >= tokens.length) return false;
  const isStrongSeparator = kind === 'marker' || kind === 'line';
  const isInProse =
    start - thoughtStart > MAX_THOUGHT_LENGTH && !isStrongSeparator && kind !== 'sentence';
  if (isInProse && !startsRequest(tokens, end)) return false;
  if (kind === 'none' || kind === 'pause') {
    if (startsAgendaEntry(tokens, thoughtStart, end)) return true;
    if (startsDatedEvent(tokens, start, end)) return true;
    if (!canEndThought(getToken(tokens, start - 1))) return false;
  }
  if (kind === 'none' && !isUnmarkedStart(tokens, end)) return false;

  // A single word between commas is an entry in a list.
  if (
    kind === 'comma' &&
    getWord(tokens, end + 1) === ',' &&
    !isErrandNoun(getToken(tokens, end))
  ) {
    return false;
  }

  const right = readNextClause(tokens, end);
  if (!right.content.some(isContentToken)) return false;
  const canStandAlone =
    right.kind !== 'fragment' || right.hasDate || right.content.some(isErrandNoun);
  if (!isStrongSeparator && !canStandAlone) return false;
  const left = readClause(tokens, thoughtStart, start);
  if (!left.content.some(isContentToken)) return false;

  // "Call the bank to check the balance and to order a card".
  if (getWord(tokens, end - 1) === 'to' && left.content.some(({ word }) => word === 'to')) {
    return false;
  }
  if (kind === 'marker') return !(isInstruction(right) && refersBack(right));
  // A task holds one date, so "wrap it tonight and post it tomorrow" needs two.
  const hasTwoDates = isInstruction(left) && isInstruction(right) && left.hasDate && right.hasDate;
  if (refersBack(right) && !(hasTwoDates && isConjunction(kind))) return false;
  if (kind === 'line') return isLineBoundary(left, right);
  if (lacksObject(left) && !left.hasDate) return false;
  if (kind === 'none') return isUnmarkedBoundary(left, right);
  if (isInstruction(right)) return isBoundaryBeforeInstruction(left, right, kind);
  if (right.kind === 'note') {
    return isInstruction(left) ? kind !== 'comma' : isConjunction(kind) && left.kind !== 'note';
  }
  if (right.kind === 'statement') return isBoundaryBeforeStatement(left, right, kind);
  return isBoundaryBeforeFragment(left, right, kind, thoughtStart > 0);
}
