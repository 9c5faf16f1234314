import { LIMITS } from '@/constants/limits';
import { getSnoozeFields, normalizeRepeatFields } from '@/services/repeats/taskSchedule';
import type { SettingsService } from '@/services/settings/settings.service';
import { normalizeTags } from '@/services/tags/tagNames';
import type { Memory, Task } from '@/types/items';
import type { Platform } from '@/types/platform';
import { abbreviateText, collapseWhitespace, splitText } from '@/utils/text';

import { validateText, validateTitle } from './itemValidation';

/** Omitted fields take their defaults. */
export type TaskInput = Partial<Task> & Pick<Task, 'type' | 'title'>;
export type MemoryInput = Partial<Memory> & Pick<Memory, 'type' | 'title'>;
export type ItemInput = TaskInput | MemoryInput;

/** Builds validated items without storing them. */
export interface ItemFactory {
  buildTask(input: TaskInput): Task;
  /** A body over `maxBodyLength` continues in further memories. */
  buildMemories(input: MemoryInput): [Memory, ...Memory[]];
  buildItems(input: ItemInput): (Task | Memory)[];
}

/**
 * The title is the first line and `details` is the rest. When the first line has to be shortened,
 * `details` is the full text.
 */
export function splitTitleFromText(text: string): { title: string; details: string } {
  const trimmedText = text.trim();
  const [firstLine = ''] = trimmedText.split('\n', 1);
  const title = collapseWhitespace(firstLine);
  return title.length > LIMITS.maxTitleLength
    ? { title: abbreviateText(title, LIMITS.maxTitleLength), details: trimmedText }
    : { title, details: trimmedText.slice(firstLine.length).trim() };
}

/** Each later part is 1 ms older, so that a newest-first list shows the parts in reading order. */
export function getPartCreatedAt(createdAt: string, partIndex: number): string {
  return new Date(Date.parse(createdAt) - partIndex).toISOString();
}

export function buildContinuationTitle(title: string, partNumber: number): string {
  const suffix = ` (${partNumber})`;
  return abbreviateText(title, LIMITS.maxTitleLength - suffix.length) + suffix;
}

export function createItemFactory(
  platform: Pick<Platform, 'clock' | 'generateId'>,
  settings: SettingsService,
): ItemFactory {
  function buildCommonFields(input: ItemInput): Omit<Task | Memory, 'type'> {
    const now = platform.clock.getNow().toISOString();
    return {
      id: input.id ?? platform.generateId(),
      createdAt: input.createdAt ?? now,
      updatedAt: input.updatedAt ?? now,
      deletedAt: input.deletedAt ?? null,
      captureId: input.captureId ?? null,
      audioPath: input.audioPath ?? null,
      title: validateTitle(input.title),
      tags: normalizeTags(input.tags ?? []),
    };
  }

  function buildTask(input: TaskInput): Task {
    const schedule = normalizeRepeatFields(input, platform.clock.getNow());
    const {
      reminderOffsetMin = schedule.dueAt ? 0 : null,
      nudgeIntervalMin = settings.getSettings().defaultNudgeIntervalMin,
    } = input;
    return {
      ...buildCommonFields(input),
      type: 'task',
      notes: validateText(input.notes ?? ''),
      steps: input.steps ?? [],
      ...schedule,
      reminderOffsetMin,
      nudgeIntervalMin,
      ...getSnoozeFields(input),
      lastDoneAt: input.lastDoneAt ?? null,
      doneAt: input.doneAt ?? null,
      parkedAt: input.parkedAt ?? null,
    };
  }

  function buildMemories(input: MemoryInput): [Memory, ...Memory[]] {
    const [body, ...laterParts] = splitText(validateText(input.body ?? ''), LIMITS.maxBodyLength);
    const memory: Memory = {
      ...buildCommonFields(input),
      type: 'memory',
      body,
      pinnedAt: input.pinnedAt ?? null,
    };
    const continuations = laterParts.map((part, index) => ({
      ...memory,
      id: platform.generateId(),
      createdAt: getPartCreatedAt(memory.createdAt, index + 1),
      title: buildContinuationTitle(memory.title, index + 2),
      body: part,
      pinnedAt: null,
    }));
    return [memory, ...continuations];
  }

  return {
    buildTask,
    buildMemories,
    buildItems: (input) => (input.type === 'task' ? [buildTask(input)] : buildMemories(input)),
  };
}
