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

/** Web and email addresses in `text`, in order. */
export function findLinks(text: string): TextLink[] {
  return find(text, { defaultProtocol: 'https' })
    .filter((match) => SAFE_URL_PATTERN.test(match.href))
    .map(({ value, href, start, end }) => ({ text: value, url: href, start, end }));
}
