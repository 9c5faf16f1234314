import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest prefix of at most `maxLength` UTF-16 code units that ends between graphemes. */
export function truncateAtGrapheme(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (length + grapheme.length > maxLength) break;
    length += grapheme.length;
  }
  if (length > 0) return text.slice(0, length);
  // The first grapheme alone exceeds `maxLength`, so only surrogate pairs can be kept intact.
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

const SEPARATORS_BY_PREFERENCE = ['\n\n', '\n', ' '];

function findSplitIndex(text: string, maxLength: number): number {
  for (const separator of SEPARATORS_BY_PREFERENCE) {
    const index = text.lastIndexOf(separator, maxLength);
    if (index >= maxLength / 2) return index;
  }
  return truncateAtGrapheme(text, maxLength).length;
}

/**
 * Splits `text` into parts of at most `maxLength`, between paragraphs, lines, words or graphemes.
 * Only the whitespace at each split is dropped.
 */
export function splitText(text: string, maxLength: number): [string, ...string[]] {
  if (text.length <= maxLength) return [text];
  const splitIndex = findSplitIndex(text, maxLength);
  const firstPart = text.slice(0, splitIndex).trimEnd();
  const remainder = text.slice(splitIndex).trimStart();
  return remainder ? [firstPart, ...splitText(remainder, maxLength)] : [firstPart];
}

/** Shortens `text` to `maxLength`, between words where possible, and appends an ellipsis. */
export function abbreviateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, findSplitIndex(text, maxLength - 1)).trimEnd();
  return start.endsWith('…') ? start : `${start}…`;
}

export function collapseWhitespace(text: string): string {
  // Skips single spaces, because Hermes spends most of a `replace` on each match.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function joinParagraphs(paragraphs: (string | null)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
