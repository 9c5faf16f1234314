import { LIMITS } from '@/constants/limits';

import { abbreviateText, collapseWhitespace, joinParagraphs } from './text';

export function isTitleTooLong(title: string): boolean {
  return collapseWhitespace(title).length > LIMITS.maxTitleLength;
}

/** Shortens a `title` over `maxTitleLength` and prepends its full text to `details`. */
export function fitTitle(title: string, details: string): { title: string; details: string } {
  if (!isTitleTooLong(title)) return { title, details };
  return {
    title: abbreviateText(collapseWhitespace(title), LIMITS.maxTitleLength),
    details: joinParagraphs([title.trim(), details]),
  };
}
