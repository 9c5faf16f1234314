// Boundaries in unpunctuated speech, where nothing stands between two thoughts.
import { type DateMention, hasDayParts } from '../dates/dateParts';
import { COPULAS, DETERMINERS, OBJECT_PRONOUNS, PARTICLES } from '../language/functionWords';
import { canEndNounPhrase, isEventNoun } from '../language/grammar';
import { matchTaskLeadIn } from '../language/leadIns';
import { createPhraseSet, matchPhrase } from '../language/phrases';
import { CONTACT_VERBS, FACT_NOUNS, TASK_VERBS } from '../language/vocabulary';
import { createWordSet } from '../language/wordSet';
import { getToken, getWord, isContentToken, type Token } from '../tokens';
import { type Clause, isInstruction } from './clauses';
import {
  continuesList,
  describesProblem,
  expectsClause,
  lacksObject,
  statesFact,
} from './cohesion';
import { isUsualObject } from './collocations';

const CLOSING_ADVERBS = createWordSet('again later now too there soon this though');
const RELATIVES = createWordSet('mum mom dad gran grandma grandad grandpa nan nana');

/** Lead-ins that cannot take the words before them as their subject, unlike "the kids need to". */
const SELF_CONTAINED_LEAD_INS = createWordSet('i ive we remind dont remember gotta');

/** Task verbs that are hardly ever the second half of a compound noun. */
const UNAMBIGUOUS_VERBS = createPhraseSet(`
  buy, get, send, take, bring, cancel, renew, pay, fix, find, put, make, give, tell, ask, write,
  collect, grab, pick up, drop off, sort out, top up, reply to, fill in, fill out, look up,
  look for, look into`);

/** Verbs that open a task in a list without articles, but not in "the wedding invite list". */
const TERSE_LIST_VERBS = createWordSet(`
  mow feed finish tidy empty sort sell fold hang freeze answer sweep chase invite polish dust bleach
  mop iron cook hoover vacuum book`);
const SHOPPING_VERBS = createWordSet('buy get order grab need find');

/** Verbs followed by an object and a bare verb: "help Sam move the sofa". */
const CAUSATIVE_VERBS = createWordSet('help let have watch see hear');
const MESSAGE_VERBS = createWordSet('text message remind');

/** True when `token` can be the last of a thought. */
export function canEndThought({ word, kind, wordClass, mention, isPossessive }: Token): boolean {
  if (mention || kind !== 'word') return true;
  if (wordClass !== 'function') return !isPossessive;
  return PARTICLES.has(word) || OBJECT_PRONOUNS.has(word) || CLOSING_ADVERBS.has(word);
}

function isDueDay(mention: DateMention | null): boolean {
  return mention?.role === 'due' && hasDayParts(mention.parts);
}

function namesDay({ mention, wordClass }: Token): boolean {
  return wordClass !== 'function' && isDueDay(mention);
}

/** True at "Tuesday" in "Monday dentist Tuesday car", where each thought opens with its day. */
export function startsAgendaEntry(tokens: Token[], thoughtStart: number, index: number): boolean {
  const token = getToken(tokens, index);
  if (!namesDay(token) || !namesDay(getToken(tokens, thoughtStart))) return false;
  if (!isContentToken(getToken(tokens, index - 1))) return false;
  let dateEnd = index;
  while (getToken(tokens, dateEnd).mention === token.mention) dateEnd += 1;
  return isContentToken(getToken(tokens, dateEnd));
}

/** True at the separator, from `start` to `end`, before "dentist" in "haircut Monday dentist Friday". */
export function startsDatedEvent(tokens: Token[], start: number, end: number): boolean {
  const { mention } = getToken(tokens, start - 1);
  if (!isDueDay(mention) || !isEventNoun(getToken(tokens, end))) return false;
  let dateStart = start - 1;
  while (getToken(tokens, dateStart - 1).mention === mention) dateStart -= 1;
  const nextMention = getToken(tokens, end + 1).mention;
  return (
    isContentToken(getToken(tokens, dateStart - 1)) &&
    nextMention !== mention &&
    isDueDay(nextMention)
  );
}

/** True for "the gate code is" at `index`. */
function startsFact(tokens: Token[], index: number): boolean {
  return [index + 2, index + 3].some(
    (position) =>
      FACT_NOUNS.has(getWord(tokens, position)) && COPULAS.has(getWord(tokens, position + 1)),
  );
}

/** True at "mow" in "wash car mow lawn", and at the second "book" in "book van book storage". */
function continuesTerseList(tokens: Token[], index: number): boolean {
  const { word } = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  const previousVerb = getWord(tokens, index - 2);
  const isVerbAndNoun =
    TASK_VERBS.has(previousVerb) &&
    isContentToken(getToken(tokens, index - 1)) &&
    !DETERMINERS.has(getWord(tokens, index - 3));
  if (!isVerbAndNoun) return false;
  if (!isContentToken(next) || FACT_NOUNS.has(next.word)) return false;
  return word === previousVerb || (TERSE_LIST_VERBS.has(word) && !SHOPPING_VERBS.has(previousVerb));
}

/** Tells the verb in "call the school order the litter" from the noun in "cancel the milk order". */
function startsInstruction(tokens: Token[], index: number): boolean {
  const verb = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (verb.word === 'back') return next.word === 'up' && getWord(tokens, index + 2) === 'my';
  if (!TASK_VERBS.has(verb.word) || next.mention || next.kind === 'punctuation') return false;
  if (previous.wordClass === 'adjective' && !previous.canBeNoun) return false;
  if (DETERMINERS.has(next.word) && next.word !== 'that') return true;
  if (!verb.canBeNoun || previous.mention || matchPhrase(UNAMBIGUOUS_VERBS, tokens, index)) {
    return true;
  }

  if (isUsualObject(verb, next) || continuesTerseList(tokens, index)) return true;
  const isName = next.kind === 'word' && (next.wordClass === 'unknown' || RELATIVES.has(next.word));
  if (CONTACT_VERBS.has(verb.word) && (isName || isEventNoun(next))) return true;
  if (verb.word === 'book' && isEventNoun(next)) return true;
  if (verb.word === 'order' && (next.isGoods || next.inflection === 's')) return true;
  // A plural or a person ends a noun phrase, so it cannot be the first half of a compound.
  return (previous.inflection === 's' || RELATIVES.has(previous.word)) && isContentToken(next);
}

export function startsRequest(tokens: Token[], index: number): boolean {
  const word = getWord(tokens, index);
  return (
    (SELF_CONTAINED_LEAD_INS.has(word) || word === 'need') && matchTaskLeadIn(tokens, index) > 0
  );
}

/** A cheap first check of whether a new thought can start at `index`. */
export function isUnmarkedStart(tokens: Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const previous = getToken(tokens, index - 1);
  if (word === 'the' || word === 'my') {
    return startsFact(tokens, index) && (previous.mention !== null || canEndNounPhrase(previous));
  }
  if (matchTaskLeadIn(tokens, index) === 0) return startsInstruction(tokens, index);
  if (SELF_CONTAINED_LEAD_INS.has(word) || previous.mention) return true;
  // A plural is the subject of "need to", unless it is the object of the verb before it.
  return (
    word === 'need' && (previous.inflection !== 's' || TASK_VERBS.has(getWord(tokens, index - 2)))
  );
}

export function isUnmarkedBoundary(left: Clause, right: Clause): boolean {
  if (expectsClause(left) || left.kind === 'note') return false;
  const leftVerb = getWord(left.content, 0);
  // In "text Ben I need the ladder" the rest is the message.
  const isMessage = MESSAGE_VERBS.has(leftVerb) && left.content.length === 2;
  if (statesFact(right)) return !isMessage;
  if (!isInstruction(right) || lacksObject(right) || continuesList(left, right)) return false;
  if (isInstruction(left)) {
    return right.kind === 'request' ? !isMessage : !CAUSATIVE_VERBS.has(leftVerb);
  }
  if (left.kind === 'fragment') return left.hasDate && right.hasDate;
  return statesFact(left) || (right.kind === 'request' && !describesProblem(left) && !left.hasDate);
}
