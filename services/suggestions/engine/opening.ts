import { matchFiller } from './language/fillers';
import { isImperative } from './language/grammar';
import {
  hasIdeaLabel,
  hasMemoryLeadIn,
  matchNoteLeadIn,
  matchTaskLeadIn,
} from './language/leadIns';
import { getToken, type Token } from './tokens';

/** How a clause starts. */
export interface Opening {
  /**
   * - `request`: "remind me to", "I need to".
   * - `imperative`: "call the vet".
   * - `note`: "what if", "gift idea".
   * - `other`: a statement or a fragment.
   */
  kind: 'request' | 'imperative' | 'note' | 'other';
  /** The first token after filler, dates, hashtags and lead-ins. */
  contentStart: number;
}

export function readOpening(tokens: Token[], start: number): Opening {
  let index = start;
  let isRequest = false;
  let isNote = false;
  while (index < tokens.length) {
    const token = getToken(tokens, index);
    isNote ||= !isRequest && hasMemoryLeadIn(tokens, index);
    const requestLength = token.mention ? 0 : matchTaskLeadIn(tokens, index);
    isRequest ||= requestLength > 0;
    const skippedLength =
      token.mention || token.kind === 'hashtag' || token.kind === 'symbol'
        ? 1
        : requestLength || matchFiller(tokens, index) || matchNoteLeadIn(tokens, index);
    if (skippedLength === 0) break;
    index += skippedLength;
  }

  if (isRequest) return { kind: 'request', contentStart: index };
  if (isNote || hasIdeaLabel(tokens, index)) return { kind: 'note', contentStart: index };
  return { kind: isImperative(tokens, index) ? 'imperative' : 'other', contentStart: index };
}
