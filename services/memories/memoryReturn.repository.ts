import { ITEM_TABLES } from '@/services/items/itemTables';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Memory } from '@/types/items';
import { serializeDueAt } from '@/utils/dueAt';

import {
  chooseReturningMemory,
  getNextReturnDate,
  type MemoryReturnCandidate,
} from './memoryReturnRules';

export type MemoryReturnAnswer = 'kept' | 'excluded';

interface CandidateRow {
  itemJson: string;
  shown_count: number | null;
  shown_on: string | null;
}

// A pinned memory is already at the top of the list.
const ELIGIBLE_CONDITION = 'deleted_at IS NULL AND pinned_at IS NULL';

async function selectFirstCandidate(
  reader: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<MemoryReturnCandidate | null> {
  const [row] = await reader.queryRows<CandidateRow>(
    `SELECT ${ITEM_TABLES.memory.itemJsonSql} AS itemJson, shown_count, shown_on
     FROM ${source} LIMIT 1`,
    parameters,
  );
  if (!row) return null;
  return {
    memory: JSON.parse(row.itemJson) as Memory,
    shownCount: row.shown_count ?? 0,
    shownOn: row.shown_on,
  };
}

/** The unanswered memory recorded for `date`, or, when none is recorded, the one that is due. */
export async function findReturnCandidate(
  reader: SqlExecutor,
  date: string,
): Promise<MemoryReturnCandidate | null> {
  // CROSS JOIN fixes the join order, so the small table drives the query.
  const shownMemories = `memory_returns CROSS JOIN memories ON id = memory_id WHERE ${ELIGIBLE_CONDITION}`;
  const recordedRows = await reader.queryRows('SELECT 1 FROM memory_returns WHERE shown_on = ?', [
    date,
  ]);
  if (recordedRows.length > 0) {
    return selectFirstCandidate(reader, `${shownMemories} AND shown_on = ? AND answer IS NULL`, [
      date,
    ]);
  }

  const earliestShown = await selectFirstCandidate(
    reader,
    `${shownMemories} AND answer IS NOT 'excluded' ORDER BY next_on`,
  );
  const oldestUnshown = await selectFirstCandidate(
    reader,
    `memories LEFT JOIN memory_returns ON memory_id = id
     WHERE ${ELIGIBLE_CONDITION} AND memory_id IS NULL ORDER BY sort_key, id`,
  );
  const candidates = [earliestShown, oldestUnshown].filter((candidate) => candidate !== null);
  return chooseReturningMemory(candidates, date);
}

/** The memory that returns on the local date of `time`. Records nothing. */
export async function findReturningMemory(reader: SqlExecutor, time: Date): Promise<Memory | null> {
  const candidate = await findReturnCandidate(reader, serializeDueAt(time, 'date'));
  return candidate?.memory ?? null;
}

export async function recordMemoryShown(
  writer: SqlExecutor,
  { memory, shownCount }: MemoryReturnCandidate,
  date: string,
): Promise<void> {
  const shown = { memory, shownCount: shownCount + 1, shownOn: date };
  await writer.runStatement(
    `INSERT OR REPLACE INTO memory_returns (memory_id, shown_on, shown_count, next_on)
     VALUES (?, ?, ?, ?)`,
    [memory.id, date, shown.shownCount, getNextReturnDate(shown)],
  );
}

export async function updateReturnAnswer(
  writer: SqlExecutor,
  memoryId: string,
  answer: MemoryReturnAnswer | null,
): Promise<void> {
  await writer.runStatement('UPDATE memory_returns SET answer = ? WHERE memory_id = ?', [
    answer,
    memoryId,
  ]);
}
