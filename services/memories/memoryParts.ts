import type { Transaction } from '@/services/database/database';
import { buildContinuationTitle, getPartCreatedAt } from '@/services/items/itemFactory';
import { applyItemChanges } from '@/services/items/itemWrite.repository';
import type { SqlExecutor } from '@/types/database';
import type { Memory } from '@/types/items';
import { truncateAtGrapheme } from '@/utils/text';

import { selectMemoriesCreatedBetween } from './memory.repository';

/** Bounds the lookup at five million characters. */
const MAX_PART_COUNT = 500;
/** Well below the length at which `buildContinuationTitle` abbreviates a title. */
const SHARED_TITLE_LENGTH = 50;
const PART_NUMBER_PATTERN = / \((\d+)\)$/;

function getPartIndex(firstPart: Memory, part: Memory): number {
  return Date.parse(firstPart.createdAt) - Date.parse(part.createdAt);
}

/** No column links the parts, so a continuation is recognized by its `createdAt` and `title`. */
function isContinuation(firstPart: Memory, memory: Memory): boolean {
  const index = getPartIndex(firstPart, memory);
  return index > 0 && memory.title === buildContinuationTitle(firstPart.title, index + 1);
}

/** The memories with a related title from `firstOffset` to `lastOffset` parts after `memory`. */
function selectPartCandidates(
  reader: SqlExecutor,
  memory: Memory,
  firstOffset: number,
  lastOffset: number,
): Promise<Memory[]> {
  return selectMemoriesCreatedBetween(
    reader,
    getPartCreatedAt(memory.createdAt, lastOffset),
    getPartCreatedAt(memory.createdAt, firstOffset),
    truncateAtGrapheme(memory.title.replace(PART_NUMBER_PATTERN, ''), SHARED_TITLE_LENGTH),
  );
}

/** The part number in a continuation's title gives the `createdAt` of its first part. */
async function findFirstPart(reader: SqlExecutor, memory: Memory): Promise<Memory> {
  const index = Number(PART_NUMBER_PATTERN.exec(memory.title)?.[1] ?? 1) - 1;
  if (index < 1 || index > MAX_PART_COUNT) return memory;
  const candidates = await selectPartCandidates(reader, memory, -index, -index);
  return candidates.find((candidate) => isContinuation(candidate, memory)) ?? memory;
}

/** `laterParts` follow `memory` in reading order. Parts in Trash are ignored. */
export async function findMemoryParts(
  reader: SqlExecutor,
  memory: Memory,
): Promise<{ firstPart: Memory; laterParts: Memory[] }> {
  const firstPart = await findFirstPart(reader, memory);
  // Skips the `createdAt` of `memory`, which an import can give to thousands of memories.
  const candidates = await selectPartCandidates(reader, memory, 1, MAX_PART_COUNT);
  const laterParts = candidates.filter((candidate) => isContinuation(firstPart, candidate));
  return { firstPart, laterParts };
}

/** Inserts `newParts` after `memory`, and numbers them and its later parts consecutively. */
export async function insertMemoryParts(
  transaction: Transaction,
  memory: Memory,
  newParts: Memory[],
): Promise<Memory[]> {
  const { firstPart, laterParts } = await findMemoryParts(transaction, memory);
  const changes = [...newParts, ...laterParts].map((part, offset) => {
    const index = getPartIndex(firstPart, memory) + offset + 1;
    const title = buildContinuationTitle(firstPart.title, index + 1);
    const createdAt = getPartCreatedAt(firstPart.createdAt, index);
    return {
      previous: offset < newParts.length ? null : part,
      current: { ...part, title, createdAt },
    };
  });
  await applyItemChanges(transaction, changes);
  return changes.slice(0, newParts.length).map(({ current }) => current);
}
