import dayjs from 'dayjs';

import { describeRepeat, type RepeatFormatter } from '@/services/repeats/describeRepeat';
import type { DueAt, Item, Task } from '@/types/items';
import type { ImportRecord } from '@/types/transfer';
import { isAllDay, parseDueAt } from '@/utils/dueAt';
import { getCaptureText } from '@/utils/items';
import { formatTagList } from '@/utils/tagList';
import { joinParagraphs } from '@/utils/text';

type TextFields = Pick<ImportRecord, 'title' | 'notes' | 'steps' | 'tags' | 'dueAt' | 'repeatRule'>;

const STEP_LINE_PATTERN = /^([☐☑]) (.*)$\n?/gm;

/** Exported text is the same in every locale. */
const EXPORT_FORMATTER: RepeatFormatter = {
  formatClockTime: (clockTime) => clockTime,
  formatDate: (date) => dayjs(date).format('D MMM YYYY'),
  formatDayAndMonth: (date) => dayjs(date).format('D MMMM'),
};

/** Includes the year, because the text is read outside the app and at a later time. */
export function formatFullDate(date: DueAt): string {
  return parseDueAt(date).format(isAllDay(date) ? 'ddd D MMM YYYY' : 'ddd D MMM YYYY, HH:mm');
}

export function formatStepLines(steps: ImportRecord['steps']): string {
  return steps.map((step) => `${step.done ? '☑' : '☐'} ${step.text}`).join('\n');
}

/** Separates the lines that `formatStepLines` wrote from the rest of `text`. */
export function splitStepLines(text: string): Pick<ImportRecord, 'notes' | 'steps'> {
  const steps = Array.from(text.matchAll(STEP_LINE_PATTERN), (match) => ({
    text: match[2] ?? '',
    done: match[1] === '☑',
  }));
  return { notes: text.replace(STEP_LINE_PATTERN, ''), steps };
}

/** "Due Fri 8 Jan 2027 · Every week"; empty for an undated task. */
export function describeSchedule(task: Pick<Task, 'dueAt' | 'repeatRule'>): string {
  if (!task.dueAt) return '';
  const dueText = `Due ${formatFullDate(task.dueAt)}`;
  return task.repeatRule ? `${dueText} · ${describeRepeat(task, EXPORT_FORMATTER)}` : dueText;
}

export function formatRecordText(record: TextFields): string {
  return joinParagraphs([
    record.title,
    describeSchedule(record),
    record.notes,
    formatStepLines(record.steps),
    formatTagList(record.tags),
  ]);
}

/** Plain text for the share sheet and the clipboard. */
export function formatItemText(item: Item): string {
  if (item.type === 'capture') return getCaptureText(item);
  if (item.type === 'task') return formatRecordText(item);
  return joinParagraphs([item.title, item.body, formatTagList(item.tags)]);
}
