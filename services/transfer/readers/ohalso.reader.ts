import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import { getAudioEntryName, PLAIN_FILE_NAME_PATTERN } from '@/services/audio/audioFiles';
import { normalizeRepeatRule } from '@/services/repeats/repeatRule';
import { getTagKey } from '@/services/tags/tagNames';
import type { Item } from '@/types/items';
import { getWallTime, serializeWallTime } from '@/utils/calendar';
import { getDueKind } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';
import { getItemTitle } from '@/utils/items';

import { EXPORT_HEADER } from '../exportFormat';
import { forEachInChunks } from '../progress';
import { parseElement } from '../reading/jsonValues';
import type { ReadContext, RecordDraft } from '../reading/readContext';

const MAX_MINUTE_COUNT = 1_000_000;

function isTimestamp(value: string): boolean {
  return /^\d{4}-/.test(value) && new Date(value).toJSON() === value;
}

function isDueAt(value: string): boolean {
  const kind = getDueKind(value);
  if (kind === 'instant') return isTimestamp(value);
  const wallTimeMs = getWallTime(value);
  return !Number.isNaN(wallTimeMs) && serializeWallTime(wallTimeMs, kind) === value;
}

const text = z.string().regex(/^[^\0]*$/);
const id = text.min(1).max(200);
const timestamp = z.string().refine(isTimestamp);
const dueAt = z.string().refine(isDueAt);
const minuteCount = z.number().int().gte(0).lte(MAX_MINUTE_COUNT);

const commonFields = {
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
  audioPath: z.string().regex(PLAIN_FILE_NAME_PATTERN).nullable(),
};

const sortedItemFields = {
  ...commonFields,
  title: text.min(1).max(LIMITS.maxTitleLength),
  tags: z
    .array(text.max(LIMITS.maxTagLength))
    .refine((names) => new Set(names.map(getTagKey)).size === names.length),
  captureId: id.nullable(),
};

const itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('capture'),
    ...commonFields,
    source: z.enum(['app', 'widget', 'tile', 'notification', 'share', 'shortcut', 'import']),
    kind: z.enum(['text', 'voice']),
    timeZone: text,
    utcOffsetMin: z.number().int().gte(-MAX_MINUTE_COUNT).lte(MAX_MINUTE_COUNT),
    text: text.nullable(),
    transcript: text.nullable(),
    durationSec: z.number().int().nullable(),
    audioLevels: z.array(z.number()),
    hint: z.enum(['none', 'task']),
    state: z.enum(['inbox', 'processing', 'failed', 'sorted']),
    error: text.nullable(),
    resultId: id.nullable(),
    suggestionRejected: z.boolean(),
    parkedAt: timestamp.nullable(),
  }),
  z.object({
    type: z.literal('task'),
    ...sortedItemFields,
    notes: text,
    steps: z.array(z.object({ id, text: z.string(), done: z.boolean() })),
    dueAt: dueAt.nullable(),
    reminderOffsetMin: minuteCount.nullable(),
    nudgeIntervalMin: minuteCount.nullable(),
    snoozedUntil: dueAt.nullable(),
    // Exports from before schema 18 lack these two fields.
    snoozedRound: dueAt.nullable().default(null),
    snoozeFromButton: z.boolean().default(false),
    repeatRule: z.string().refine(normalizeRepeatRule).nullable(),
    repeatStart: dueAt.nullable(),
    repeatFromDone: z.boolean(),
    lastDoneAt: timestamp.nullable(),
    doneAt: timestamp.nullable(),
    parkedAt: timestamp.nullable(),
  }),
  z.object({
    type: z.literal('memory'),
    ...sortedItemFields,
    body: text,
    pinnedAt: timestamp.nullable(),
  }),
]);

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_HEADER.format),
  version: z.number().int(),
  items: z.array(z.unknown()),
});

/** The neutral fields of `item`, for the preview. */
function describeItem(item: Item): RecordDraft {
  if (item.type === 'task') return { ...item, isDone: item.doneAt !== null };
  if (item.type === 'capture') return { ...item, title: getItemTitle(item) };
  return { ...item, notes: item.body, isPinned: item.pinnedAt !== null };
}

export async function readOhAlsoExport(
  { version, items }: z.infer<typeof exportFileSchema>,
  context: ReadContext,
): Promise<RecordDraft[]> {
  if (version > EXPORT_HEADER.version) {
    throw new UserFacingError(
      `Export version ${version} exceeds ${EXPORT_HEADER.version}`,
      'This file is from a newer version of OhAlso. Update the app to import it.',
    );
  }
  const drafts: RecordDraft[] = [];
  const missingAudioPaths = new Set<string>();
  await forEachInChunks(items, context.reportProgress, (element, index) => {
    const item = parseElement(itemSchema, element, index);
    // The sort worker would retry a `processing` capture, which sends it to the AI server.
    if (item.type === 'capture' && item.state === 'processing') item.state = 'inbox';
    const { audioPath } = item;
    const audioEntryName = audioPath && context.claimAttachment(getAudioEntryName(audioPath));
    if (audioPath && !audioEntryName && !missingAudioPaths.has(audioPath)) {
      missingAudioPaths.add(audioPath);
      context.addNotice('missingAudio');
    }
    drafts.push({ ...describeItem(item), audioEntryName, exportedItem: item });
  });
  // Captures come last, so that an interrupted import leaves no sorted capture without its item.
  const isCapture = (draft: RecordDraft): boolean => draft.type === 'capture';
  return drafts.filter((draft) => !isCapture(draft)).concat(drafts.filter(isCapture));
}
