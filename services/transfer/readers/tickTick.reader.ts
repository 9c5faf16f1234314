import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/time';
import type { DueAt } from '@/types/items';
import { getDueKind } from '@/utils/dueAt';

import { forEachInChunks } from '../progress';
import { type CsvTable, normalizeCode } from '../reading/csvTable';
import { createDateReader } from '../reading/dateReader';
import { splitTagList } from '../reading/fieldText';
import type { ReadContext, RecordDraft } from '../reading/readContext';
import { formatNoteDate, getDateOfMidnight, getReminderOffset } from '../reading/timestamps';

const DATE_COLUMNS = ['startdate', 'duedate', 'createdtime', 'completedtime'];
const KNOWN_COLUMNS = `foldername listname title kind tags content ischecklist reminder repeat
  priority status order timezone isallday isfloating columnname columnorder viewmode taskid
  parentid projectkind`
  .split(/\s+/)
  .concat(DATE_COLUMNS);
const STEP_PATTERN = /([▫▪])\uFE0F?([^▫▪\n]*)\n?/g;
const DURATION_PATTERN = /-?P(?:T?\d+[WDHMS])+/g;
const PRIORITY_NAMES = new Map(Object.entries({ 0: '', 1: 'Low', 3: 'Medium', 5: 'High' }));
const ABANDONED_STATUS = '-1';
const DONE_STATUSES = ['1', '2', ABANDONED_STATUS];

export function isTickTickHeader(columns: string[]): boolean {
  return ['listname', 'title', 'isallday'].every((column) => columns.includes(column));
}

function splitChecklist(content: string): Pick<RecordDraft, 'notes' | 'steps'> {
  return {
    notes: content.replace(STEP_PATTERN, ''),
    steps: Array.from(content.matchAll(STEP_PATTERN), ([, marker, text = '']) => ({
      text,
      done: marker === '▪',
    })),
  };
}

export async function readTickTick(table: CsvTable, context: ReadContext): Promise<RecordDraft[]> {
  const dateTexts = DATE_COLUMNS.flatMap((column) =>
    table.rows.map((row) => table.getCell(row, column)),
  );
  const dates = createDateReader(context, { dateTexts, isUtcDefault: true });
  const drafts: RecordDraft[] = [];

  await forEachInChunks(table.rows, context.reportProgress, (row) => {
    const getCell = (column: string): string => table.getCell(row, column);
    const isAllDay = getCell('isallday').toLowerCase() === 'true';
    // An all-day date is local midnight written in UTC, and the Timezone column can be blank.
    const applyAllDay = (date: DueAt | null): DueAt | null =>
      date && isAllDay && getDueKind(date) === 'instant' ? getDateOfMidnight(date) : date;

    const dueText = getCell('duedate') || getCell('startdate');
    const schedule = dates.readSchedule(dueText, getCell('repeat'));
    const dueAt = applyAllDay(schedule.dueAt);
    const startAt = applyAllDay(dates.readDate(getCell('startdate')));
    const [trigger, ...otherTriggers] = getCell('reminder').match(DURATION_PATTERN) ?? [];
    const leadMs = trigger ? -ICAL.Duration.fromString(trigger).toSeconds() * SECOND_MS : null;
    const reminderOffsetMin = getReminderOffset(dueAt, leadMs);
    const isNote = getCell('kind').toUpperCase() === 'NOTE';

    drafts.push({
      ...schedule,
      ...(isNote ? { notes: getCell('content') } : splitChecklist(getCell('content'))),
      type: isNote ? 'memory' : 'task',
      title: getCell('title'),
      tags: [...splitTagList(getCell('tags')), getCell('listname').replace(/^Inbox$/, '')],
      dueAt,
      reminderOffsetMin,
      isDone: DONE_STATUSES.includes(normalizeCode(getCell('status'))),
      doneAt: dates.readTimestamp(getCell('completedtime')),
      createdAt: dates.readTimestamp(getCell('createdtime')),
      key: getCell('taskid'),
      parentKey: getCell('parentid'),
      extraFields: [
        ...schedule.extraFields,
        ['Start', startAt !== dueAt && formatNoteDate(startAt)],
        [
          'Reminders',
          (reminderOffsetMin === null || otherTriggers.length > 0) && getCell('reminder'),
        ],
        ['Priority', PRIORITY_NAMES.get(normalizeCode(getCell('priority'))) ?? getCell('priority')],
        ['Folder', !getCell('parentid') && getCell('foldername')],
        ['Section', getCell('columnname')],
        ...table.getOtherCells(row, KNOWN_COLUMNS),
      ],
    });
  });
  return drafts;
}
