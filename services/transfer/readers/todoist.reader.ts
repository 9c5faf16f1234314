import { z } from 'zod/v3';

import { parseJson } from '@/utils/json';
import { joinParagraphs } from '@/utils/text';

import { forEachInChunks } from '../progress';
import { type CsvRow, type CsvTable, normalizeCode } from '../reading/csvTable';
import { createDateReader, type DateReader } from '../reading/dateReader';
import { extractTags, removeExtension } from '../reading/fieldText';
import { optionalString } from '../reading/jsonValues';
import { createOutline } from '../reading/outline';
import type { ReadContext, RecordDraft } from '../reading/readContext';
import { applyTimeZone } from '../reading/timestamps';

const LABEL_PATTERN = /(?:^|\s)@(\S+)/g;
const ATTACHMENT_PATTERN = /\[\[file ?(\{.{0,10000}?\})\]\]/g;
const REPEAT_PATTERN = /^(?:ev(?:ery)?\b|everyday|after \d|daily|weekly|monthly|yearly)/i;
const DEFAULT_PRIORITY = '4';
const KNOWN_COLUMNS = `type content description priority indent author responsible date datelang
  timezone duration durationunit deadline deadlinelang iscollapsed`.split(/\s+/);

const attachmentSchema = z.object({ file_name: optionalString, file_url: optionalString });

export function isTodoistHeader(columns: string[]): boolean {
  const hasColumn = (column: string): boolean => columns.includes(column);
  return ['type', 'content'].every(hasColumn) && ['indent', 'priority'].some(hasColumn);
}

/** A backup names each file "Project [id].csv". A file picked on its own can have any name. */
function getProjectTags({ fileName, isZipEntry }: ReadContext): string[] {
  const projectName = removeExtension(fileName).replace(/ \[\w+\]$/, '');
  return isZipEntry && projectName !== 'Inbox' ? [projectName] : [];
}

function readComment(content: string, context: ReadContext): string {
  return content.replace(ATTACHMENT_PATTERN, (markup, json: string) => {
    const attachment = parseJson(attachmentSchema, json);
    if (!attachment) return markup;
    context.addNotice('attachment', attachment.file_name ?? '');
    return ['Attachment:', attachment.file_name, attachment.file_url].filter(Boolean).join(' ');
  });
}

function readTask(
  table: CsvTable,
  row: CsvRow,
  section: string,
  dates: DateReader,
  context: ReadContext,
): RecordDraft {
  const getCell = (column: string): string => table.getCell(row, column);
  const { title, tags } = extractTags(getCell('content').replace(/^\* /, ''), LABEL_PATTERN);
  const priority = normalizeCode(getCell('priority'));
  const dateText = getCell('date') || getCell('deadline');
  const isRepeat = REPEAT_PATTERN.test(dateText);
  const schedule = isRepeat ? dates.readSchedule(null, dateText) : dates.readSchedule(dateText);
  // A repeat follows the local clock, so only a single date is read in the row's zone.
  const timeZone = isRepeat ? '' : getCell('timezone');
  return {
    ...schedule,
    type: 'task',
    title,
    notes: getCell('description'),
    tags: [...tags, ...getProjectTags(context)],
    dueAt: schedule.dueAt && applyTimeZone(schedule.dueAt, timeZone, context.time),
    extraFields: [
      ...schedule.extraFields,
      ['Section', section],
      ['Priority', priority !== DEFAULT_PRIORITY && priority],
      ['Deadline', getCell('date') && getCell('deadline')],
      ['Duration', getCell('duration') && `${getCell('duration')} ${getCell('durationunit')}`],
      ['Assigned to', getCell('responsible')],
      ...table.getOtherCells(row, KNOWN_COLUMNS),
    ],
  };
}

export async function readTodoist(table: CsvTable, context: ReadContext): Promise<RecordDraft[]> {
  const dateTexts = table.rows.map(
    (row) => table.getCell(row, 'date') || table.getCell(row, 'deadline'),
  );
  const dates = createDateReader(context, { dateTexts });
  const drafts: RecordDraft[] = [];
  const outline = createOutline();
  let section = '';

  await forEachInChunks(table.rows, context.reportProgress, (row) => {
    const rowType = table.getCell(row, 'type').toLowerCase();
    const content = table.getCell(row, 'content');
    if (rowType === 'section') {
      section = content;
      outline.closeTasks(0);
    } else if (rowType.endsWith('note')) {
      const comment = readComment(content, context);
      const task = outline.getInnermostTask();
      if (task) task.notes = joinParagraphs([task.notes ?? '', comment]);
      else
        drafts.push({ type: 'memory', title: '', notes: comment, tags: getProjectTags(context) });
    } else if (rowType !== 'meta' && (content || table.getCell(row, 'description'))) {
      const indent = Number(table.getCell(row, 'indent')) || 1;
      const task = readTask(table, row, indent > 1 ? '' : section, dates, context);
      outline.closeTasks(indent);
      outline.openTask(task, indent);
      drafts.push(task);
    }
  });
  return drafts;
}
