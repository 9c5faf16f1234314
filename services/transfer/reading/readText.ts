import type { ImportFormat } from '@/types/transfer';
import { UserFacingError } from '@/utils/errors';
import { tryParseJson } from '@/utils/json';

import { assertWithinLimit, IMPORT_LIMITS } from '../importLimits';
import { scaleProgress } from '../progress';
import { type CsvHeader, findCsvHeader, readCsvTable } from './csvTable';
import type { ReadContext, RecordDraft } from './readContext';
import { readGenericCsv, scoreHeaderColumns } from '../readers/genericCsv.reader';
import { isKeepNote, readKeepNote } from '../readers/googleKeep.reader';
import { googleTasksFileSchema, readGoogleTasks } from '../readers/googleTasks.reader';
import { isICalendar, readICalendar } from '../readers/iCalendar.reader';
import { readLinesAsCaptures, readMarkdown } from '../readers/markdown.reader';
import { exportFileSchema, readOhAlsoExport } from '../readers/ohalso.reader';
import { readTasksOrg, tasksOrgFileSchema } from '../readers/tasksOrg.reader';
import { isTickTickHeader, readTickTick } from '../readers/tickTick.reader';
import { isTodoistHeader, readTodoist } from '../readers/todoist.reader';
import { isTodoTxt, readTodoTxt } from '../readers/todoTxt.reader';

export interface FileDrafts {
  format: ImportFormat;
  drafts: RecordDraft[];
}

const JSON_START_PATTERN = /^\s*(?:\{\s*["}]|\[\s*[{"]|\[\]\s*$)/;

async function readJson(text: string, context: ReadContext): Promise<FileDrafts> {
  const json = tryParseJson(text);
  if (json === undefined) {
    throw new UserFacingError(
      'text is not valid JSON',
      'This JSON file is damaged or cut short. Export it again and try the new file.',
    );
  }
  if (isKeepNote(json)) return { format: 'googleKeep', drafts: readKeepNote(json, context) };

  const ownExport = exportFileSchema.safeParse(json).data;
  if (ownExport) return { format: 'ohalso', drafts: await readOhAlsoExport(ownExport, context) };

  const taskLists = googleTasksFileSchema.safeParse(json).data;
  if (taskLists) {
    return { format: 'googleTasks', drafts: await readGoogleTasks(taskLists, context) };
  }

  const backup = tasksOrgFileSchema.safeParse(json).data;
  if (backup) return { format: 'tasksOrg', drafts: await readTasksOrg(backup, context) };

  throw new UserFacingError(
    'JSON matches no known format',
    "This JSON file isn't from Google Keep, Google Tasks, Tasks.org or OhAlso. Try a CSV or text export instead.",
  );
}

async function readCsv(text: string, header: CsvHeader, context: ReadContext): Promise<FileDrafts> {
  const table = await readCsvTable(text, header, scaleProgress(context.reportProgress, 0, 0.5));
  const rowContext = { ...context, reportProgress: scaleProgress(context.reportProgress, 0.5, 1) };
  if (isTodoistHeader(header.columns)) {
    return { format: 'todoist', drafts: await readTodoist(table, rowContext) };
  }
  if (isTickTickHeader(header.columns)) {
    return { format: 'tickTick', drafts: await readTickTick(table, rowContext) };
  }
  return { format: 'csv', drafts: await readGenericCsv(table, rowContext) };
}

/** Prose can hold a line such as "Name, date", so the content alone must look like a table. */
function isUnambiguousTable({ columns, delimiter, rowIndex, matchesFirstRow }: CsvHeader): boolean {
  if (isTodoistHeader(columns) || isTickTickHeader(columns)) return true;
  return rowIndex === 0 && columns.length > 1 && matchesFirstRow && delimiter !== '|';
}

/** Recognises the format by content. The file name decides only what the content leaves open. */
export async function readText(text: string, context: ReadContext): Promise<FileDrafts> {
  if (JSON_START_PATTERN.test(text)) return readJson(text, context);
  if (isICalendar(text)) return { format: 'iCalendar', drafts: await readICalendar(text, context) };
  if (/^\s*(?:<\?xml|<!doctype|<html|%PDF|\{\\rtf)/i.test(text)) {
    throw new UserFacingError(
      'text is XML, HTML, PDF or RTF',
      "OhAlso can't read web pages, XML, PDF or rich text. Try a CSV, Markdown or plain text export.",
    );
  }

  const hasCsvExtension = /\.[ct]sv$/i.test(context.fileName);
  const header = findCsvHeader(text, scoreHeaderColumns);
  if (header && (hasCsvExtension || isUnambiguousTable(header))) {
    return readCsv(text, header, context);
  }
  if (hasCsvExtension && text.trim()) {
    throw new UserFacingError(
      'CSV has no title column',
      'This table has no title column. Put “Title” at the top of the column that names each item.',
    );
  }

  const lines = text.split('\n', IMPORT_LIMITS.lineCount.max + 1);
  assertWithinLimit('lineCount', lines.length);
  if (context.options.isCapturePerLine) {
    return { format: 'text', drafts: readLinesAsCaptures(lines) };
  }
  return isTodoTxt(lines, context.fileName)
    ? { format: 'todoTxt', drafts: await readTodoTxt(lines, context) }
    : { format: 'text', drafts: await readMarkdown(lines, context) };
}
