import type { DueAt } from '@/types/items';
import { collapseWhitespace } from '@/utils/text';

import { parseDateText, WEEKDAY_PREFIX_PATTERN, YEAR_LAST_PATTERN } from './dateText';
import type { ExtraField, ReadContext, RecordDraft } from './readContext';
import { parseRepeatText } from './repeatText';
import { convertToInstant } from './timestamps';

interface Schedule extends Pick<RecordDraft, 'repeatRule' | 'repeatFromDone' | 'relativeDueText'> {
  dueAt: DueAt | null;
  /** The source text of whatever was not fully understood. */
  extraFields: ExtraField[];
}

/** Reads the dates of one file, all in the same day and month order. */
export interface DateReader {
  readDate(text: string | null | undefined): DueAt | null;
  readTimestamp(text: string | null | undefined): string | null;
  readSchedule(dueText: string | null | undefined, repeatText?: string): Schedule;
}

interface DateReaderOptions {
  /** Every date of the file, when its day and month order is not fixed by the format. */
  dateTexts?: readonly string[];
  isUtcDefault?: boolean;
}

function detectDayFirst(dateTexts: readonly string[], context: ReadContext): boolean {
  let hasDayFirstDate = false;
  let hasMonthFirstDate = false;
  let ambiguousText: string | undefined;
  for (const text of dateTexts) {
    const match = YEAR_LAST_PATTERN.exec(text.replace(WEEKDAY_PREFIX_PATTERN, ''));
    if (!match) continue;
    const [, first, separator, second] = match;
    if (Number(second) > 12) hasMonthFirstDate = true;
    // No locale writes month.day.year with dots.
    else if (Number(first) > 12 || separator === '.') hasDayFirstDate = true;
    else if (Number(first) !== Number(second)) ambiguousText ??= text;
  }
  if (hasDayFirstDate !== hasMonthFirstDate || !ambiguousText) return hasDayFirstDate;
  context.reportAmbiguousDate(ambiguousText);
  return context.options.dateOrder !== 'monthFirst';
}

function memoizeParser<Value>(
  parseText: (text: string) => Value | null,
): (text: string | null | undefined) => Value | null {
  const cache = new Map<string, Value | null>();
  return (text) => {
    if (!text) return null;
    if (!cache.has(text)) cache.set(text, parseText(collapseWhitespace(text)));
    return cache.get(text) ?? null;
  };
}

export function createDateReader(
  context: ReadContext,
  { dateTexts = [], isUtcDefault = false }: DateReaderOptions = {},
): DateReader {
  const now = new Date(context.time.createdAt);
  const isDayFirst = detectDayFirst(dateTexts, context);
  const parseDate = memoizeParser((text) => parseDateText(text, { now, isDayFirst, isUtcDefault }));
  const parseRepeat = memoizeParser((text) => parseRepeatText(text, context.time));
  const readDate: DateReader['readDate'] = (text) => parseDate(text)?.date ?? null;

  return {
    readDate,
    readTimestamp: (text) => convertToInstant(readDate(text)),
    readSchedule(dueText, repeatText) {
      const due = parseDate(dueText);
      const repeat = parseRepeat(repeatText);
      const extraFields: ExtraField[] = [];
      if (dueText && (!due || due.isRelative)) {
        context.addNotice(due ? 'incompleteDate' : 'unreadableDate', dueText);
        extraFields.push(['Due', dueText]);
      }
      if (repeatText && !repeat) {
        context.addNotice('unsupportedRepeat', repeatText);
        extraFields.push(['Repeat', repeatText]);
      }
      const isRelative = due ? due.isRelative : Boolean(repeat?.dueAt);
      return {
        ...repeat,
        dueAt: due?.date ?? repeat?.dueAt ?? null,
        relativeDueText: isRelative ? dueText || repeatText : undefined,
        extraFields,
      };
    },
  };
}
