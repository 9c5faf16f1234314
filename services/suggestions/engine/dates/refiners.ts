import type { ParsingResult, Refiner } from 'chrono-node/en';

import { type DateParts, hasConflict, hasDayParts } from './dateParts';
import { PartsResult } from './partParser';

const JOINING_TEXT_PATTERN = /^ (?:(?:at|on|by|of|the|in|for|from|before|around|,|-) ){0,3}$/;

function getEndIndex(result: ParsingResult): number {
  return result.index + result.text.length;
}

/** Keeps the calendar dates of chrono's own parsers, as `PartsResult`s, and drops their other results. */
export const calendarDateRefiner: Refiner = {
  refine: (context, results) =>
    results.flatMap((result) => {
      if (result instanceof PartsResult) return result;
      const { start, index } = result;
      const text = result.text.trimEnd();
      const isWholeTerms = [context.text[index - 1], context.text[index + text.length]].every(
        (character) => character === undefined || character === ' ',
      );
      const isCalendarDate =
        start.isCertain('day') &&
        start.isCertain('month') &&
        !start.tags().has('result/relativeDate');
      if (!isWholeTerms || !isCalendarDate) return [];

      const parts: DateParts = {
        month: start.get('month') ?? 1,
        dayOfMonth: start.get('day') ?? 1,
      };
      // In "3 March 10 30" the number after the month is an hour, not the year 2010.
      const textWithoutHour = text.replace(/([a-z]|^[a-z]+ \d+)(?: ,)? [01]\d$/, '$1');
      const hasYear = start.isCertain('year');
      if (hasYear && textWithoutHour === text) parts.year = start.get('year') ?? undefined;
      const match = { index, text: hasYear ? textWithoutHour : text };
      return new PartsResult(context.reference, match, parts, false);
    }),
};

/** Of overlapping results, keeps the strong one, then the longest, then the first. */
export const overlapRefiner: Refiner = {
  refine(_context, results) {
    const kept: PartsResult[] = [];
    for (const result of results as PartsResult[]) {
      const previous = kept.at(-1);
      if (!previous || result.index >= getEndIndex(previous)) {
        kept.push(result);
        continue;
      }
      const isLonger = result.text.length > previous.text.length;
      const isContained = getEndIndex(result) <= getEndIndex(previous);
      const isBetter =
        result.isWeak === previous.isWeak || result.index === previous.index
          ? isLonger
          : previous.isWeak && !isContained;
      if (isBetter) kept[kept.length - 1] = result;
    }
    return kept;
  },
};

/** A bare number is a time or a day of the month only next to the parts that call for one. */
function canAttach(
  weak: PartsResult,
  { parts, isWeak }: PartsResult,
  joiningText: string,
): boolean {
  // "Call May tomorrow".
  if (weak.parts.month !== undefined || (isWeak && parts.month !== undefined)) return false;
  if (weak.parts.repeatEnd) return parts.repeat !== undefined;
  if (weak.parts.time) {
    const isQuantity = /for|of|in|the/.test(joiningText);
    return !isWeak && !isQuantity && (hasDayParts(parts) || !!parts.period || !!parts.repeat);
  }
  if (weak.parts.dayOfMonth === undefined) {
    return !isWeak || weak.parts.period === undefined || hasDayParts(parts);
  }
  if (parts.day !== undefined) return false;
  return weak.text.includes('th') || (parts.weekday ?? parts.monthOffset) !== undefined;
}

function mergeParts(
  first: PartsResult,
  second: PartsResult,
  joiningText: string,
): DateParts | null {
  if (!JOINING_TEXT_PATTERN.test(joiningText)) return null;
  if (first.parts.isPast && hasDayParts(second.parts)) return null;
  if ((first.parts.delayMin ?? second.parts.delayMin) !== undefined) return null;
  // In "room 4 tomorrow" and "pay 20 Friday" the number belongs to the words before it.
  if (first.isWeak && /^\d+$/.test(first.text) && !/^(?:in|of|at night)/.test(second.text)) {
    return null;
  }
  if (first.isWeak && !canAttach(first, second, joiningText)) return null;
  if (second.isWeak && !canAttach(second, first, joiningText)) return null;

  const { repeat, period, ...otherParts } = second.parts;
  if (hasConflict(first.parts, otherParts)) return null;
  const merged = { ...second.parts, ...first.parts };
  if (repeat && first.parts.repeat) {
    // "Every two weeks on Mondays" states one rule twice.
    const interval = Math.max(repeat.interval, first.parts.repeat.interval);
    merged.repeat = { ...(repeat.weekdays ? repeat : first.parts.repeat), interval };
  }
  return merged;
}

/** Replaces the last two `results` with one when they state one date. Returns whether it did. */
function mergeLastPair(results: PartsResult[], text: string): boolean {
  const first = results.at(-2);
  const second = results.at(-1);
  if (!first || !second) return false;
  const parts = mergeParts(first, second, text.slice(getEndIndex(first), second.index));
  if (!parts) return false;
  first.parts = parts;
  first.isWeak &&= second.isWeak;
  first.text = text.slice(first.index, getEndIndex(second));
  results.pop();
  return true;
}

/** Joins neighbouring results such as "Friday", "morning" and "at 9" into one. */
export const mergeRefiner: Refiner = {
  refine(context, results) {
    const merged: PartsResult[] = [];
    for (const result of results as PartsResult[]) {
      merged.push(result);
      // In "Friday for 3 in the afternoon", the day can take "3" only once that is a time.
      if (mergeLastPair(merged, context.text)) mergeLastPair(merged, context.text);
    }
    return merged;
  },
};
