import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import { formatStepLines } from '@/services/items/itemText';
import { type AlertSettings, getAlertTime } from '@/services/reminders/alerts';
import { serializeRepeatRule } from '@/services/repeats/repeatRule';
import { getRemainingRepeat } from '@/services/repeats/taskSchedule';
import type { DueAt, Task } from '@/types/items';
import { getDueKind, isAllDay, parseDueAt } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';
import { joinParagraphs } from '@/utils/text';

import { REPEAT_FROM_DONE_PROPERTY } from '../exportFormat';
import type { ReportProgress } from '../progress';
import { forEachItemPage, type ItemQuery, type WriteText } from './itemPages';

const DATED_TASKS: ItemQuery<'task'> = {
  type: 'task',
  condition: 'due_at IS NOT NULL AND deleted_at IS NULL',
};

/** RFC 5545 forbids control characters in text, and ical.js escapes only the line feed. */
function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\t\n -~\u0080-\uFFFF]/g, '');
}

/** Local clock time becomes a floating time, which follows the reader's zone. */
function convertTime(time: DueAt): ICAL.Time {
  const kind = getDueKind(time);
  if (kind === 'date') return ICAL.Time.fromDateString(time);
  if (kind === 'local') return ICAL.Time.fromDateTimeString(`${time}:00`);
  return ICAL.Time.fromJSDate(new Date(time), true);
}

/** The rule as counted from `dueAt`, with an UNTIL of the same value type as DTSTART. */
function convertRepeat(task: Task, dueAt: DueAt, repeatRule: string): ICAL.Recur {
  const rule = getRemainingRepeat({ ...task, repeatRule });
  if (rule.until && !rule.until.includes('T') && !isAllDay(dueAt)) rule.until += 'T235959';
  return ICAL.Recur.fromString(serializeRepeatRule(rule));
}

function buildAlarm(title: string, delayMs: number): ICAL.Component {
  const alarm = new ICAL.Component('valarm');
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', title);
  alarm
    .addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(delayMs / SECOND_MS))
    .setParameter('related', 'END');
  return alarm;
}

function buildTodo(task: Task, dueAt: DueAt, settings: AlertSettings): ICAL.Component {
  const todo = new ICAL.Component('vtodo');
  const title = removeControlCharacters(task.title);
  const description = removeControlCharacters(
    joinParagraphs([task.notes, formatStepLines(task.steps)]),
  );
  todo.addPropertyWithValue('uid', removeControlCharacters(task.id));
  todo.addPropertyWithValue('dtstamp', convertTime(task.updatedAt));
  todo.addPropertyWithValue('created', convertTime(task.createdAt));
  todo.addPropertyWithValue('summary', title);
  todo.addPropertyWithValue('due', convertTime(dueAt));
  todo.addPropertyWithValue('status', task.doneAt ? 'COMPLETED' : 'NEEDS-ACTION');
  if (description) todo.addPropertyWithValue('description', description);
  if (task.doneAt) todo.addPropertyWithValue('completed', convertTime(task.doneAt));
  for (const tag of task.tags)
    todo.addPropertyWithValue('categories', removeControlCharacters(tag));
  if (task.repeatRule) {
    todo.addPropertyWithValue('dtstart', convertTime(dueAt));
    todo.addPropertyWithValue('rrule', convertRepeat(task, dueAt, task.repeatRule));
    if (task.repeatFromDone) todo.addPropertyWithValue(REPEAT_FROM_DONE_PROPERTY, 'TRUE');
  }
  if (task.reminderOffsetMin !== null && !task.doneAt) {
    const alertMs = getAlertTime(dueAt, task.reminderOffsetMin, settings);
    todo.addSubcomponent(buildAlarm(title, alertMs - parseDueAt(dueAt).valueOf()));
  }
  return todo;
}

/** Writes each dated task outside Trash as a VTODO. Rejects when there is none. */
export async function writeICalendarExport(
  { database, settings }: CoreServices,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  let taskCount = 0;
  await writeText('BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//OhAlso//OhAlso//EN\r\n');
  await forEachItemPage(database, DATED_TASKS, reportProgress, (tasks) => {
    taskCount += tasks.length;
    const todos = tasks.flatMap((task) =>
      task.dueAt ? buildTodo(task, task.dueAt, settings.getSettings()) : [],
    );
    return writeText(todos.map((todo) => `${todo.toString()}\r\n`).join(''));
  });
  if (taskCount === 0) {
    throw new UserFacingError('No task has a dueAt', 'None of your tasks has a date yet.');
  }
  await writeText('END:VCALENDAR\r\n');
}
