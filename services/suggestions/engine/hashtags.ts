import { LIMITS } from '@/constants/limits';
import { normalizeTags } from '@/services/tags/tagNames';

import type { Token } from './tokens';

/** "#4417" is a number and "#ff8800" a colour. */
const NON_TAG_PATTERN = /^#(?:[\d-]+|(?=.*\d)[\da-f]{6})$/;

export function isTagToken({ kind, word, start, end }: Token): boolean {
  return (
    kind === 'hashtag' && end - start - 1 <= LIMITS.maxTagLength && !NON_TAG_PATTERN.test(word)
  );
}

export function extractTags(text: string, tokens: Token[]): string[] {
  const names = tokens.filter(isTagToken).map(({ start, end }) => text.slice(start + 1, end));
  // Normalization can lengthen a name.
  return normalizeTags(names.filter((name) => name.normalize('NFC').length <= LIMITS.maxTagLength));
}
