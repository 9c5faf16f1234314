import type { Token } from '../tokens';
import { FOREIGN_WORDS } from './functionWords';
import { TASK_VERBS } from './vocabulary';

/** English captures hold many names and brands, so most of the words may be unknown. */
const MIN_KNOWN_WORD_FRACTION = 0.4;

/** Shorter words occur in too many languages to count as evidence. */
const MIN_WORD_LENGTH = 3;
const SHORT_ENGLISH_WORDS = ['i', 'is', 'to', 'my', 'of', 'at', 'it', 'up'];

const DISTINCTIVE_WORDS = ['the', 'and', 'with', 'from'];

export function isReadableEnglish(tokens: Token[]): boolean {
  const words = tokens.filter((token) => token.kind === 'word');
  const foreignCount = words.filter((token) => FOREIGN_WORDS.has(token.word)).length;
  const evidence = words.filter(
    ({ word, wordClass }) =>
      word.length >= MIN_WORD_LENGTH || SHORT_ENGLISH_WORDS.includes(word) || wordClass === 'noun',
  );
  const knownCount = evidence.filter(
    (token) => token.wordClass !== 'unknown' || token.mention || token.isPossessive,
  ).length;
  const hasEnglishGrammar = words.some((token) => DISTINCTIVE_WORDS.includes(token.word));
  const score = knownCount + Number(hasEnglishGrammar) - foreignCount;
  if (score >= Math.max(1, evidence.length * MIN_KNOWN_WORD_FRACTION)) return true;
  if (foreignCount > 0) return false;
  if (words.length === 0 && tokens.some((token) => token.mention)) return true;

  // "email Siobhan Ng", "Priya 3pm", "Raj 07700 900123" and a bare link need no further English.
  const isNameOnly = words.length <= 2 && words.every(({ word }) => /^[a-z]+$/.test(word));
  const hasValue = tokens.some(({ kind, word }) => kind === 'link' || /\d{4}|\d[ap]m/.test(word));
  return TASK_VERBS.has(words[0]?.word ?? '') || (isNameOnly && hasValue);
}
