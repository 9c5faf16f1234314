import type { ImportFormat, ImportNotice, NoticeKind } from '@/types/transfer';
import { formatQuantity } from '@/utils/quantity';

export const FORMAT_NAMES: Record<ImportFormat, string> = {
  ohalso: 'OhAlso',
  googleKeep: 'Google Keep',
  googleTasks: 'Google Tasks',
  todoist: 'Todoist',
  tickTick: 'TickTick',
  tasksOrg: 'Tasks.org',
  iCalendar: 'iCalendar',
  todoTxt: 'todo.txt',
  text: 'Markdown or text',
  csv: 'Spreadsheet',
};

const NOTICE_TEXTS: Record<NoticeKind, { noun: string; outcome: string }> = {
  image: { noun: 'image', outcome: "can't come along" },
  attachment: { noun: 'attached file', outcome: "can't come along" },
  missingAudio: { noun: 'recording', outcome: 'not in this file (the full zip has the audio)' },
  deleted: { noun: 'deleted item', outcome: 'left out' },
  event: { noun: 'calendar event', outcome: 'left out' },
  repeatOccurrence: { noun: 'other round', outcome: 'of repeating tasks left out' },
  unreadableFile: { noun: 'file', outcome: "in the zip couldn't be read" },
  unreadableDate: { noun: 'unclear date', outcome: 'kept in the notes' },
  incompleteDate: { noun: 'date', outcome: 'with no year, read as the nearest one' },
  unsupportedRepeat: { noun: 'repeat', outcome: "OhAlso can't follow, kept in the notes" },
};

/** "2 images can't come along" */
export function describeNotice({ kind, count }: ImportNotice): string {
  const { noun, outcome } = NOTICE_TEXTS[kind];
  return `${formatQuantity(count, noun)} ${outcome}`;
}

export function describeAmbiguousDate(dateText: string): string {
  return `The date “${dateText}” can be read two ways. Does the day or the month come first?`;
}
