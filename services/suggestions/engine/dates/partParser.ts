import { type Parser, ParsingResult, type ReferenceWithTimezone } from 'chrono-node/en';

import type { DayNumber } from '@/utils/calendar';

import { MONTH_NAMES, computeDayNumber, WEEKDAY_NAMES } from './calendar';
import type { DateParts } from './dateParts';

export const WEEKDAY_PATTERN = `(?:${WEEKDAY_NAMES.join('|')})`;
export const MONTH_PATTERN = `(?:${MONTH_NAMES.join('|')})`;

/** A chrono result that keeps what was said apart from how it resolves. */
export class PartsResult extends ParsingResult {
  parts: DateParts;
  /** True for text such as "9" or "morning", which is a date only next to another date part. */
  isWeak: boolean;

  constructor(
    reference: ReferenceWithTimezone,
    match: { index: number; text: string },
    parts: DateParts,
    isWeak: boolean,
  ) {
    super(reference, match.index, match.text);
    this.parts = parts;
    this.isWeak = isWeak;
  }
}

/** `groups` are the pattern's capture groups. Returning null rejects the match. */
type ExtractParts = (groups: (string | undefined)[], today: DayNumber) => DateParts | null;

export interface PartParser extends Parser {
  /** The pattern matches only text that has a trigger of every set. See `listTriggers`. */
  triggerSets: string[][];
  pattern(): RegExp;
}

/**
 * A chrono parser for `source`, a pattern over whole space-separated date terms. Each element of
 * `triggerLists` is one space-separated set of `triggerSets`.
 */
export function createPartParser(
  triggerLists: string[],
  source: string,
  extractParts: ExtractParts,
  { isWeak = false }: { isWeak?: boolean } = {},
): PartParser {
  // Hermes compiles a pattern on construction, and most are never needed.
  let pattern: RegExp | undefined;
  return {
    triggerSets: triggerLists.map((list) => list.split(' ')),
    pattern: () => (pattern ??= new RegExp(`(?:^| )(${source})(?= |$)`)),
    extract({ reference, refDate, text: fullText }, match) {
      const [matchedText, text = '', ...groups] = match;
      const index = (match.index ?? 0) + matchedText.length - text.length;
      // After a rejected match chrono resumes inside the term, where `^` matches too.
      if (index > 0 && fullText[index - 1] !== ' ') return null;
      const today = computeDayNumber(
        refDate.getFullYear(),
        refDate.getMonth() + 1,
        refDate.getDate(),
      );
      const parts = extractParts(groups, today);
      return parts && new PartsResult(reference, { index, text }, parts, isWeak);
    },
  };
}
