// Decides whether a joint separates two thoughts. A wrong split is worse than a missed one.
import {
  COPULAS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../language/functionWords';
import { canEndNounPhrase, isChoreNoun, isEventNoun } from '../language/grammar';
import { matchTaskLeadIn } from '../language/leadIns';
import { CONTACT_VERBS, FACT_NOUNS, LIST_VERBS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { type Clause, isInstruction, readClause, readNextClause } from './clauses';
import { describesProblem, lacksObject, refersBack, statesFact, statesPurpose } from './cohesion';
import type { Joint, JointKind } from './joints';

/** Verbs followed by an object and a bare verb: "help Sam move the sofa". */
const CAUSATIVE_VERBS = createWordSet('help let make have watch see hear');
const REPORTING_WORDS = createWordSet('said says say tell told think thinks reckons sure know');
const RELATIVES = createWordSet('mum mom dad gran grandma grandad grandpa nan nana');
/** Task verbs that are hardly ever the second half of a compound noun. */
const UNAMBIGUOUS_VERBS = createWordSet(
  'buy get send take bring cancel renew pay fix find put make give tell ask write collect grab',
);
const ADMIN_VERBS = createWordSet('pay book cancel renew submit schedule');

/** True when `token` can be the last of a thought. */
function canEndThought(token: Token): boolean {
  if (token.mention || token.kind !== 'word') return true;
  if (token.isPossessive) return false;
  if (token.wordClass !== 'function') return true;
  return (
    PARTICLES.has(token.word) ||
    OBJECT_PRONOUNS.has(token.word) ||
    ['again', 'later', 'now', 'too', 'there', 'soon', 'that', 'this', 'though'].includes(token.word)
  );
}

/** True when, with no connective before it, the token at `index` still looks like a new start. */
function isUnmarkedStart(tokens: Token[], index: number): boolean {
  const token = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (token.word === 'the' || token.word === 'my') {
    const opensFact = [2, 3].some(
      (offset) =>
        FACT_NOUNS.has(getWord(tokens, index + offset)) &&
        COPULAS.has(getWord(tokens, index + offset + 1)),
    );
    return opensFact && (previous.mention !== null || canEndNounPhrase(previous));
  }
  if (matchTaskLeadIn(tokens, index) > 0) {
    // In "the kids need to eat" the obligation has a subject of its own.
    const hasOwnSubject = ['i', 'ive', 'we', 'remind', 'dont', 'remember', 'gotta'].includes(
      token.word,
    );
    return (
      hasOwnSubject ||
      (token.word === 'need' && previous.inflection !== 's') ||
      previous.mention !== null
    );
  }
  if (!TASK_VERBS.has(token.word) || next.mention || next.kind === 'punctuation') return false;
  if (previous.wordClass === 'adjective' && !previous.canBeNoun) return false;
  if (DETERMINERS.has(next.word) && next.word !== 'that') return true;
  if (UNAMBIGUOUS_VERBS.has(token.word) || !token.canBeNoun || previous.mention) return true;
  if (
    [
      'pick up',
      'drop off',
      'sort out',
      'top up',
      'reply to',
      'fill in',
      'fill out',
      'look up',
    ].includes(`${token.word} ${next.word}`)
  ) {
    return !getToken(tokens, index + 2).mention;
  }
  const isName = next.kind === 'word' && (next.wordClass === 'unknown' || RELATIVES.has(next.word));
  const followsCompleteObject = previous.inflection === 's' || RELATIVES.has(previous.word);
  return (
    (CONTACT_VERBS.has(token.word) && (isName || isEventNoun(next))) ||
    (followsCompleteObject && isContentToken(next))
  );
}

function isUnmarkedBoundary(left: Clause, right: Clause): boolean {
  const expectsClause = left.content.some(
    ({ word, mention }) =>
      !mention && ((SUBORDINATORS.has(word) && word !== 'that') || REPORTING_WORDS.has(word)),
  );
  if (expectsClause || left.kind === 'note') return false;
  if (statesFact(right)) return true;
  if (!isInstruction(right) || lacksObject(right)) return false;
  if (isInstruction(left)) {
    const leftVerb = getWord(left.content, 0);
    const isMessage =
      ['text', 'message', 'email', 'remind'].includes(leftVerb) && left.content.length === 2;
    if (right.kind === 'request') return !isMessage;
    return (
      !CAUSATIVE_VERBS.has(leftVerb) ||
      (leftVerb === 'make' && getWord(left.content, 1).startsWith('a'))
    );
  }
  if (left.kind === 'fragment') return left.hasDate && right.hasDate;
  return statesFact(left) || (right.kind === 'request' && !describesProblem(left) && !left.hasDate);
}

function isBoundaryBeforeInstruction(left: Clause, right: Clause, jointKind: JointKind): boolean {
  if (left.hasDate && right.hasDate && left.kind !== 'statement') return true;
  if (lacksObject(right) || statesPurpose(left, right)) return false;
  if (isInstruction(left) || statesFact(left)) return true;
  // "Dentist at 3, bring the forms" and "the tap leaks, call the plumber" are one thought.
  if (left.kind === 'fragment') {
    const isPreparation = ['bring', 'take', 'wear', 'ask'].includes(getWord(right.content, 0));
    const isErrand = left.content.some(
      (token) => token.isGoods || isChoreNoun(token) || isEventNoun(token),
    );
    return left.hasDate ? !isPreparation : isErrand && !describesProblem(left);
  }
  // After a statement, a bare verb can share its subject: "we sit and watch the boats".
  const hasPronounSubject = left.content.some(
    ({ word }) => SUBJECT_PRONOUNS.has(word) || word === 'to' || word === 'that',
  );
  if (jointKind === 'and') return right.kind === 'request' || !hasPronounSubject;
  if (left.kind === 'note') return right.kind === 'request';
  return jointKind !== 'comma' && !describesProblem(left) && !left.hasDate;
}

function isBoundaryBeforeStatement(left: Clause, right: Clause, jointKind: JointKind): boolean {
  if (statesFact(right)) return left.kind !== 'note';
  if (left.hasDate && right.hasDate) return jointKind !== 'comma' || !isInstruction(left);
  if (jointKind === 'comma') return false;
  const needsAction = right.content.some(({ lemma }) => lemma === 'need');
  if (isInstruction(left)) {
    const hasOpenClause = left.content.some(
      ({ word, mention }) =>
        !mention && (SUBORDINATORS.has(word) || REPORTING_WORDS.has(word) || COPULAS.has(word)),
    );
    return (
      !hasOpenClause &&
      (jointKind === 'and' || needsAction || (jointKind === 'pause' && !describesProblem(right)))
    );
  }
  return jointKind === 'and' && (statesFact(left) || (needsAction && left.kind !== 'note'));
}

function isBoundaryBeforeFragment(left: Clause, right: Clause, jointKind: JointKind): boolean {
  const [first] = right.content;
  if (!first || (first.wordClass === 'function' && !DETERMINERS.has(first.word))) return false;
  if (right.hasDate) {
    return left.hasDate || (isInstruction(left) && jointKind !== 'pause' && isEventNoun(first));
  }
  // "Call the vet, bin bags": goods cannot be a further object of these verbs.
  const leftVerb = getWord(left.content, 0);
  const takesNoGoods =
    isInstruction(left) && (CONTACT_VERBS.has(leftVerb) || ADMIN_VERBS.has(leftVerb));
  const isShopping =
    right.content.length <= 3 && getToken(right.content, right.content.length - 1).isGoods;
  if (jointKind === 'sentence')
    return isShopping && isInstruction(left) && !LIST_VERBS.has(leftVerb);
  const hasOpenList = left.content.some(({ word }) => ['about', 'for', 're'].includes(word));
  return jointKind === 'comma' && isShopping && takesNoGoods && !hasOpenList;
}

/** Lines are separate thoughts, except in prose and in lists of things. */
function isLineBoundary(left: Clause, right: Clause): boolean {
  if (isInstruction(right) || right.kind === 'note' || right.hasDate || statesFact(right))
    return true;
  if (!isInstruction(left)) return left.hasDate;
  return !(LIST_VERBS.has(getWord(left.content, 0)) && right.kind === 'fragment');
}

/** `thoughtStart` is the index at which the thought before `joint` starts. */
export function isBoundary(tokens: Token[], thoughtStart: number, joint: Joint): boolean {
  const { kind, start, end } = joint;
  if (kind === 'dependent' || end >= tokens.length) return false;
  const isWeakJoint = kind === 'none' || kind === 'pause';
  if (isWeakJoint && !canEndThought(getToken(tokens, start - 1))) return false;
  if (kind === 'none' && !isUnmarkedStart(tokens, end)) return false;

  const right = readNextClause(tokens, end);
  if (!right.content.some(isContentToken)) return false;
  const left = readClause(tokens, thoughtStart, start);
  if (!left.content.some(isContentToken)) return false;

  if (kind === 'marker') return !(isInstruction(right) && refersBack(right));
  if (refersBack(right)) return false;
  if (kind === 'line') return isLineBoundary(left, right);
  if (lacksObject(left) && !left.hasDate) return false;
  if (kind === 'none') return isUnmarkedBoundary(left, right);
  if (isInstruction(right)) return isBoundaryBeforeInstruction(left, right, kind);
  if (right.kind === 'note')
    return isInstruction(left) ? kind !== 'comma' : kind === 'and' && left.kind !== 'note';
  if (right.kind === 'statement') return isBoundaryBeforeStatement(left, right, kind);
  return isBoundaryBeforeFragment(left, right, kind);
}
