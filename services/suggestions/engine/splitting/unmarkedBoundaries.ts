// Boundaries in unpunctuated speech, where nothing stands between two thoughts.
import { hasDayParts } from '../dates/dateParts';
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

const CLOSING_ADVERBS = createWordSet('again later now too there soon this though');
const RELATIVES = createWordSet('mum mom dad gran grandma grandad grandpa nan nana');

/** Lead-ins that cannot take the words before them as their subject, unlike "the kids need to". */
const SELF_CONTAINED_LEAD_INS = createWordSet('i ive we remind dont remember gotta');

/** Task verbs that are hardly ever the second half of a compound noun. */
const UNAMBIGUOUS_VERBS = createPhraseSet(`
  buy, get, send, take, bring, cancel, renew, pay, fix, find, put, make, give, tell, ask, write,
  collect, grab, pick up, drop off, sort out, top up, reply to, fill in, fill out, look up`);

/** Verbs followed by an object and a bare verb: "help Sam move the sofa". */
const CAUSATIVE_VERBS = createWordSet('help let have watch see hear');
const MESSAGE_VERBS = createWordSet('text message remind');

/** True when `token` can be the last of a thought. */
export function canEndThought({ word, kind, wordClass, mention, isPossessive }: Token): boolean {
  if (mention || kind !== 'word') return true;
  if (wordClass !== 'function') return !isPossessive;
  return PARTICLES.has(word) || OBJECT_PRONOUNS.has(word) || CLOSING_ADVERBS.has(word);
}

function namesDay({ mention, wordClass }: Token): boolean {
  return mention?.role === 'due' && wordClass !== 'function' && hasDayParts(mention.parts);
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

/** True for "the gate code is" at `index`. */
function startsFact(tokens: Token[], index: number): boolean {
  return [index + 2, index + 3].some(
    (position) =>
      FACT_NOUNS.has(getWord(tokens, position)) && COPULAS.has(getWord(tokens, position + 1)),
  );
}

/** Tells the verb in "call the school order the litter" from the noun in "cancel the milk order". */
function startsInstruction(tokens: Token[], index: number): boolean {
  const verb = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (!TASK_VERBS.has(verb.word) || next.mention || next.kind === 'punctuation') return false;
  if (previous.wordClass === 'adjective' && !previous.canBeNoun) return false;
  if (DETERMINERS.has(next.word) && next.word !== 'that') return true;
  if (!verb.canBeNoun || previous.mention || matchPhrase(UNAMBIGUOUS_VERBS, tokens, index)) {
    return true;
  }

  const isName = next.kind === 'word' && (next.wordClass === 'unknown' || RELATIVES.has(next.word));
  if (CONTACT_VERBS.has(verb.word) && (isName || isEventNoun(next))) return true;
  if (verb.word === 'book' && isEventNoun(next)) return true;
  if (verb.word === 'order' && (next.isGoods || next.inflection === 's')) return true;
  // A plural or a person ends a noun phrase, so it cannot be the first half of a compound.
  return (previous.inflection === 's' || RELATIVES.has(previous.word)) && isContentToken(next);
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
  return word === 'need' && previous.inflection !== 's';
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
