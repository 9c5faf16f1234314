import { readOpening } from '../opening';
import { getWord, type Token } from '../tokens';
import { isBoundary } from './boundaries';
import { findSplitIndex, readSeparator } from './separators';

/** More than a five-minute recording holds. Any further text stays in the last thought. */
const MAX_THOUGHT_COUNT = 150;

/** True for a list or recipe under a heading such as "Packing:", but not under "To do:". */
function hasHeading(tokens: Token[]): boolean {
  const lineEnd = tokens.findIndex((token) => token.word === '\n');
  if (getWord(tokens, lineEnd - 1) !== ':') return false;
  const heading = tokens.slice(0, lineEnd);
  return readOpening(heading, 0).contentStart < heading.length;
}

/** Partitions `tokens` into thoughts. Every token is in exactly one of them, in order. */
export function splitIntoThoughts(tokens: Token[]): Token[][] {
  if (hasHeading(tokens)) return [tokens];
  const thoughts: Token[][] = [];
  let thoughtStart = 0;
  for (let index = 1; index < tokens.length && thoughts.length < MAX_THOUGHT_COUNT - 1;) {
    const separator = readSeparator(tokens, index);
    if (isBoundary(tokens, thoughtStart, separator)) {
      const cutIndex = findSplitIndex(tokens, separator);
      thoughts.push(tokens.slice(thoughtStart, cutIndex));
      thoughtStart = cutIndex;
    }
    index = separator.end + 1;
  }
  return [...thoughts, tokens.slice(thoughtStart)];
}
