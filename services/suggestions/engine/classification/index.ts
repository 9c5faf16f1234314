import { findFollowUp } from '../dates/followUps';
import { listMentions } from '../dates/mentions';
import { selectDueDate } from '../dates/mentionSelection';
import { findFiniteVerb, isImperative } from '../language/grammar';
import { createPhraseSet, matchPhrase } from '../language/phrases';
import { createWordSet } from '../language/wordSet';
import { readOpening } from '../opening';
import { getWord, type Token } from '../tokens';
import {
  type Classification,
  hasLaterInstruction,
  statesCancellation,
  statesIntention,
  statesObligation,
} from './cues';
import { classifyFragment } from './fragments';
import { isPastReport } from './pastReports';
import { classifyStatement } from './statements';

/** The type shows early in a thought, so the rest of a long one is not read. */
const MAX_TOKEN_COUNT = 48;

const SUBJECTLESS_OBLIGATIONS = createPhraseSet('out of, no more, owe, havent');
const WISHES = createPhraseSet(`
  i want to, i also want to, i really want to, want to, i wanna, wanna, id like to, i would like to,
  id love to, would love to, was going to, i was going to`);

const RELATIVE_PRONOUNS = createWordSet('that where which who');

/** True for "an alarm that needs a sum solved", whose other words only describe the idea. */
function isProductIdea(tokens: Token[]): boolean {
  const hasRelativeClause = tokens.slice(2, 6).some(({ word }) => RELATIVE_PRONOUNS.has(word));
  return (
    ['a', 'an'].includes(getWord(tokens, 0)) &&
    hasRelativeClause &&
    getWord(tokens, 1) !== 'reminder'
  );
}

/** The first rule that applies decides, from the most reliable to the least. */
export function classifyThought(allTokens: Token[]): Classification {
  const opening = readOpening(allTokens, 0);
  const { kind, contentStart } = opening;
  const isQuotation = ['"', '“'].includes(getWord(allTokens, 0));
  if (isQuotation || kind === 'note') return 'memory';

  const tokensWithOpening = allTokens.slice(0, contentStart + MAX_TOKEN_COUNT);
  const tokens = tokensWithOpening.slice(contentStart);
  if (kind !== 'request' && isPastReport(tokensWithOpening, opening)) return 'memory';
  if (kind !== 'other') return 'clearTask';
  if (isProductIdea(tokens)) return 'memory';
  if (hasLaterInstruction(tokens)) return 'clearTask';
  if (statesCancellation(tokens)) return statesObligation(tokens) ? 'likelyTask' : 'memory';
  if (statesObligation(tokens)) return 'clearTask';
  if (matchPhrase(SUBJECTLESS_OBLIGATIONS, tokens, 0) > 0) return 'likelyTask';

  const mentions = listMentions(tokensWithOpening);
  const date = selectDueDate(mentions)?.parts;
  const wishLength = matchPhrase(WISHES, tokens, 0);
  if (statesIntention(tokens) || (wishLength > 0 && isImperative(tokens, wishLength))) {
    return date ? 'clearTask' : 'likelyTask';
  }

  const verbIndex = findFiniteVerb(tokens, 0);
  if (verbIndex >= 0) {
    const classification = classifyStatement(tokens, verbIndex, date);
    const hasFollowUp = classification === 'memory' && date && findFollowUp(tokens) >= 0;
    return hasFollowUp ? 'likelyTask' : classification;
  }
  if (!date && mentions.some((mention) => mention.role === 'past')) return 'memory';
  return classifyFragment(tokens, date);
}
