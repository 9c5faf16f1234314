import { forEachInChunks } from '../progress';
import type { CsvTable } from '../reading/csvTable';
import { createDateReader } from '../reading/dateReader';
import { splitTagList } from '../reading/fieldText';
import type { ReadContext, RecordDraft } from '../reading/readContext';

/** The column names of each field, in order of preference. */
const COLUMN_NAMES = {
  title: `title tasktitle taskname task subject summary name cardname todo item content tasks
    todos titel titre título titolo aufgabe text reminder`,
  notes: 'notes note description details body content text comments comment',
  due: 'due duedate dueat dueon dueby datedue deadline date when',
  time: 'duetime time',
  repeat: 'repeat repeats recurrence recurring rrule',
  tags: 'tags tag labels label categories category',
  list: 'list listname project',
  steps: 'steps subtasks checklist',
  status: 'done completed complete isdone iscompleted checked status state',
  doneAt: 'completedat completedon completeddate datecompleted completiondate completedtime doneat',
  createdAt: 'created createdat createdon createddate datecreated createdtime creationdate added',
  type: 'type kind',
};
type Field = keyof typeof COLUMN_NAMES;

const FIELDS = Object.keys(COLUMN_NAMES) as Field[];
const DONE_PATTERN =
  /^(?:true|yes|y|x|1|done|completed?|finished|closed|checked|wahr|vrai|[✓✔☑✅]\uFE0F?)$/i;
const OPEN_PATTERN =
  /^(?:false|no|n|0|open|to ?do|not started|incomplete|needs.?action|falsch|faux)$/i;
const NO_VALUE_PATTERN = /^(?:[-–—]|n\/a|none|null|never|no|false)$/i;

function findColumns(columns: string[]): Partial<Record<Field, string>> {
  const unusedColumns = new Set(columns);
  const columnsByField: Partial<Record<Field, string>> = {};
  for (const field of FIELDS) {
    const column = COLUMN_NAMES[field].split(/\s+/).find((name) => unusedColumns.has(name));
    if (!column) continue;
    columnsByField[field] = column;
    unusedColumns.delete(column);
  }
  return columnsByField;
}

/** 0 without a title column. A row of several cells outranks a caption such as "Tasks". */
export function scoreHeaderColumns(columns: string[]): number {
  const columnsByField = findColumns(columns);
  if (!columnsByField.title) return 0;
  return Object.keys(columnsByField).length + (columns.filter(Boolean).length > 1 ? 1 : 0);
}

export async function readGenericCsv(
  table: CsvTable,
  context: ReadContext,
): Promise<RecordDraft[]> {
  const columns = findColumns(table.columns);
  const dateColumns = [columns.due, columns.createdAt, columns.doneAt, columns.status];
  const dateTexts = dateColumns.flatMap((column) =>
    column ? table.rows.map((row) => table.getCell(row, column)) : [],
  );
  const dates = createDateReader(context, { dateTexts });
  const drafts: RecordDraft[] = [];

  await forEachInChunks(table.rows, context.reportProgress, (row) => {
    const getCell = (field: Field): string => table.getCell(row, columns[field]);
    const getValue = (field: Field): string => getCell(field).replace(NO_VALUE_PATTERN, '');

    const dueWithTime = `${getValue('due')} ${getValue('time')}`;
    const hasTime = /:|[ap]m/i.test(getValue('time')) && dates.readDate(dueWithTime) !== null;
    const schedule = dates.readSchedule(
      hasTime ? dueWithTime : getValue('due'),
      getValue('repeat'),
    );
    const createdAt = dates.readTimestamp(getCell('createdAt'));
    const doneAt = dates.readTimestamp(getCell('doneAt'));
    const status = getCell('status');
    // A "Completed" column holds either a flag or a date.
    const statusDate = /^(?:done|complete)/.test(columns.status ?? '')
      ? dates.readTimestamp(status)
      : null;
    const hasDoneStatus = DONE_PATTERN.test(status) || statusDate !== null;
    const hasOpenStatus = OPEN_PATTERN.test(status);
    const isMemory = /^(?:note|memory)$/i.test(getCell('type'));

    const isUnreadByField: Partial<Record<Field, boolean>> = {
      time: !hasTime,
      createdAt: !createdAt,
      doneAt: !doneAt || hasOpenStatus,
      status: !hasDoneStatus && !hasOpenStatus,
      steps: isMemory,
      type: !isMemory && !/^task$/i.test(getCell('type')),
    };
    const usedFields = FIELDS.filter((field) => !isUnreadByField[field]);
    const otherCells = table.getOtherCells(
      row,
      usedFields.map((field) => columns[field]),
    );
    const stepTexts = isMemory ? [] : getCell('steps').split(/[\n;]/);
    drafts.push({
      ...schedule,
      type: isMemory ? 'memory' : 'task',
      title: getCell('title') || (otherCells.length > 0 && !getCell('notes') ? 'Untitled' : ''),
      notes: getCell('notes'),
      tags: [...splitTagList(getValue('tags')), getValue('list')],
      steps: stepTexts.map((text) => ({ text, done: false })),
      isDone: hasDoneStatus || (doneAt !== null && !hasOpenStatus),
      doneAt: doneAt ?? statusDate,
      createdAt,
      extraFields: [...schedule.extraFields, ...otherCells],
    });
  });
  return drafts;
}
