import { LIMITS } from '@/constants/limits';
import { getCaptureTime } from '@/services/captures/captureTime';
import { buildCaptures } from '@/services/captures/intake.service';
import type { CoreServices } from '@/services/coreServices';
import { getPartCreatedAt } from '@/services/items/itemFactory';
import { getStaleCutoff, PARKING_AGE_DAYS } from '@/services/parking/parkingRules';
import type { Item } from '@/types/items';
import type { ImportRecord } from '@/types/transfer';
import { isAllDay, serializeDueAt } from '@/utils/dueAt';
import { abbreviateText, splitText } from '@/utils/text';

interface ItemDefaults {
  id: string;
  /** Used when the record has no creation time. */
  createdAt: string;
  parkedAt: string | null;
}

/** Repeating tasks never match, because parking would stop their future reminders. */
export function createLateTaskFilter(now: Date): (record: ImportRecord) => boolean {
  const cutoff = getStaleCutoff(now, PARKING_AGE_DAYS);
  const cutoffDate = serializeDueAt(cutoff, 'date');
  const cutoffInstant = serializeDueAt(cutoff, 'instant');
  return ({ dueAt, isDone, repeatRule, exportedItem }) => {
    if (!dueAt || isDone || repeatRule || exportedItem) return false;
    return dueAt < (isAllDay(dueAt) ? cutoffDate : cutoffInstant);
  };
}

/** Takes only a known extension from `entryName`. */
function generateAudioPath(entryName: string, id: string): string {
  const extension = /\.(?:3gpp?|aac|amr|m4a|mp3|ogg|opus|wav)$/i.exec(entryName)?.[0] ?? '.m4a';
  return id + extension.toLowerCase();
}

/** The item of `record`, followed by the items in which over-long text continues. */
export function buildRecordItems(
  { itemFactory, platform }: CoreServices,
  record: ImportRecord,
  defaults: ItemDefaults,
): Item[] {
  if (record.exportedItem) return [record.exportedItem];
  const createdAt = record.createdAt ?? defaults.createdAt;
  if (record.type === 'capture') {
    const time = { ...getCaptureTime(platform.clock), createdAt };
    return splitText(record.title, LIMITS.maxInputLength).flatMap((text, index) => {
      const id = index === 0 ? defaults.id : undefined;
      return buildCaptures({ id, kind: 'text', source: 'import', text, time }, platform);
    });
  }

  const { title, tags, audioEntryName } = record;
  const updatedAt = record.updatedAt ?? createdAt;
  const [text, ...laterTexts] = splitText(record.notes, LIMITS.maxInputLength);
  const continuations = laterTexts.flatMap((body, index) =>
    itemFactory.buildMemories({
      type: 'memory',
      title: abbreviateText(`Part ${index + 2}: ${title}`, LIMITS.maxTitleLength),
      body,
      tags,
      createdAt: getPartCreatedAt(createdAt, index + 1),
    }),
  );
  const audioPath = audioEntryName && generateAudioPath(audioEntryName, platform.generateId());
  const fields = { id: defaults.id, title, tags, createdAt, updatedAt, audioPath };
  if (record.type === 'memory') {
    const pinnedAt = record.isPinned ? updatedAt : null;
    const memories = itemFactory.buildMemories({ ...fields, type: 'memory', body: text, pinnedAt });
    return [...memories, ...continuations];
  }

  const task = itemFactory.buildTask({
    ...fields,
    type: 'task',
    notes: text,
    steps: record.steps.map((step) => ({ id: platform.generateId(), ...step })),
    dueAt: record.dueAt,
    repeatRule: record.repeatRule,
    repeatFromDone: record.repeatFromDone,
    reminderOffsetMin: record.reminderOffsetMin ?? undefined,
    // Years of abandoned repeats would otherwise all keep nudging.
    nudgeIntervalMin: null,
    doneAt: record.isDone ? (record.doneAt ?? updatedAt) : null,
    parkedAt: defaults.parkedAt,
  });
  return [task, ...continuations];
}
