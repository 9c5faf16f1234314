import { z } from 'zod/v3';

import { MINUTE_MS } from '@/constants/time';
import type { DueAt } from '@/types/items';
import { parseDueAt, serializeDueAt } from '@/utils/dueAt';
import { joinParagraphs } from '@/utils/text';

import { forEachInChunks } from '../progress';
import { defineList, optionalNumber, optionalString, parseElement } from '../reading/jsonValues';
import type { ExtraField, ReadContext, RecordDraft } from '../reading/readContext';
import { convertEpochMs, formatNoteDate, getReminderOffset } from '../reading/timestamps';

const PRIORITY_NAMES = ['High', 'Medium', 'Low'];
const NO_PRIORITY = 3;
const REPEAT_FROM_COMPLETION = 1;
/** Older versions append this to the rule instead of setting `repeatFrom`. */
const FROM_COMPLETION_SUFFIX = ';FROM=COMPLETION';
const ALARM_TYPES = { absolute: 0, fromDue: 2 };

// Sync accounts and preferences are not in the schema, so parsing drops them.
export const tasksOrgFileSchema = z.object({
  data: z.object({
    tasks: z.array(z.unknown()),
    caldavCalendars: defineList(z.object({ uuid: optionalString, name: optionalString })),
  }),
});

const alarmSchema = z.object({ type: optionalNumber, time: optionalNumber });

const entrySchema = z.object({
  task: z.object({
    title: optionalString,
    notes: optionalString,
    priority: optionalNumber,
    dueDate: optionalNumber,
    hideUntil: optionalNumber,
    creationDate: optionalNumber,
    modificationDate: optionalNumber,
    completionDate: optionalNumber,
    deletionDate: optionalNumber,
    recurrence: optionalString,
    repeatFrom: optionalNumber,
    remoteId: optionalString,
  }),
  alarms: defineList(alarmSchema),
  tags: defineList(z.object({ name: optionalString })),
  comments: defineList(z.object({ message: optionalString })),
  attachments: defineList(z.object({ name: optionalString })),
  caldavTasks: defineList(
    z.object({ calendar: optionalString, remoteId: optionalString, remoteParent: optionalString }),
  ),
});

/** Tasks.org marks a date that has a time by adding one second to it. */
function readDate(epochMs: number | null | undefined): DueAt | null {
  if (!epochMs || !convertEpochMs(epochMs)) return null;
  const markerMs = epochMs % MINUTE_MS;
  return serializeDueAt(new Date(epochMs - markerMs), markerMs === 0 ? 'date' : 'instant');
}

function readAlarms(
  alarms: z.infer<typeof alarmSchema>[],
  dueAt: DueAt | null,
): { leadMs: number | null; alarmTimes: string[] } {
  const alarmTimes = alarms
    .filter(({ type }) => (type ?? ALARM_TYPES.absolute) === ALARM_TYPES.absolute)
    .flatMap(({ time }) => convertEpochMs(time) ?? []);
  const leadTimesMs = [
    ...alarms.filter(({ type }) => type === ALARM_TYPES.fromDue).map(({ time }) => -(time ?? 0)),
    ...(dueAt ? alarmTimes.map((time) => parseDueAt(dueAt).diff(time)) : []),
  ];
  return { leadMs: leadTimesMs.length > 0 ? Math.max(...leadTimesMs) : null, alarmTimes };
}

export async function readTasksOrg(
  { data }: z.infer<typeof tasksOrgFileSchema>,
  context: ReadContext,
): Promise<RecordDraft[]> {
  const listNamesById = new Map(data.caldavCalendars.map(({ uuid, name }) => [uuid, name]));
  const drafts: RecordDraft[] = [];

  await forEachInChunks(data.tasks, context.reportProgress, (element, index) => {
    const { task, ...entry } = parseElement(entrySchema, element, index);
    const title = task.title ?? '';
    if (task.deletionDate) return context.addNotice('deleted', title);
    for (const { name } of entry.attachments) context.addNotice('attachment', name ?? title);

    const [listEntry] = entry.caldavTasks;
    const dueAt = readDate(task.dueDate);
    const { leadMs, alarmTimes } = readAlarms(entry.alarms, dueAt);
    const recurrence = task.recurrence ?? '';
    const tagNames = [...entry.tags.map((tag) => tag.name), listNamesById.get(listEntry?.calendar)];
    const comments = entry.comments.map((comment) => comment.message ?? '');
    drafts.push({
      type: 'task',
      title,
      notes: joinParagraphs([task.notes ?? '', ...comments]),
      tags: tagNames.map((name) => name ?? ''),
      // A reminder needs a due date, so an undated task is due at its alarm.
      dueAt: dueAt ?? alarmTimes[0],
      repeatRule: recurrence.replace(FROM_COMPLETION_SUFFIX, ''),
      repeatFromDone:
        task.repeatFrom === REPEAT_FROM_COMPLETION || recurrence.includes(FROM_COMPLETION_SUFFIX),
      reminderOffsetMin: getReminderOffset(dueAt, leadMs),
      isDone: Boolean(task.completionDate),
      doneAt: convertEpochMs(task.completionDate),
      createdAt: convertEpochMs(task.creationDate),
      updatedAt: convertEpochMs(task.modificationDate),
      stableId: task.remoteId ? `${task.remoteId} ${title}` : undefined,
      key: listEntry?.remoteId ?? task.remoteId ?? undefined,
      parentKey: listEntry?.remoteParent ?? undefined,
      extraFields: [
        ['Priority', PRIORITY_NAMES[task.priority ?? NO_PRIORITY]],
        ['Start', formatNoteDate(readDate(task.hideUntil))],
        ...alarmTimes.map((time): ExtraField => ['Reminder', formatNoteDate(time)]),
      ],
    });
  });
  return drafts;
}
