// Decides whether a joint separates two thoughts. A wrong split is worse than a missed one.
import { COPULAS, DETERMINERS, PREPOSITIONS, SUBJECT_PRONOUNS } from '../language/functionWords';
import { isChoreNoun, isErrandNoun, isEventNoun } from '../language/grammar';
import { CONTACT_VERBS, LIST_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { type Clause, isInstruction, readClause, readNextClause } from './clauses';
import {
  continuesList,
  describesProblem,
  expectsClause,
  lacksObject,
  refersBack,
  statesFact,
  statesPurpose,
} from './cohesion';
import type { Joint, JointKind } from './joints';
import {
  canEndThought,
  isUnmarkedBoundary,
  isUnmarkedStart,
  startsAgendaEntry,
} from './unmarkedBoundaries';

const ADMIN_VERBS = createWordSet('book cancel renew submit schedule');

function isBoundaryBeforeInstruction(left: Clause, right: Clause, jointKind: JointKind): boolean {
  if (left.hasDate && right.hasDate && left.kind !== 'statement') return true;
  if (lacksObject(right) || statesPurpose(left, right) || continuesList(left, right)) return false;
  if (isInstruction(left) || statesFact(left)) return true;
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
    const hasOpenClause = expectsClause(left) || left.content.some(({ word }) => COPULAS.has(word));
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
  const headNoun = getToken(right.content, right.content.length - 1);
  const isShopping = right.content.length <= 3 && (headNoun.isGoods || isChoreNoun(headNoun));
  if (jointKind === 'sentence') {
    return isShopping && isInstruction(left) && !LIST_VERBS.has(leftVerb);
  }
  const hasOpenList = left.content.some(({ word }) => ['about', 'for', 're'].includes(word));
  return jointKind === 'comma' && isShopping && takesNoGoods && !hasOpenList;
}

/** Lines are separate thoughts, except in prose and in lists of things. */
function isLineBoundary(left: Clause, right: Clause): boolean {
  if (isInstruction(right) || right.kind === 'note' || right.hasDate || statesFact(right)) {
    return true;
  }
  if (!isInstruction(left)) return left.hasDate;
  return !(LIST_VERBS.has(getWord(left.content, 0)) && right.kind === 'fragment');
}

/** `thoughtStart` is the index at which the thought before `joint` starts. */
export function isBoundary(tokens: Token[], thoughtStart: number, joint: Joint): boolean {
  const { kind, start, end } = joint;
  if (kind === 'dependent' || end >= tokens.length) return false;
  if (kind === 'none' && startsAgendaEntry(tokens, thoughtStart, end)) return true;
  const isWeakJoint = kind === 'none' || kind === 'pause';
  if (isWeakJoint && !canEndThought(getToken(tokens, start - 1))) return false;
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
  const isStrongJoint = kind === 'marker' || kind === 'line';
  const canStandAlone =
    right.kind !== 'fragment' || right.hasDate || right.content.some(isErrandNoun);
  if (!isStrongJoint && !canStandAlone) return false;
  const left = readClause(tokens, thoughtStart, start);
  if (!left.content.some(isContentToken)) return false;

  if (kind === 'marker') return !(isInstruction(right) && refersBack(right));
  if (refersBack(right)) return false;
  if (kind === 'line') return isLineBoundary(left, right);
  if (lacksObject(left) && !left.hasDate) return false;
  if (kind === 'none') return isUnmarkedBoundary(left, right);
  if (isInstruction(right)) return isBoundaryBeforeInstruction(left, right, kind);
  if (right.kind === 'note') {
    return isInstruction(left) ? kind !== 'comma' : kind === 'and' && left.kind !== 'note';
  }
  if (right.kind === 'statement') return isBoundaryBeforeStatement(left, right, kind);
  return isBoundaryBeforeFragment(left, right, kind);
}
