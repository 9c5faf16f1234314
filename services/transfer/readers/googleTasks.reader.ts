import { z } from 'zod/v3';

import type { DueAt } from '@/types/items';
import { getDueKind } from '@/utils/dueAt';

import { forEachInChunks } from '../progress';
import { createDateReader } from '../reading/dateReader';
import {
  defineList,
  optionalBoolean,
  optionalNumber,
  optionalString,
  parseElement,
} from '../reading/jsonValues';
import type { ExtraField, ReadContext, RecordDraft } from '../reading/readContext';
import { applyTimeZone, getDateOfMidnight } from '../reading/timestamps';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];
const WEEKDAY_PATTERN = /\b(?:MON|TUES|WEDNES|THURS|FRI|SATUR|SUN)DAY\b/g;

const recurrenceSchema = z.object({
  id: optionalString,
  schedule: z
    .object({
      time_zone: optionalString,
      interval: z.object({ interval_multiplier: optionalNumber }).passthrough().nullish(),
      end_condition: z.unknown().optional(),
    })
    .nullish(),
});
type Recurrence = z.infer<typeof recurrenceSchema>;

export const googleTasksFileSchema = z.object({
  kind: z.literal('tasks#taskLists'),
  items: defineList(
    z.object({
      title: optionalString,
      items: defineList(z.unknown()),
      recurrences: defineList(recurrenceSchema),
    }),
  ),
});

const taskSchema = z.object({
  id: optionalString,
  parent: optionalString,
  title: optionalString,
  notes: optionalString,
  status: optionalString,
  due: optionalString,
  scheduled_time: defineList(z.object({ current: optionalBoolean, start: optionalString })),
  task_recurrence_id: optionalString,
  created: optionalString,
  updated: optionalString,
  completed: optionalString,
  starred: optionalBoolean,
  deleted: optionalBoolean,
  links: defineList(z.object({ link: optionalString })),
});

/** The UNTIL part with its separator. Empty without an end, and null for an end that is no date. */
function buildEndPart(endCondition: unknown): string | null {
  const json = JSON.stringify(endCondition ?? {});
  if (json === '{}') return '';
  const date = /\d{4}-\d\d-\d\d/.exec(json)?.[0];
  return date ? `;UNTIL=${date.replaceAll('-', '')}` : null;
}

/** Null when the schedule has details that are not understood; Google does not document them. */
function convertRecurrence(recurrence: Recurrence | undefined): string | null {
  const interval = recurrence?.schedule?.interval;
  const frequency = FREQUENCIES.find((name) => interval?.[name]);
  const endPart = buildEndPart(recurrence?.schedule?.end_condition);
  if (!interval || !frequency || endPart === null) return null;
  const rule = `FREQ=${frequency.toUpperCase()};INTERVAL=${interval.interval_multiplier ?? 1}${endPart}`;
  const weekdays = JSON.stringify(interval[frequency]).toUpperCase().match(WEEKDAY_PATTERN);
  if (!weekdays) return rule;
  const weekdayCodes = weekdays.map((name) => name.slice(0, 2));
  return frequency === 'weekly' ? `${rule};BYDAY=${weekdayCodes.join()}` : null;
}

/** Midnight, in UTC or in `timeZone`, stands for a date without a time. */
function detectAllDay(dueAt: DueAt | null, timeZone: string, { time }: ReadContext): DueAt | null {
  if (!dueAt || getDueKind(dueAt) !== 'instant') return dueAt;
  const date = getDateOfMidnight(dueAt);
  const isMidnight =
    dueAt === `${date}T00:00:00.000Z` || dueAt === applyTimeZone(`${date}T00:00`, timeZone, time);
  return isMidnight ? date : dueAt;
}

/** The first open occurrence after the last completed one, or else the last occurrence. */
function selectCurrentOccurrence(occurrences: RecordDraft[]): RecordDraft | undefined {
  const getDueMs = ({ dueAt }: RecordDraft): number => (dueAt ? Date.parse(dueAt) : 0);
  const sorted = [...occurrences].sort((a, b) => getDueMs(a) - getDueMs(b));
  return sorted[sorted.findLastIndex((draft) => draft.isDone) + 1] ?? sorted.at(-1);
}

/** Each occurrence is a row. One carries the repeat; another stays only for notes of its own. */
function collapseOccurrences(
  occurrences: RecordDraft[],
  recurrence: Recurrence | undefined,
  context: ReadContext,
): RecordDraft[] {
  const current = selectCurrentOccurrence(occurrences);
  if (!current) return [];
  current.repeatRule = convertRecurrence(recurrence);
  if (!current.repeatRule) {
    context.addNotice('unsupportedRepeat', current.title);
    const schedule = recurrence?.schedule;
    current.extraFields?.push(['Repeat', schedule ? JSON.stringify(schedule) : 'yes']);
  }
  return occurrences.filter((draft) => {
    const isKept = draft === current || (draft.notes && draft.notes !== current.notes);
    if (!isKept) context.addNotice('repeatOccurrence', draft.title);
    return isKept;
  });
}

export async function readGoogleTasks(
  { items: lists }: z.infer<typeof googleTasksFileSchema>,
  context: ReadContext,
): Promise<RecordDraft[]> {
  const dates = createDateReader(context);
  const rows = lists.flatMap((list) => list.items.map((element) => ({ list, element })));
  const recurrences = lists.flatMap((list) => list.recurrences);
  const recurrencesById = new Map(recurrences.map((recurrence) => [recurrence.id, recurrence]));
  const occurrencesById = new Map<string, RecordDraft[]>();
  const drafts: RecordDraft[] = [];

  await forEachInChunks(rows, context.reportProgress, ({ list, element }, index) => {
    const task = parseElement(taskSchema, element, index);
    const title = task.title ?? '';
    if (task.deleted) return context.addNotice('deleted', title);

    const recurrenceId = task.task_recurrence_id;
    const timeZone = recurrencesById.get(recurrenceId)?.schedule?.time_zone;
    const scheduledTime =
      task.scheduled_time.find((time) => time.current) ?? task.scheduled_time[0];
    const schedule = dates.readSchedule(scheduledTime?.start ?? task.due);
    const draft: RecordDraft = {
      type: 'task',
      title,
      notes: task.notes ?? '',
      tags: list.title && list.title !== 'My Tasks' ? [list.title] : [],
      dueAt: detectAllDay(schedule.dueAt, timeZone ?? context.time.timeZone, context),
      isDone: task.status === 'completed',
      doneAt: dates.readTimestamp(task.completed),
      createdAt: dates.readTimestamp(task.created ?? task.updated),
      updatedAt: dates.readTimestamp(task.updated),
      stableId: task.id ? `${task.id} ${title}` : undefined,
      key: task.id ?? undefined,
      parentKey: task.parent ?? undefined,
      extraFields: [
        ...schedule.extraFields,
        ['Starred', task.starred && 'yes'],
        ...task.links.map(({ link }): ExtraField => ['Link', link]),
      ],
    };
    if (!recurrenceId) drafts.push(draft);
    else if (occurrencesById.has(recurrenceId)) occurrencesById.get(recurrenceId)?.push(draft);
    else occurrencesById.set(recurrenceId, [draft]);
  });

  const repeatingDrafts = [...occurrencesById].flatMap(([id, occurrences]) =>
    collapseOccurrences(occurrences, recurrencesById.get(id), context),
  );
  return drafts.concat(repeatingDrafts);
}
