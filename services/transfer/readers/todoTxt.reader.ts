import { assertWithinLimit } from '../importLimits';
import { forEachInChunks } from '../progress';
import { createDateReader, type DateReader } from '../reading/dateReader';
import { extractTags } from '../reading/fieldText';
import type { ExtraField, ReadContext, RecordDraft } from '../reading/readContext';

const PREFIX_PATTERN =
  /^(?:(x) +(?:\(([A-Z])\) +)?(?:(\d{4}-\d\d-\d\d) +)?)?(?:\(([A-Z])\) +)?(?:(\d{4}-\d\d-\d\d) +)?/;
/** The lookahead excludes phone numbers and quantities such as "+44" and "@5". */
const TAG_PATTERN = /(?:^|\s)[+@](?![\d:.-]+(?:\s|$))(\S+)/g;
/** Links and clock times do not match. */
const FIELD_PATTERN = /(?:^|\s)(?!mailto:|tel:)([a-z][\w-]*):([^\s:/][^\s:]*)(?=\s|$)/g;
const SYNTAX_PATTERN = /^(?:x |\([A-Z]\) )|\s(?:[+@][^\s\d]|(?:due|t|rec):\S)/;
const MARKDOWN_PATTERN = /^\s*(?:#+ |[-*+] |\[.\] )/;
const RECURRENCE_PATTERN = /^(\+?)(\d*)([dwmyb])$/;
const FREQUENCIES: Record<string, string> = { d: 'DAILY', w: 'WEEKLY', m: 'MONTHLY', y: 'YEARLY' };
const BUSINESS_DAY_RULE = 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR';
const FIELD_LABELS = new Map(Object.entries({ t: 'Start', pri: 'Priority' }));
const SAMPLE_LINE_COUNT = 200;

/** True when the name says so, or when at least half of the first lines use todo.txt syntax. */
export function isTodoTxt(lines: string[], fileName: string): boolean {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).filter((line) => line.trim());
  if (sample.some((line) => MARKDOWN_PATTERN.test(line))) return false;
  if (/\.(?:md|markdown)$/i.test(fileName)) return false;
  if (/\b(?:todo|done)(?: \(\d+\))?\.txt$/i.test(fileName)) return true;
  return sample.filter((line) => SYNTAX_PATTERN.test(line)).length >= sample.length / 2;
}

/** Returns `recurrence` itself when no RRULE expresses it. */
function convertRecurrence(recurrence: string): string {
  const [, , count, unit = ''] = RECURRENCE_PATTERN.exec(recurrence) ?? [];
  const interval = Number(count || 1);
  if (unit === 'b' && interval === 1) return BUSINESS_DAY_RULE;
  return FREQUENCIES[unit] ? `FREQ=${FREQUENCIES[unit]};INTERVAL=${interval}` : recurrence;
}

function readLine(line: string, dates: DateReader): RecordDraft {
  const [prefix = '', doneMarker, donePriority, doneDate, priority, createdDate] =
    PREFIX_PATTERN.exec(line) ?? [];
  const text = line.slice(prefix.length);
  const fields = Array.from(text.matchAll(FIELD_PATTERN), ([, key = '', value]) => ({
    key,
    value,
  }));
  const getField = (key: string): string => fields.find((field) => field.key === key)?.value ?? '';
  const schedule = dates.readSchedule(getField('due'), convertRecurrence(getField('rec')));
  const otherFields = fields
    .filter(({ key }) => key !== 'due' && key !== 'rec')
    .map(({ key, value }): ExtraField => [FIELD_LABELS.get(key) ?? key, value]);

  return {
    ...schedule,
    ...extractTags(text.replace(FIELD_PATTERN, '').trim() || text, TAG_PATTERN),
    type: 'task',
    repeatFromDone: !getField('rec').startsWith('+'),
    isDone: Boolean(doneMarker),
    doneAt: dates.readTimestamp(doneDate),
    createdAt: dates.readTimestamp(createdDate),
    extraFields: [...schedule.extraFields, ['Priority', priority ?? donePriority], ...otherFields],
  };
}

export async function readTodoTxt(lines: string[], context: ReadContext): Promise<RecordDraft[]> {
  const taskLines = lines.map((line) => line.trim()).filter(Boolean);
  assertWithinLimit('recordCount', taskLines.length);
  const dateTexts = taskLines.flatMap((line) => /\bdue:(\S+)/.exec(line)?.[1] ?? []);
  const dates = createDateReader(context, { dateTexts });
  const drafts: RecordDraft[] = [];
  await forEachInChunks(taskLines, context.reportProgress, (line) => {
    drafts.push(readLine(line, dates));
  });
  return drafts;
}
