import { getToken, getWord, type Token } from '../tokens';
import {
  AUXILIARIES,
  COPULAS,
  DEGREE_ADVERBS,
  DETERMINERS,
  IRREGULAR_PAST_FORMS,
  OBJECT_PRONOUNS,
  PARTICLES,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from './functionWords';
import {
  CHORE_NOUNS,
  CLAUSE_TAKING_VERBS,
  EVENT_NOUNS,
  FACT_NOUNS,
  STATIVE_VERBS,
  TASK_VERBS,
  THIRD_PERSON_VERBS,
} from './vocabulary';
import { createWordSet } from './wordSet';

const MAX_SUBJECT_LENGTH = 9;
const MAX_NOUN_PHRASE_LENGTH = 6;
const PREDICATE_OPENERS = createWordSet('a an the in not got been called really so very always');
const CLAUSE_OPENERS = createWordSet('and it about also oh um uh');
const PRONOUN_SUBJECTS = createWordSet(
  'it this that there everyone everything nobody nothing someone something',
);
const SIMPLE_PAST_FORMS = createWordSet(
  'went took came gave felt said told got broke fell ran made',
);

export function isEventNoun(token: Token): boolean {
  return EVENT_NOUNS.has(token.word) || (token.inflection === 's' && EVENT_NOUNS.has(token.lemma));
}

export function isChoreNoun(token: Token): boolean {
  return CHORE_NOUNS.has(token.word) || (token.inflection === 's' && CHORE_NOUNS.has(token.lemma));
}

/** True for something to buy, do or attend. */
export function isErrandNoun(token: Token): boolean {
  return token.isGoods || isChoreNoun(token) || isEventNoun(token);
}

/** True for a noun, a name or a number. */
export function canEndNounPhrase(token: Token): boolean {
  if (token.kind !== 'word') return token.kind === 'number';
  return token.canBeNoun || token.wordClass === 'unknown' || token.inflection === 'ing';
}

function startsObject({ word, mention }: Token): boolean {
  return !mention && (DETERMINERS.has(word) || OBJECT_PRONOUNS.has(word));
}

function isAuxiliary({ word }: Token): boolean {
  return COPULAS.has(word) || AUXILIARIES.has(word);
}

function isThirdPersonVerb({ inflection, lemma, canBeVerb, canBeNoun, word }: Token): boolean {
  if (word === 'likes') return true;
  if (inflection !== 's') return false;
  return THIRD_PERSON_VERBS.has(lemma) || STATIVE_VERBS.has(lemma) || (canBeVerb && !canBeNoun);
}

/** True for "Sam's allergic" and "Dad's in Leeds", where 's is not a possessive. */
function hasContractedIs(tokens: Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  if (!getToken(tokens, index).isPossessive || next.mention) return false;
  const isPredicate =
    next.wordClass === 'adjective' ||
    next.inflection === 'past' ||
    next.inflection === 'ing' ||
    (next.word.endsWith('ing') && DETERMINERS.has(getWord(tokens, index + 2)));
  return (
    PREDICATE_OPENERS.has(next.word) || (isPredicate && !getToken(tokens, index + 2).canBeNoun)
  );
}

/** True when the token at `index` is a verb with tense whose subject starts at `start`. */
function isFiniteVerb(tokens: Token[], start: number, index: number): boolean {
  const token = getToken(tokens, index);
  if (SUBJECT_CONTRACTIONS.has(token.word) || hasContractedIs(tokens, index)) return true;

  let subjectEnd = index - 1;
  while (subjectEnd >= start && DEGREE_ADVERBS.has(getWord(tokens, subjectEnd))) subjectEnd -= 1;
  const next = getToken(tokens, index + 1);
  // "chopped tomatoes" is a noun phrase, but "bought tomatoes" is a clause.
  const isPastVerb =
    token.inflection === 'past' && (IRREGULAR_PAST_FORMS.has(token.word) || !next.isGoods);
  if (subjectEnd < start) return isAuxiliary(token) || isPastVerb;

  const subject = getToken(tokens, subjectEnd);
  if (SUBJECT_PRONOUNS.has(subject.word)) return token.kind === 'word' && token.word !== 'and';
  if (COPULAS.has(token.word)) return true;
  if (!canEndNounPhrase(subject) && !PRONOUN_SUBJECTS.has(subject.word)) return false;
  // "watering can" has no verb.
  if (isAuxiliary(token)) return next.kind !== 'punctuation' && next.word !== 'of';
  if (isPastVerb || isThirdPersonVerb(token)) return true;
  const hasComplement = startsObject(next) || next.inflection === 'comparative';
  if (token.inflection === 's' && token.canBeVerb && hasComplement) return true;
  if (next.kind === 'punctuation' || next.mention || token.wordClass !== 'verb') return false;
  const isPluralSubject = subject.inflection === 's' || subject.word === 'people';
  return token.inflection === (isPluralSubject ? 'base' : 's');
}

/** The index of the main verb of a statement that starts at `start`, or -1. */
export function findFiniteVerb(tokens: Token[], start: number): number {
  const end = Math.min(tokens.length, start + MAX_SUBJECT_LENGTH + 1);
  for (let index = start; index < end; index += 1) {
    const token = getToken(tokens, index);
    if (token.mention) continue;
    if (token.kind === 'punctuation') break;
    if (index > start && SUBORDINATORS.has(token.word) && token.word !== 'that') break;
    if (isFiniteVerb(tokens, start, index)) return index;
  }
  return -1;
}

/** True when the token at `index` cannot continue the subject of a statement. */
function endsSubject(tokens: Token[], index: number): boolean {
  const { word, kind, mention } = getToken(tokens, index);
  if (kind === 'punctuation' || mention) return true;
  if (DETERMINERS.has(word)) return getToken(tokens, index - 1).wordClass !== 'function';
  return SUBORDINATORS.has(word) || SUBJECT_PRONOUNS.has(word) || CLAUSE_OPENERS.has(word);
}

/** True when the words from `index` are the subject of a later verb: "call with Ana went well". */
function isSubject(tokens: Token[], index: number): boolean {
  const isUsuallyNoun = getToken(tokens, index).wordClass !== 'verb';
  for (let position = index + 1; position <= index + MAX_NOUN_PHRASE_LENGTH; position += 1) {
    const token = getToken(tokens, position);
    const next = getToken(tokens, position + 1);
    if (endsSubject(tokens, position) || next.kind === 'punctuation') return false;
    // "Call Will back" names a person.
    if ((isAuxiliary(token) && token.word !== 'will') || SIMPLE_PAST_FORMS.has(token.word)) {
      return true;
    }
    if (isUsuallyNoun && isThirdPersonVerb(token)) return true;
    if (isUsuallyNoun && token.inflection === 'past' && startsObject(next)) return true;
  }
  return false;
}

/** True when the verb-like word at `index` opens a noun phrase: "ring size is N". */
function isUsedAsNoun(tokens: Token[], index: number): boolean {
  const verb = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  if (COPULAS.has(next.word) || next.word === 'of' || next.word === '=') return true;
  if (next.word === 'date' && ['start', 'return', 'finish'].includes(verb.word)) return true;
  if (!verb.canBeNoun || startsObject(next)) return false;

  const labelsValue =
    FACT_NOUNS.has(next.word) && !(verb.wordClass === 'verb' && TASK_VERBS.has(verb.word));
  const afterNext = getToken(tokens, index + 2);
  const isCode = afterNext.kind === 'number' && !afterNext.mention && afterNext.word.length > 3;
  if (labelsValue && (isCode || afterNext.word === ':')) return true;
  const takesClause = CLAUSE_TAKING_VERBS.has(verb.word) && !['in', 'from'].includes(next.word);
  return (labelsValue || !takesClause) && isSubject(tokens, index);
}

/** True when an instruction such as "call the vet" starts at `index`. */
export function isImperative(tokens: Token[], index: number): boolean {
  const verb = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  if (verb.kind !== 'word' || verb.mention || verb.isPossessive) return false;
  if (TASK_VERBS.has(verb.word)) {
    const isQuestion = verb.word === 'do' && SUBJECT_PRONOUNS.has(next.word);
    return !isQuestion && !isUsedAsNoun(tokens, index);
  }
  if (verb.word === 'back') return next.word === 'up';
  if (verb.word === 'think') return next.word === 'about' || next.word === 'of';
  if (verb.word === 'double' || verb.word === 'deep') return TASK_VERBS.has(next.word);
  if (verb.inflection !== 'base' || STATIVE_VERBS.has(verb.word)) return false;

  // "Vet on Monday".
  if (next.mention && isEventNoun(verb)) return false;

  const hasObject = startsObject(next);
  // Any noun can serve as a verb: "flea the cat".
  const isShortClause = getToken(tokens, index + 3).kind === 'punctuation';
  if (verb.canBeNoun && next.word === 'the' && isShortClause && !FACT_NOUNS.has(verb.word)) {
    return hasObject;
  }
  if (verb.wordClass === 'unknown') {
    const isPrefixedVerb = /^(?:re|de|un|pre)-?[a-z]{3}/.test(verb.word);
    return hasObject && isPrefixedVerb && findFiniteVerb(tokens, index) < 0;
  }
  if (!verb.canBeVerb || isUsedAsNoun(tokens, index)) return false;
  if (verb.wordClass === 'verb' && (hasObject || !verb.canBeNoun)) return true;
  // "Shed key under the gnome" says where something is.
  if (next.isGoods && ['under', 'behind', 'inside'].includes(getWord(tokens, index + 2))) {
    return false;
  }
  const hasParticle = PARTICLES.has(next.word) && !['in', 'on'].includes(next.word);
  const isLikelyVerb =
    verb.wordClass === 'verb' ||
    (hasObject && next.word !== 'that') ||
    hasParticle ||
    (verb.word === 'work' && next.word === 'on');
  return isLikelyVerb && (CLAUSE_TAKING_VERBS.has(verb.word) || findFiniteVerb(tokens, index) < 0);
}
