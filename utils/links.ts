import { find } from 'linkifyjs';

export interface TextLink {
  /** The link as it was typed. */
  text: string;
  url: string;
  start: number;
  end: number;
}

// Excludes schemes such as `file:`, `intent:` and `javascript:`, since shared text is untrusted.
const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
const LINK_PUNCTUATION_PATTERN = /[.:]\S/;

/** `offset` is the index of `word` in the text. */
function findWordLinks(word: string, offset: number): TextLink[] {
  return find(word, { defaultProtocol: 'https' })
    .filter((match) => SAFE_URL_PATTERN.test(match.href))
    .map(({ value, href, start, end }) => ({
      text: value,
      url: href,
      start: offset + start,
      end: offset + end,
    }));
}

/** Web and email addresses in `text`, in order. */
export function findLinks(text: string): TextLink[] {
  const links: TextLink[] = [];
  let offset = 0;
  // Runs after each keystroke in a note, and linkify is slow on all of a long one.
  for (const word of text.split(' ')) {
    if (LINK_PUNCTUATION_PATTERN.test(word)) links.push(...findWordLinks(word, offset));
    offset += word.length + 1;
  }
  return links;
}
