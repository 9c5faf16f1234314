import { listMentions } from '../dates/mentions';
import { selectDueDate } from '../dates/mentionSelection';
import { findFiniteVerb, isImperative } from '../language/grammar';
import { createPhraseSet, matchPhrase } from '../language/phrases';
import { readOpening } from '../opening';
import { getWord, type Token } from '../tokens';
import {
  type Classification,
  hasLaterInstruction,
  statesIntention,
  statesObligation,
} from './cues';
import { classifyFragment } from './fragments';
import { classifyStatement } from './statements';

/** The type shows early in a thought, so the rest of a long one is not read. */
const MAX_TOKEN_COUNT = 48;

const SUBJECTLESS_OBLIGATIONS = createPhraseSet('out of, no more, owe, havent');
const WISHES = createPhraseSet('i want to, want to, i wanna, wanna, id like to, i would like to');

/** The first rule that applies decides, from the most reliable to the least. */
export function classifyThought(allTokens: Token[]): Classification {
  const { kind, contentStart } = readOpening(allTokens, 0);
  const isQuotation = ['"', '“'].includes(getWord(allTokens, 0));
  if (isQuotation || kind === 'note') return 'memory';
  if (kind !== 'other') return 'clearTask';

  const tokens = allTokens.slice(contentStart, contentStart + MAX_TOKEN_COUNT);
  if (statesObligation(tokens) || hasLaterInstruction(tokens)) return 'clearTask';
  if (matchPhrase(SUBJECTLESS_OBLIGATIONS, tokens, 0) > 0) return 'likelyTask';

  const mentions = listMentions(allTokens.slice(0, contentStart + MAX_TOKEN_COUNT));
  const date = selectDueDate(mentions)?.parts;
  const wishLength = matchPhrase(WISHES, tokens, 0);
  if (statesIntention(tokens) || (wishLength > 0 && isImperative(tokens, wishLength))) {
    return date ? 'clearTask' : 'likelyTask';
  }

  const verbIndex = findFiniteVerb(tokens, 0);
  if (verbIndex >= 0) return classifyStatement(tokens, verbIndex, date);
  if (!date && mentions.some((mention) => mention.role === 'past')) return 'memory';
  return classifyFragment(tokens, date);
}
